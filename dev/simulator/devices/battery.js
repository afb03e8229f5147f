const CHARGE_EFFICIENCY = 0.94;
const FLOAT_CHARGE_HOURS = 6;
const BOOST_CHARGE_HOURS = 3;
const TEST_END_CHARGE_PCT = 60;

/** Power tapers over this time near full and empty. It exceeds a step, so charge stays in range. */
const TAPER_HOURS = 0.75;

export function getCapacityKwh(device) {
  return (device.rating * device.healthPct) / 100;
}

export function getStoredKwh(device) {
  return (getCapacityKwh(device) * device.chargePct) / 100;
}

export function getChargeLimitKw(device, isBoosting) {
  const capacityKwh = getCapacityKwh(device);
  return Math.min(
    capacityKwh / (isBoosting ? BOOST_CHARGE_HOURS : FLOAT_CHARGE_HOURS),
    Math.max(capacityKwh - getStoredKwh(device), 0) / TAPER_HOURS,
  );
}

/** A battery's powerKw is positive while it charges. */
export const battery = {
  initialState: { chargePct: 100, healthPct: 96, dischargeKwh: 2150, isTesting: false },

  getSupplyLimitKw: (device) => getStoredKwh(device) / TAPER_HOURS,

  advanceState(device, { powerKw }, stepHours) {
    const addedKwh = powerKw * stepHours * (powerKw > 0 ? CHARGE_EFFICIENCY : 1);
    const chargePct = device.chargePct + (100 * addedKwh) / getCapacityKwh(device);
    return {
      chargePct,
      dischargeKwh: device.dischargeKwh + Math.max(-addedKwh, 0),
      isTesting: device.isTesting && chargePct > TEST_END_CHARGE_PCT,
    };
  },

  getValues: (device, { environment, bus, powerKw }) => ({
    soc_pct: device.chargePct,
    soh_pct: device.healthPct,
    voltage_v: device.nominalVoltageV * bus.voltageRatio,
    power_kw: powerKw,
    discharge_energy_kwh: device.dischargeKwh,
    temperature_c: environment.ambientC + 2 + (10 * Math.abs(powerKw)) / device.rating,
  }),

  actions: {
    start_test: () => ({ changes: { isTesting: true }, resultState: 'testing' }),
    stop_test: () => ({ changes: { isTesting: false }, resultState: 'idle' }),
  },
};
