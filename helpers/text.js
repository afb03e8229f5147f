import { deburr } from 'es-toolkit';

const SORT_DIGIT_COUNT = 12;

/** Returns text without letter case and accents, for searching. */
export function normalizeSearchText(text) {
  return text
    .replace(/[^ -~]+/g, deburr)
    .toLowerCase()
    .trim();
}

/** Returns a predicate for normalised text that contains every word of query. */
export function createSearchMatcher(query) {
  const words = normalizeSearchText(query).split(/\s+/);
  return (searchText) => words.every((word) => searchText.includes(word));
}

/** Returns a key that sorts "Site 2" before "Site 10", ignoring letter case and accents. */
export function createSortKey(text) {
  return normalizeSearchText(text).replace(/\d+/g, (digits) =>
    digits.padStart(SORT_DIGIT_COUNT, '0'),
  );
}

export function compareSortKeys(left, right) {
  if (left.sortKey === right.sortKey) return 0;
  return left.sortKey < right.sortKey ? -1 : 1;
}

/** Joins the non-empty parts with " · ". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
