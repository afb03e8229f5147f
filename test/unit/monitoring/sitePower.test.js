import { HOUR_MS, MINUTE_MS } from '@mastwatch/functions/domain/time';
import { getLastSeenAt } from '../../../helpers/sites/lastSeen';
import {
  describeBackup,
  describeSitePower,
  formatBackupEnd,
  formatPowerDuration,
  formatPowerSentence,
} from '../../../helpers/sites/sitePower';
import { buildBatterySite, buildSite, CLOCK, normalizeSpaces, NOW_MS } from './builders';

describe('describeSitePower', () => {
  test.each([
    ['On mains', buildSite('A')],
    ['On battery · 1 h 50 min left', buildBatterySite('A', 110)],
    ['On battery · in reserve', buildBatterySite('A', -5)],
    ['On battery', buildBatterySite('A', null)],
    ['Offline', buildSite('A', { status: 'offline' })],
    ['Offline · was on battery', buildBatterySite('A', 110, { status: 'offline' })],
    ['Never connected', buildSite('A', { status: 'offline', lastSeenAt: null })],
  ])('gives the label "%s"', (expectedLabel, site) => {
    expect(normalizeSpaces(describeSitePower(site, NOW_MS).label)).toBe(expectedLabel);
  });
});

describe('formatPowerSentence', () => {
  test.each([
    ['Running on generator', buildSite('A', { powerSource: 'generator' })],
    ['Running on battery, 48 min left', buildBatterySite('A', 48)],
    ['Power source unknown', buildSite('A', { powerSource: 'unknown' })],
    ['Last seen running on battery', buildBatterySite('A', 48, { status: 'offline' })],
    ['Not reporting', buildSite('A', { status: 'offline', powerSource: 'unknown' })],
  ])('gives "%s"', (expectedSentence, site) => {
    expect(normalizeSpaces(formatPowerSentence(site, NOW_MS))).toBe(expectedSentence);
  });
});

describe('backup time', () => {
  test.each([
    [59, 'critical'],
    [60, 'major'],
    [240, 'battery'],
  ])('of %i minutes has the colour %s', (minutes, expectedColor) => {
    expect(describeBackup(buildBatterySite('A', minutes), NOW_MS).color).toBe(expectedColor);
  });

  test.each([
    [110, 'until 16:50'],
    [3000, 'until 4 May'],
    [null, 'no estimate'],
  ])('of %s minutes ends "%s" in the organisation’s zone', (minutes, expectedText) => {
    expect(formatBackupEnd(buildBatterySite('A', minutes), CLOCK)).toBe(expectedText);
  });
});

describe('formatPowerDuration', () => {
  const readings = { powerSource: 'grid', powerSourceChangedAt: NOW_MS - 295 * MINUTE_MS };

  test('gives the time since the source changed', () => {
    expect(normalizeSpaces(formatPowerDuration(buildSite('A'), readings, NOW_MS))).toBe(
      'for 4 h 55 min',
    );
  });

  test('words the time on battery apart from the time left', () => {
    const batteryReadings = { ...readings, powerSource: 'battery' };
    const durationText = formatPowerDuration(buildBatterySite('A', 60), batteryReadings, NOW_MS);
    expect(normalizeSpaces(durationText)).toBe('4 h 55 min so far');
  });

  test('is null for cached readings of an earlier source', () => {
    expect(formatPowerDuration(buildBatterySite('A', 60), readings, NOW_MS)).toBeNull();
  });
});

describe('getLastSeenAt', () => {
  const clock = { nowMs: NOW_MS, offlineAfterMin: 15 };
  const oldReadings = { lastSeenAt: NOW_MS - 3 * HOUR_MS };

  test('takes an online site’s time from its readings', () => {
    const site = buildSite('A', { lastSeenAt: NOW_MS - HOUR_MS });

    expect(getLastSeenAt(site, { lastSeenAt: NOW_MS }, clock)).toBe(NOW_MS);
  });

  test('is unknown for an online site whose cached readings are old', () => {
    expect(getLastSeenAt(buildSite('A'), oldReadings, clock)).toBeNull();
  });

  test('takes a silent site’s time from its readings before the sweep', () => {
    const site = { ...buildSite('A'), status: 'offline' };

    expect(getLastSeenAt(site, oldReadings, clock)).toBe(NOW_MS - 3 * HOUR_MS);
  });

  test('takes a swept site’s time from the site document', () => {
    const site = buildSite('A', { status: 'offline', lastSeenAt: NOW_MS - HOUR_MS });

    expect(getLastSeenAt(site, oldReadings, clock)).toBe(NOW_MS - HOUR_MS);
  });
});
