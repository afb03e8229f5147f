import {
  buildErrorReport,
  errorReportSchema,
  redactErrorReport,
  redactSecrets,
} from '@mastwatch/functions/domain/errorReports';
import { range } from 'es-toolkit';

describe('redactSecrets', () => {
  test.each([
    ['a gateway key', `key mwk_site1_${'a1'.repeat(20)} failed`, 'key [redacted] failed'],
    ['a bearer token', 'sent Bearer abc.def twice', 'sent [redacted] twice'],
    ['an ID token', 'bad eyJhbGci.eyJzdWIi.c2ln here', 'bad [redacted] here'],
    ['a refresh token', 'bad AMf-vBx_12 here', 'bad [redacted] here'],
    ['a Google API key', 'GET /v1?key=AIzaSyA-1 failed', 'GET /v1?key=[redacted] failed'],
    ['an invitation code', 'got "7K3M-9QXA-B2HT"', 'got "[redacted]"'],
    ['a lower-case invitation code', 'got 7k3m-9qxa-b2ht', 'got [redacted]'],
    ['an invitation code without dashes', 'got 7K3M9QXAB2HT', 'got [redacted]'],
    ['a password in JSON', '{"password":"a \\"b\\"","n":1}', '{"password":[redacted],"n":1}'],
    ['a password with spaces', 'newPassword: one two\nat f', 'newPassword: [redacted]\nat f'],
  ])('removes %s', (_description, text, expectedText) => {
    expect(redactSecrets(text)).toBe(expectedText);
  });

  test.each([
    'Firebase: Error (auth/wrong-password).',
    'commands/123e4567-e89b-12d3-a456-42661417400f does not exist',
    'at ChangePasswordScreen (index.bundle:1:2034)',
  ])('keeps "%s"', (text) => {
    expect(redactSecrets(text)).toBe(text);
  });
});

test('redacts a context value whose key names a secret', () => {
  const context = { currentPassword: 'any text', screen: 'Home' };

  expect(redactErrorReport({ message: '', stack: null, context }).context).toEqual({
    currentPassword: '[redacted]',
    screen: 'Home',
  });
});

test('replaces the lone surrogates of a report', () => {
  const report = { message: 'a\uD83D', stack: 'b\uD83D', context: { screen: 'c\uD83D' } };

  expect(errorReportSchema.parse(report)).toEqual({
    message: 'a\uFFFD',
    stack: 'b\uFFFD',
    context: { screen: 'c\uFFFD' },
  });
});

describe('buildErrorReport', () => {
  test('truncates a large error to the limits of recordError', () => {
    const longText = 'x'.repeat(20_000);
    const context = Object.fromEntries(range(30).map((index) => [`key${index}`, longText]));

    const report = buildErrorReport(new Error(longText), { 'a/b': 1, ratio: NaN, ...context });

    expect(errorReportSchema.safeParse(report).success).toBe(true);
  });

  test.each([
    ['failed', 'failed'],
    [null, 'null'],
  ])('reports the thrown value %p', (thrownValue, message) => {
    expect(buildErrorReport(thrownValue)).toEqual({ message, stack: null, context: {} });
  });
});
