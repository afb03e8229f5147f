export const rectifier = {
  initialState: { energyKwh: 26_100, isBoosting: false },

  advanceState: (device, { powerKw }, stepHours) => ({
    energyKwh: device.energyKwh + powerKw * stepHours,
  }),

  getValues(device, { bus, shelterC, powerKw }) {
    const voltageV = device.nominalVoltageV * bus.voltageRatio;
    return {
      dc_voltage_v: voltageV,
      load_current_a: voltageV > 0 ? (powerKw * 1000) / voltageV : 0,
      load_power_kw: powerKw,
      load_energy_kwh: device.energyKwh,
      temperature_c: shelterC + (12 * powerKw) / device.rating,
    };
  },

  actions: {
    boost_charge: () => ({ changes: { isBoosting: true }, resultState: 'boost' }),
    float_charge: () => ({ changes: { isBoosting: false }, resultState: 'float' }),
  },
};
