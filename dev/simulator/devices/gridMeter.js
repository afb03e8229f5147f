function isMainsUp({ incidentTypes }) {
  return !incidentTypes.includes('mains_failure');
}

export const gridMeter = {
  initialState: { energyKwh: 18_400 },

  getSupplyLimitKw: (device, environment) => (isMainsUp(environment) ? device.rating : 0),

  advanceState: (device, { powerKw }, stepHours) => ({
    energyKwh: device.energyKwh + powerKw * stepHours,
  }),

  getValues: (device, { environment, powerKw }) => ({
    voltage_v: isMainsUp(environment) ? 236 + 6 * environment.fluctuation : 0,
    frequency_hz: isMainsUp(environment) ? 50 - 0.12 * environment.fluctuation : 0,
    power_kw: powerKw,
    energy_kwh: device.energyKwh,
  }),

  actions: {},
};
