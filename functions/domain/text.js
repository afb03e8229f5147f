const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** Returns the form in which codes, serials, names and e-mail addresses are compared. */
export function getComparisonKey(text) {
  return text.trim().normalize('NFC').toLowerCase();
}

/**
 * Parses a number as a person types it, with a decimal point or comma and "-" or "−".
 * Returns null for blank text and NaN for text that is not a number.
 */
export function parseNumberText(text) {
  const normalizedText = text.trim().replace('−', '-').replace(',', '.');
  if (normalizedText === '') return null;
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : NaN;
}

/** Formats value with all of its decimals and a true minus sign. */
export function formatExactNumber(value) {
  return String(value).replace('-', '−');
}
