import { RUN_STATE } from '@mastwatch/functions/domain/points';
import { clamp } from 'es-toolkit';
import { approachTemperature } from './temperature.js';

const SHELTER_TIME_CONSTANT_HOURS = 0.15;
const DUTY_PER_DEGREE = 0.012;

/** The temperature that the sealed shelter reaches without cooling. */
function getUncooledC({ ambientC }) {
  return 42 + 0.35 * ambientC;
}

/** The unit runs from the DC bus, so its power is part of the rectifiers' load. */
export function getCoolingLoadKw(device, environment) {
  if (device.runState !== RUN_STATE.running) return 0;
  return (
    device.rating * clamp(DUTY_PER_DEGREE * (getUncooledC(environment) - device.setpointC), 0, 1)
  );
}

function getNextRunState({ runState }, { incidentTypes }) {
  if (incidentTypes.includes('air_con_fault')) return RUN_STATE.fault;
  return runState === RUN_STATE.fault ? RUN_STATE.running : runState;
}

function setRunState(device, runState, resultState) {
  if (device.runState === RUN_STATE.fault) return { error: 'The compressor has tripped.' };
  return { changes: { runState }, resultState };
}

export const airConditioner = {
  initialState: { runState: RUN_STATE.running, setpointC: 25, temperatureC: 25 },

  advanceState(device, { environment }, stepHours) {
    const isCooling = device.runState === RUN_STATE.running;
    const targetC = isCooling ? device.setpointC : getUncooledC(environment);
    const timeConstantCount = stepHours / SHELTER_TIME_CONSTANT_HOURS;
    return {
      runState: getNextRunState(device, environment),
      temperatureC: approachTemperature(device.temperatureC, targetC, timeConstantCount),
    };
  },

  getValues: (device, { environment }) => ({
    run_state: device.runState,
    temperature_c: device.temperatureC + 0.4 * environment.fluctuation,
    setpoint_c: device.setpointC,
  }),

  actions: {
    turn_on: (device) => setRunState(device, RUN_STATE.running, 'running'),
    turn_off: (device) => setRunState(device, RUN_STATE.stopped, 'stopped'),
    set_temperature: (device, { setpointC }) => ({
      changes: { setpointC },
      resultState: String(setpointC),
    }),
  },
};
