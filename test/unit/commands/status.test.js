import {
  applyDeadline,
  applyDelivery,
  applyGatewayAnswer,
  applyMaintenanceLock,
  createQueuedStatus,
} from '@mastwatch/functions/domain/commands/status';

const ACKNOWLEDGED = { status: 'acknowledged' };
const SUCCEEDED = { status: 'succeeded', resultState: 'running' };
const FAILED = { status: 'failed', error: 'Overcrank' };

const sentCommand = createQueuedStatus(0);
const acknowledgedCommand = applyGatewayAnswer(sentCommand, ACKNOWLEDGED, 5_000).command;
const succeededCommand = applyGatewayAnswer(acknowledgedCommand, SUCCEEDED, 14_000).command;

describe('deadlines', () => {
  test('keeps a command sent until 60 s after its creation', () => {
    expect(applyDeadline(sentCommand, 59_999).status).toBe('sent');
  });

  test('times out a sent command at 60 s, without a resultState', () => {
    expect(applyDeadline(sentCommand, 60_000)).toMatchObject({
      status: 'timed_out',
      resultState: null,
    });
  });

  test('dates an expiry at the deadline, however late it is applied', () => {
    const { statusHistory } = applyDeadline(sentCommand, 500_000);

    expect(statusHistory.at(-1)).toEqual({ status: 'timed_out', changedAt: 60_000 });
  });

  test('keeps a command acknowledged until 300 s after its acknowledgement', () => {
    expect(applyDeadline(acknowledgedCommand, 304_999).status).toBe('acknowledged');
  });

  test('fails an acknowledged command with no result after 300 s', () => {
    expect(applyDeadline(acknowledgedCommand, 305_000)).toMatchObject({
      status: 'failed',
      failureCause: 'no_result',
    });
  });
});

describe('delivery', () => {
  test('keeps the time of the first fetch', () => {
    expect(applyDelivery(applyDelivery(sentCommand, 1_000), 2_000).deliveredAt).toBe(1_000);
  });

  test('records no fetch of an expired command', () => {
    expect(applyDelivery(sentCommand, 70_000)).toMatchObject({
      status: 'timed_out',
      deliveredAt: null,
    });
  });

  test('counts an acknowledgement as a fetch', () => {
    expect(acknowledgedCommand.deliveredAt).toBe(5_000);
  });
});

describe('gateway answers', () => {
  test('keeps every step with its time', () => {
    expect(succeededCommand.statusHistory).toEqual([
      { status: 'pending', changedAt: 0 },
      { status: 'sent', changedAt: 0 },
      { status: 'acknowledged', changedAt: 5_000 },
      { status: 'succeeded', changedAt: 14_000 },
    ]);
  });

  test('accepts a repeated acknowledgement without extending the deadline', () => {
    expect(applyGatewayAnswer(acknowledgedCommand, ACKNOWLEDGED, 59_999)).toEqual({
      command: acknowledgedCommand,
      isAccepted: true,
    });
  });

  test('refuses a repeated acknowledgement from 60 s after creation', () => {
    expect(applyGatewayAnswer(acknowledgedCommand, ACKNOWLEDGED, 60_000).isAccepted).toBe(false);
  });

  test('refuses an acknowledgement after the result', () => {
    expect(applyGatewayAnswer(succeededCommand, ACKNOWLEDGED, 15_000).isAccepted).toBe(false);
  });

  test('accepts a failure whose acknowledgement never arrived', () => {
    const { command } = applyGatewayAnswer(sentCommand, FAILED, 12_000);

    expect(command).toMatchObject({
      status: 'failed',
      failureCause: 'gateway',
      error: 'Overcrank',
    });
  });

  test('accepts a repeated result and keeps the first resultState', () => {
    const answer = { status: 'succeeded', resultState: 'stopped' };

    expect(applyGatewayAnswer(succeededCommand, answer, 900_000)).toEqual({
      command: succeededCommand,
      isAccepted: true,
    });
  });

  test('stores a result after the deadline as lateResult', () => {
    expect(applyGatewayAnswer(acknowledgedCommand, SUCCEEDED, 400_000)).toMatchObject({
      isAccepted: false,
      command: {
        status: 'failed',
        resultState: null,
        lateResult: {
          status: 'succeeded',
          resultState: 'running',
          error: null,
          receivedAt: 400_000,
        },
      },
    });
  });

  test('stores the reason of a failure that arrives after the deadline', () => {
    const { command } = applyGatewayAnswer(acknowledgedCommand, FAILED, 400_000);

    expect(command.lateResult).toMatchObject({ status: 'failed', error: 'Overcrank' });
  });

  test('keeps the first lateResult', () => {
    const { command } = applyGatewayAnswer(acknowledgedCommand, SUCCEEDED, 400_000);

    expect(applyGatewayAnswer(command, FAILED, 500_000).command.lateResult.receivedAt).toBe(
      400_000,
    );
  });
});

describe('maintenance lock', () => {
  test('fails a fetched command that is not acknowledged', () => {
    expect(applyMaintenanceLock(applyDelivery(sentCommand, 1_000), 2_000)).toMatchObject({
      status: 'failed',
      failureCause: 'maintenance_lock',
    });
  });

  test('leaves an acknowledged command active', () => {
    expect(applyMaintenanceLock(acknowledgedCommand, 6_000).status).toBe('acknowledged');
  });

  test('leaves an expired command timed out', () => {
    expect(applyMaintenanceLock(sentCommand, 61_000).status).toBe('timed_out');
  });
});
