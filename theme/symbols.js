/** The icon and colour token of each domain value, so that it looks the same on every screen. */
import { SEVERITY_LABELS } from '@mastwatch/functions/domain/alarms/alarmTypes';

export const SITE_STATUS_SYMBOLS = {
  online: { label: 'Online', icon: 'check-circle', color: 'online' },
  alarm: { label: 'In alarm', icon: 'alert', color: 'critical' },
  offline: { label: 'Offline', icon: 'cloud-off-outline', color: 'offline' },
};

export const SEVERITY_SYMBOLS = {
  critical: { label: SEVERITY_LABELS.critical, icon: 'alert-octagon', color: 'critical' },
  major: { label: SEVERITY_LABELS.major, icon: 'alert', color: 'major' },
  minor: { label: SEVERITY_LABELS.minor, icon: 'alert-circle', color: 'minor' },
};

export const POWER_SOURCE_SYMBOLS = {
  grid: { label: 'On mains', icon: 'transmission-tower', color: 'grid' },
  generator: { label: 'On generator', icon: 'engine-outline', color: 'generator' },
  battery: { label: 'On battery', icon: 'battery-40', color: 'battery' },
  solar: { label: 'On solar', icon: 'white-balance-sunny', color: 'solar' },
  unknown: { label: 'Power source unknown', icon: 'help-circle-outline', color: 'offline' },
};

export const ASSET_TYPE_SYMBOLS = {
  generator: { icon: 'engine-outline', color: 'generator' },
  battery: { icon: 'battery-high', color: 'battery' },
  rectifier: { icon: 'current-dc', color: 'accentText' },
  grid_meter: { icon: 'transmission-tower', color: 'grid' },
  solar: { icon: 'white-balance-sunny', color: 'solar' },
  air_con: { icon: 'snowflake', color: 'grid' },
  door: { icon: 'door', color: 'textMuted' },
};

export const SITE_ICON = 'radio-tower';
