const POWER_UNITS = ['kW', 'kVA'];

export const DEFAULT_NOMINAL_VOLTAGE_V = 48;
export const NOMINAL_VOLTAGES_V = [DEFAULT_NOMINAL_VOLTAGE_V, 24];

/** Asset types in display order. */
export const ASSET_TYPES = {
  generator: { label: 'Generator', ratedUnits: POWER_UNITS, hasTank: true },
  battery: { label: 'Battery', ratedUnits: ['kWh', 'Ah'], hasNominalVoltage: true },
  rectifier: { label: 'Rectifier', ratedUnits: POWER_UNITS, hasNominalVoltage: true },
  grid_meter: { label: 'Grid meter', ratedUnits: POWER_UNITS },
  solar: { label: 'Solar', ratedUnits: POWER_UNITS },
  air_con: { label: 'Air conditioner', ratedUnits: POWER_UNITS },
  door: { label: 'Door', ratedUnits: [] },
};

export const ASSET_TYPE_LABELS = Object.values(ASSET_TYPES).map(({ label }) => label);

/** Returns the rating of asset in kW, kVA or kWh, converting Ah; null when it has no rating. */
export function getRatedCapacity({ ratedValue, ratedUnit, nominalVoltageV }) {
  if (!ratedValue) return null;
  if (ratedUnit !== 'Ah') return ratedValue;
  return (ratedValue * (nominalVoltageV ?? DEFAULT_NOMINAL_VOLTAGE_V)) / 1000;
}
