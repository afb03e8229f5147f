import { createQueuedStatus } from '@mastwatch/functions/domain/commands/status';
import { MINUTE_MS } from '@mastwatch/functions/domain/time';
import { formatAlarmsCsv, formatCommandsCsv } from '../../../helpers/csv/historyExports';
import { parseRecords } from '../../support/csvImport';

const TIME_MS = Date.parse('2025-05-02T21:05:00Z');
const CONTEXT = {
  sitesById: new Map([['site1', { code: 'NK-1', name: 'Ridge' }]]),
  timeZone: 'Africa/Nairobi',
  nowMs: TIME_MS + 2 * MINUTE_MS,
};
const ALARM = {
  siteId: 'site1',
  siteName: 'Old Ridge',
  type: 'low_fuel',
  severity: 'major',
  value: 18.5,
  raisedAt: TIME_MS,
  clearedAt: TIME_MS + 90 * MINUTE_MS,
};

test('exports an alarm in the words of the app and the zone of the organisation', () => {
  expect(parseRecords(formatAlarmsCsv([ALARM], CONTEXT))).toMatchObject([
    {
      'Raised at': '2025-05-03T00:05:00+03:00',
      Site: 'Ridge',
      Alarm: 'Low fuel',
      Severity: 'Major',
      Reading: '18.5',
      'Duration (min)': '90',
    },
  ]);
});

test('marks the alarm of a deleted site', () => {
  const [record] = parseRecords(formatAlarmsCsv([{ ...ALARM, siteId: 'site2' }], CONTEXT));

  expect(record.Site).toBe('Old Ridge (deleted)');
});

test('exports an expired command as timed out before the sweep has run', () => {
  const command = {
    siteId: 'site1',
    action: 'start',
    acceptedWarnings: [],
    ...createQueuedStatus(TIME_MS),
  };

  expect(parseRecords(formatCommandsCsv([command], CONTEXT))).toMatchObject([
    { Command: 'Start generator', Status: 'Timed out', 'Finished at': '2025-05-03T00:06:00+03:00' },
  ]);
});
