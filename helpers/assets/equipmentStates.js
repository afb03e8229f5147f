/** Each function takes readings, which may be null, and returns {label, color}, or null when unknown. */
import { POINTS, RUN_STATE } from '@mastwatch/functions/domain/points';
import { IDLE_POWER_KW, MAINS_FAILURE_VOLTAGE_V } from '@mastwatch/functions/domain/powerSource';

const RUN_STATE_COLORS = {
  [RUN_STATE.stopped]: 'textMuted',
  [RUN_STATE.running]: 'online',
  [RUN_STATE.starting]: 'accentText',
  [RUN_STATE.coolingDown]: 'accentText',
  [RUN_STATE.fault]: 'critical',
};

/** longLabel is for a meter's own row, where "Failed" would describe the meter. */
export const MAINS_STATES = {
  present: { label: 'Present', longLabel: 'Mains present', color: 'online' },
  failed: { label: 'Failed', longLabel: 'Mains failure', color: 'critical' },
};

export const BATTERY_STATES = {
  charging: { label: 'Charging', color: 'online' },
  discharging: { label: 'Discharging', color: 'accentText' },
  idle: { label: 'Idle', color: 'textMuted' },
};

export function describeRunState(runState) {
  if (!runState) return null;
  return {
    label: POINTS.generator.run_state.stateLabels[runState.value],
    color: RUN_STATE_COLORS[runState.value],
  };
}

export function describeMainsState(voltage) {
  if (!voltage) return null;
  return voltage.value < MAINS_FAILURE_VOLTAGE_V ? MAINS_STATES.failed : MAINS_STATES.present;
}

export function describeBatteryState(power) {
  if (!power) return null;
  if (Math.abs(power.value) <= IDLE_POWER_KW) return BATTERY_STATES.idle;
  return power.value > 0 ? BATTERY_STATES.charging : BATTERY_STATES.discharging;
}

export function describeSolarState(power) {
  if (!power) return null;
  return power.value > IDLE_POWER_KW
    ? { label: 'Producing', color: 'online' }
    : { label: 'Not producing', color: 'textMuted' };
}
