/** The results of getHealthBand, worst first. */
export const HEALTH_BAND_SYMBOLS = {
  low: { label: 'Low health', color: 'critical' },
  ageing: { label: 'Ageing', color: 'minor' },
  healthy: { label: 'Healthy', color: 'battery' },
  unknown: { label: 'No reading', color: 'offline' },
};
