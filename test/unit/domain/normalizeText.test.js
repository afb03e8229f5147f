import { normalizeText } from '@mastwatch/functions/domain/normalizeText';

test.each([
  ['composes an accent', 'Tome\u0301', 'Tomé'],
  ['removes invisible characters', 'NK\u200B-1\u0000', 'NK-1'],
  ['replaces half of an emoji', 'Gate \uD83D', 'Gate \uFFFD'],
  ['keeps a whole emoji', 'Gate \uD83D\uDD11', 'Gate \uD83D\uDD11'],
])('%s', (_, text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});
