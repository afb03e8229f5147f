import { INITIAL_SITE_SUMMARY } from '@mastwatch/functions/domain/siteStatus';
import { MINUTE_MS } from '@mastwatch/functions/domain/time';
import { mapValues } from 'es-toolkit';
import { prepareSite } from '../../../helpers/siteIndex';

/** 15:00 on Friday in Nairobi. */
export const NOW_MS = Date.parse('2025-05-02T12:00:00Z');
export const CLOCK = { nowMs: NOW_MS, timeZone: 'Africa/Nairobi' };

/** Returns an online site on mains, as the fleet store holds it. Its id is its name. */
export function buildSite(name, { alarmCounts, ...overrides } = {}) {
  return prepareSite({
    ...INITIAL_SITE_SUMMARY,
    id: name,
    name,
    code: 'NK-001',
    gatewayId: 'GW-0001',
    groupId: null,
    status: 'online',
    powerSource: 'grid',
    lastSeenAt: NOW_MS,
    maintenanceLock: null,
    alarmCounts: { ...INITIAL_SITE_SUMMARY.alarmCounts, ...alarmCounts },
    ...overrides,
  });
}

/** backupMinutes is null for a site without an estimate. */
export function buildBatterySite(name, backupMinutes, overrides) {
  const backupEndsAt = backupMinutes === null ? null : NOW_MS + backupMinutes * MINUTE_MS;
  return buildSite(name, { powerSource: 'battery', backupEndsAt, ...overrides });
}

/** Each of devices is {type, values?, ageMinutes?, …asset fields}. Asset ids are a0, a1 and so on. */
export function buildPlant(...devices) {
  const plant = { assets: [], points: {}, nowMs: NOW_MS, offlineAfterMin: 15 };
  devices.forEach(({ values = {}, ageMinutes = 0, ...fields }, index) => {
    const id = `a${index}`;
    plant.assets.push({ id, serial: `SN-${index}`, ratedValue: null, tankLitres: null, ...fields });
    plant.points[id] = mapValues(values, (value) => ({
      value,
      ts: NOW_MS - ageMinutes * MINUTE_MS,
    }));
  });
  return plant;
}

export function listNames(sites) {
  return sites.map((site) => site.name);
}

/** Returns a copy of JSON data with each no-break space replaced by a space. */
export function normalizeSpaces(data) {
  return JSON.parse(JSON.stringify(data).replaceAll('\u00A0', ' '));
}
