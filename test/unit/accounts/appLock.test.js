import { isLockDue } from '../../../helpers/accounts/appLock';

test('does not lock just under 5 minutes', () => {
  expect(isLockDue(299_999)).toBe(false);
});

test('locks at 5 minutes', () => {
  expect(isLockDue(300_000)).toBe(true);
});

test('locks when the clock was set back', () => {
  expect(isLockDue(-1)).toBe(true);
});
