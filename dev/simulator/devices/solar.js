export const solar = {
  initialState: { energyKwh: 7300 },

  getSupplyLimitKw: (device, { sunFraction }) => device.rating * sunFraction,

  advanceState: (device, { powerKw }, stepHours) => ({
    energyKwh: device.energyKwh + powerKw * stepHours,
  }),

  getValues: (device, { environment: { sunFraction }, powerKw }) => ({
    power_kw: powerKw,
    energy_kwh: device.energyKwh,
    pv_voltage_v: sunFraction > 0 ? 150 + 45 * sunFraction : 0,
  }),

  actions: {},
};
