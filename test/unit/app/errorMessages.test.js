import { getErrorMessage, isUnexpectedError } from '../../../helpers/errorMessages';

test.each(['auth/wrong-password', 'auth/user-not-found', 'auth/invalid-credential'])(
  'does not reveal through %s whether the account exists',
  (code) => {
    expect(getErrorMessage({ code })).toBe('That e-mail and password don’t match.');
  },
);

test('words a refusal by its reason', () => {
  const error = { code: 'functions/failed-precondition', details: { reason: 'site_offline' } };

  expect(getErrorMessage(error)).toBe('Site offline — command not sent');
});

test('does not show the technical message of an unknown error', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
    'Something went wrong. Please try again.',
  );
});

test('does not treat a lost connection as a fault to report', () => {
  expect(isUnexpectedError({ code: 'unavailable' })).toBe(false);
});
