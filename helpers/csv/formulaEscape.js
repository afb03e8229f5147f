/**
 * A spreadsheet evaluates a cell that starts with =, +, -, @, tab or CR, unless an apostrophe
 * precedes it. Text that already has apostrophes there gets one more, so escaping is reversible.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** FORMULA_PATTERN, except for a negative number. */
export const NON_NUMERIC_FORMULA_PATTERN = new RegExp(
  `^(?!-\\d+([.,]\\d+)?$)${FORMULA_PATTERN.source}`,
);

/** Removes the apostrophe that formatCsv puts before text that matches FORMULA_PATTERN. */
export function unescapeFormula(text) {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
