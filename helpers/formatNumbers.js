import { formatExactNumber } from '@mastwatch/functions/domain/text';

export const MISSING_VALUE = '—';

const THOUSANDS_PATTERN = /\B(?=(\d{3})+$)/g;

/** Formats value as "−1,234.5", or as "—" when it is not a finite number. */
export function formatNumber(value, decimalCount = 0) {
  if (!Number.isFinite(value)) return MISSING_VALUE;
  const digits = Math.abs(value).toFixed(decimalCount);
  const sign = value < 0 && Number(digits) !== 0 ? '−' : '';
  return (
    sign + digits.replace(/^\d+/, (integerPart) => integerPart.replace(THOUSANDS_PATTERN, ','))
  );
}

/** Joins {value, unit} as "5.2 kW" or "64%", without a line break between them. */
export function formatQuantity({ value, unit }) {
  if (!unit || value === MISSING_VALUE) return value;
  return unit === '%' ? `${value}%` : `${value}\u00A0${unit}`;
}

/** Returns the {value, unit} texts of a point's value, given its catalog definition. */
export function formatPointValue(definition, value) {
  if (definition.kind === 'enumeration') {
    return { value: definition.stateLabels[value] ?? MISSING_VALUE, unit: '' };
  }
  return { value: formatNumber(value, definition.decimalCount), unit: definition.unit };
}

/** Formats "1 site" or "1,200 sites". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats "× 0.1 − 40". A scale of 1 and an offset of 0 are left out. */
export function formatLinearConversion({ scale, offset }) {
  const scaleText = scale === 1 ? '' : `× ${formatExactNumber(scale)}`;
  const offsetText = offset === 0 ? '' : `${offset < 0 ? '−' : '+'} ${Math.abs(offset)}`;
  return `${scaleText} ${offsetText}`.trim();
}
