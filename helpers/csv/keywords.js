import { deburr } from 'es-toolkit';

/** Returns the lower-case ASCII words of a header or keyword, separated by single spaces. */
export function normalizeWords(text) {
  return deburr(text.normalize('NFKC'))
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** Returns the form in which "Site ID", "site_id" and "SiteId" are equal. */
export function getKeywordKey(text) {
  return normalizeWords(text).replaceAll(' ', '');
}

/** Takes [value, spellings] pairs. Returns a function from text to its value, or to null. */
export function createKeywordParser(entries) {
  const valuesByKey = new Map(
    entries.flatMap(([value, spellings]) => spellings.map((text) => [getKeywordKey(text), value])),
  );
  return (text) => valuesByKey.get(getKeywordKey(text)) ?? null;
}
