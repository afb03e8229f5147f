import { CONTROL_MODE, RUN_STATE } from '@mastwatch/functions/domain/points';
import { approachTemperature } from './temperature.js';

const IDLE_LITRES_PER_RATED_KWH = 0.04;
const LITRES_PER_KWH = 0.27;
const COOLDOWN_HOURS = 30 / 3600;
const COOLANT_TIME_CONSTANT_HOURS = 0.1;
const RUNNING_COOLANT_C = 84;
const THEFT_PCT_PER_HOUR = 28;
const REFILL_BELOW_PCT = 30;
const REFILL_TO_PCT = 96;
const FAULT_RESULT = { error: 'The controller has a latched fault.' };

/** The battery charge at which the controller starts the engine, with and without a mains feed. */
const STANDBY_START_CHARGE_PCT = 85;
const OFF_GRID_START_CHARGE_PCT = 55;
const OFF_GRID_STOP_CHARGE_PCT = 85;

function isEngineOn({ runState }) {
  return runState === RUN_STATE.running || runState === RUN_STATE.coolingDown;
}

function hasAutoStartDemand({ runState }, { hasMainsFeed, isMainsUp, chargePct }) {
  if (isMainsUp) return false;
  if (runState === RUN_STATE.running) return hasMainsFeed || chargePct < OFF_GRID_STOP_CHARGE_PCT;
  return chargePct < (hasMainsFeed ? STANDBY_START_CHARGE_PCT : OFF_GRID_START_CHARGE_PCT);
}

function getNextRunState(device, { environment, bus }) {
  if (environment.incidentTypes.includes('generator_fault')) return RUN_STATE.fault;
  if (device.fuelPct === 0) return RUN_STATE.stopped;
  const isRunning = device.runState === RUN_STATE.running;
  const isAuto = device.controlMode === CONTROL_MODE.auto;
  if (isAuto ? hasAutoStartDemand(device, bus) : isRunning) return RUN_STATE.running;
  return isEngineOn(device) && device.cooldownHours > 0 ? RUN_STATE.coolingDown : RUN_STATE.stopped;
}

function runEngine(device, powerKw, stepHours) {
  if (!isEngineOn(device)) return device;
  const isCoolingDown = device.runState === RUN_STATE.coolingDown;
  const hours = isCoolingDown ? Math.min(stepHours, device.cooldownHours) : stepHours;
  const litresPerHour = IDLE_LITRES_PER_RATED_KWH * device.rating + LITRES_PER_KWH * powerKw;
  const burntPct = Math.min((100 * litresPerHour * hours) / device.tankLitres, device.fuelPct);
  return {
    ...device,
    fuelPct: device.fuelPct - burntPct,
    fuelUsedLitres: device.fuelUsedLitres + (burntPct * device.tankLitres) / 100,
    energyKwh: device.energyKwh + powerKw * hours,
    runHours: device.runHours + hours,
    cooldownHours: isCoolingDown ? device.cooldownHours - hours : COOLDOWN_HOURS,
  };
}

function applyTheftAndDelivery(fuelPct, { incidentTypes, sunFraction }, stepHours) {
  if (incidentTypes.includes('fuel_theft')) {
    return Math.max(fuelPct - THEFT_PCT_PER_HOUR * stepHours, 0);
  }
  const canDeliver = sunFraction > 0 && !incidentTypes.includes('no_fuel_delivery');
  return canDeliver && fuelPct < REFILL_BELOW_PCT ? REFILL_TO_PCT : fuelPct;
}

/** As on a real controller, a remote start or stop leaves the set in manual mode. */
function setManualState(runState, resultState) {
  const changes = { runState, controlMode: CONTROL_MODE.manual, cooldownHours: COOLDOWN_HOURS };
  return { changes, resultState };
}

export const generator = {
  initialState: {
    runState: RUN_STATE.stopped,
    controlMode: CONTROL_MODE.auto,
    cooldownHours: COOLDOWN_HOURS,
    fuelPct: 80,
    coolantC: 22,
    energyKwh: 5200,
    runHours: 1240,
    fuelUsedLitres: 2200,
  },

  getSupplyLimitKw: (device) => (device.runState === RUN_STATE.running ? device.rating : 0),

  advanceState(device, context, stepHours) {
    const { environment, powerKw } = context;
    const nextDevice = runEngine(device, powerKw, stepHours);
    const targetC = isEngineOn(device) ? RUNNING_COOLANT_C : environment.ambientC;
    return {
      ...nextDevice,
      runState: getNextRunState(nextDevice, context),
      fuelPct: applyTheftAndDelivery(nextDevice.fuelPct, environment, stepHours),
      coolantC: approachTemperature(
        device.coolantC,
        targetC,
        stepHours / COOLANT_TIME_CONSTANT_HOURS,
      ),
    };
  },

  getValues: (device, { environment, powerKw }) => ({
    run_state: device.runState,
    control_mode: device.controlMode,
    fuel_pct: device.fuelPct,
    power_kw: powerKw,
    energy_kwh: device.energyKwh,
    run_hours: device.runHours,
    fuel_used_l: device.fuelUsedLitres,
    starter_voltage_v: (isEngineOn(device) ? 14.1 : 12.7) + 0.1 * environment.fluctuation,
    coolant_temperature_c: device.coolantC,
  }),

  actions: {
    start(device) {
      if (device.runState === RUN_STATE.fault) return FAULT_RESULT;
      if (device.fuelPct === 0) return { error: 'The fuel tank is empty.' };
      return setManualState(RUN_STATE.running, 'running');
    },
    stop(device) {
      if (device.runState === RUN_STATE.fault) return FAULT_RESULT;
      return isEngineOn(device)
        ? setManualState(RUN_STATE.coolingDown, 'cooling_down')
        : setManualState(RUN_STATE.stopped, 'stopped');
    },
    set_auto_mode: () => ({ changes: { controlMode: CONTROL_MODE.auto }, resultState: 'auto' }),
  },
};
