import { parseNumberText } from '@mastwatch/functions/domain/text';
import { createKeywordParser } from './keywords';

export const DECIMAL_MARKS = ['.', ','];

const NUMBER_FORMATS = [
  {
    pattern: /^[+−-]?([1-9]\d{0,2}([, '’]\d{3})+|\d*)(\.\d*)?(e[+-]?\d+)?$/i,
    groupSeparatorPattern: /[, '’]/g,
  },
  {
    pattern: /^[+−-]?([1-9]\d{0,2}([. '’]\d{3})+|\d*)(,\d*)?(e[+-]?\d+)?$/i,
    groupSeparatorPattern: /[. '’]/g,
  },
];

/** Includes units that no field takes, so that they are refused and not ignored. */
export const parseUnit = createKeywordParser([
  ['kW', ['kW', 'kWp', 'kWe', 'kilowatt', 'kilowatts']],
  ['kVA', ['kVA']],
  ['kWh', ['kWh']],
  ['Ah', ['Ah']],
  ['L', ['L', 'ltr', 'ltrs', 'litre', 'litres', 'liter', 'liters']],
  ['V', ['V', 'VDC', 'volt', 'volts']],
  ['W', ['W', 'Wp', 'watts']],
  ['Wh', ['Wh']],
  ['VA', ['VA']],
  ['A', ['A', 'amps']],
  ['gal', ['gal', 'US gal', 'gallons']],
  ['m³', ['m3']],
]);

/** Splits "16.5 kVA" into {numberText, unitText}. unitText is empty when there is no unit. */
export function splitQuantity(text) {
  const [, numberText, unitText] = /^(.*\d\.?)(\D*)$/.exec(text) ?? [text, text, ''];
  return { numberText, unitText: unitText.trim() };
}

/** Returns the unit that ends a header such as "Capacity (kVA)" or "tank_gallons", or null. */
export function getHeaderUnit(header) {
  const words = header.normalize('NFKC').match(/[a-z0-9]+/gi) ?? [''];
  return parseUnit(words[words.length - 1]);
}

/**
 * Returns the number that text means with each of DECIMAL_MARKS, or null for a mark with which it
 * is not a number. A unit after the number is ignored.
 */
export function listNumberInterpretations(text) {
  const { numberText } = splitQuantity(text);
  return NUMBER_FORMATS.map(({ pattern, groupSeparatorPattern }) => {
    if (!pattern.test(numberText)) return null;
    const value = parseNumberText(numberText.replace(groupSeparatorPattern, ''));
    return Number.isFinite(value) ? value : null;
  });
}
