import { readRefusal } from '../../../helpers/commands/refusals';

test.each(['functions/internal', 'functions/unavailable', 'deadline-exceeded', undefined])(
  'does not take the error code %s as proof that the command was not sent',
  (code) => {
    expect(readRefusal({ code })).toBeNull();
  },
);

test('keeps the id of the command that caused a refusal', () => {
  const details = { reason: 'command_active', commandId: 'c1' };

  expect(readRefusal({ code: 'functions/failed-precondition', details })).toEqual({
    reason: 'command_active',
    commandId: 'c1',
  });
});

test('reads permission-denied as a refusal', () => {
  expect(readRefusal({ code: 'functions/permission-denied' })).toEqual({
    reason: 'permission_denied',
  });
});
