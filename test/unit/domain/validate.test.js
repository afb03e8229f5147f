import {
  createDateSchema,
  createNumberSchema,
  documentIdSchema,
} from '@mastwatch/functions/domain/schemas/fields';
import { quoteValue, validateInput } from '@mastwatch/functions/domain/schemas/validate';
import { parseNumberText } from '@mastwatch/functions/domain/text';
import { z } from 'zod';

test('words one rule for the server and for the form', () => {
  const schema = z.object({ lat: createNumberSchema({ label: 'Latitude', min: -90, max: 90 }) });

  expect(validateInput(schema, { lat: 95 }).error).toEqual({
    field: 'lat',
    message: 'lat must be in [-90, 90], got 95',
    userMessage: 'Latitude must be between −90 and 90.',
  });
});

test.each(['', 'a/b', '..', '__proto__'])('refuses %j as a document id', (documentId) => {
  expect(documentIdSchema.safeParse(documentId).success).toBe(false);
});

test('refuses a date that is not in the calendar', () => {
  expect(createDateSchema({ label: 'Date' }).safeParse('2025-02-29').success).toBe(false);
});

test('quotes deeply nested input without overflowing the stack', () => {
  const nestedArrays = JSON.parse('['.repeat(20_000) + ']'.repeat(20_000));

  expect(quoteValue(nestedArrays)).toBe('["…"]');
});

test.each([
  ['−1,29', -1.29],
  [' 0 ', 0],
  ['', null],
  ['1,2,3', NaN],
  ['0x10', NaN],
])('parses the typed text %j as %s', (text, expected) => {
  expect(parseNumberText(text)).toBe(expected);
});
