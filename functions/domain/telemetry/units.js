const keepValue = (value) => value;
const divideByThousand = (value) => value / 1000;
const multiplyByThousand = (value) => value * 1000;
const convertFahrenheit = (value) => ((value - 32) * 5) / 9;

/**
 * The units accepted for each catalog unit. Letter case is ignored, except that mega needs its
 * capital M, because "mW" means milliwatts.
 */
const CONVERSIONS = {
  kW: [
    { pattern: /^(kW|kilowatts?)$/i, convertValue: keepValue },
    { pattern: /^(W|watts?)$/i, convertValue: divideByThousand },
    { pattern: /^M[Ww]$/, convertValue: multiplyByThousand },
  ],
  kWh: [
    { pattern: /^kWh$/i, convertValue: keepValue },
    { pattern: /^Wh$/i, convertValue: divideByThousand },
    { pattern: /^M[Ww][Hh]$/, convertValue: multiplyByThousand },
  ],
  '°C': [
    { pattern: /^((°|deg)? ?C|celsius)$/i, convertValue: keepValue },
    { pattern: /^((°|deg)? ?F|fahrenheit)$/i, convertValue: convertFahrenheit },
  ],
  '%': [{ pattern: /^(%|pct|percent)$/i, convertValue: keepValue }],
  V: [{ pattern: /^(V ?(AC|DC)?|volts?)$/i, convertValue: keepValue }],
  A: [{ pattern: /^(A|amps?|amperes?)$/i, convertValue: keepValue }],
  Hz: [{ pattern: /^(Hz|hertz)$/i, convertValue: keepValue }],
  h: [{ pattern: /^(h|hrs?|hours?)$/i, convertValue: keepValue }],
  L: [{ pattern: /^(L|lit(re|er)s?)$/i, convertValue: keepValue }],
};

/**
 * Converts value from unit, which is any JSON value, to catalogUnit. A missing or blank unit means
 * catalogUnit. Returns null when there is no conversion.
 */
export function convertUnit(value, unit, catalogUnit) {
  const unitText = typeof unit === 'string' ? unit.trim().normalize('NFKC') : (unit ?? '');
  if (unitText === '') return value;
  if (typeof unitText !== 'string') return null;
  const conversion = CONVERSIONS[catalogUnit].find(({ pattern }) => pattern.test(unitText));
  return conversion ? conversion.convertValue(value) : null;
}
