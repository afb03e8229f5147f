/** The organisation's thresholds, in display order. */
export const THRESHOLD_FIELDS = {
  lowFuelPct: {
    label: 'Low fuel below',
    unit: '%',
    hint: 'Critical under half of this. Clears 5 points above it.',
  },
  lowSohPct: {
    label: 'Low battery health below',
    unit: '%',
    hint: 'State of health, not charge. Clears 2 points above it.',
  },
  lowDcVoltageV: {
    label: 'Low DC voltage below',
    unit: 'V',
    hint: 'For 48 V plants. A 24 V plant uses half of this.',
  },
  highTempC: {
    label: 'High temperature above',
    unit: '°C',
    hint: 'For rectifiers, batteries and air conditioners.',
  },
  offlineAfterMin: {
    label: 'Site offline after',
    unit: 'min',
    hint: 'Time without a message. Allow for two missed reports.',
  },
};
