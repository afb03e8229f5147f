/** Measures a generator's run hours and fuel. */
import { RUN_STATE } from '../points.js';
import { isStale } from '../siteStatus.js';
import { HOUR_MS } from '../time.js';
import { applyMeterSample, INITIAL_METER, integrateRate } from './meter.js';
import { applyLevelSample } from './tank.js';

const RUNNING_STATES = [RUN_STATE.running, RUN_STATE.coolingDown];
const STOPPED_STATES = [RUN_STATE.stopped, RUN_STATE.fault];

/** The meter of a stopped generator reads up to this output. */
const MAX_STOPPED_OUTPUT_KW = 0.1;

/** Sets the plausibility limit of fuel_used_l when the asset has no tankLitres. */
const DEFAULT_TANK_LITRES = 1000;

const INITIAL_RUN_TIME = { meter: INITIAL_METER, runState: null, activity: null };
const INITIAL_FUEL = { meter: INITIAL_METER, tank: null, hasStayedStopped: false };

function createAmounts(spans, field) {
  return spans.map((span) => ({ ...span, field, source: 'generator' }));
}

/** Returns null when the message does not say. Output stands in for a missing run_state. */
function getIsRunning(values, hasFreshRunState) {
  if ('run_state' in values) return RUNNING_STATES.includes(values.run_state);
  return 'power_kw' in values && !hasFreshRunState ? values.power_kw > MAX_STOPPED_OUTPUT_KW : null;
}

/** Returns {state, amounts, isStopped}. isStopped is true only with a fresh run_state. */
export function measureRunTime(state = INITIAL_RUN_TIME, { values, ts, offlineAfterMin }) {
  const runState = 'run_state' in values ? { value: values.run_state, timeMs: ts } : state.runState;
  const isFresh = runState !== null && !isStale(runState.timeMs, { nowMs: ts, offlineAfterMin });

  const previous = state.activity;
  const isRunning = getIsRunning(values, isFresh);
  const isInOrder = previous === null || ts >= previous.timeMs;
  const activity = isRunning !== null && isInOrder ? { isRunning, timeMs: ts } : previous;
  const estimates = previous
    ? integrateRate(previous.isRunning ? 1 : 0, previous.timeMs, activity.timeMs)
    : [];

  const { meter, spans } = applyMeterSample(state.meter, {
    counterValue: values.run_hours,
    estimates,
    ts,
    getLimit: (hours) => hours + 1,
  });
  return {
    state: { meter, runState, activity },
    amounts: createAmounts(spans, 'runHours'),
    isStopped: isFresh && STOPPED_STATES.includes(runState.value),
  };
}

/** Whether a generator's amount shows that its engine ran, as a counter does after a gap. */
export function isEvidenceOfRun({ field, value, startMs, endMs }) {
  const idleValue =
    field === 'generatedKwh' ? (MAX_STOPPED_OUTPUT_KW * (endMs - startMs)) / HOUR_MS : 0;
  return value > idleValue;
}

/** Returns pct of the asset's tank in litres, or null when it has no tankLitres. */
export function convertToLitres(pct, { tankLitres }) {
  return tankLitres ? (pct * tankLitres) / 100 : null;
}

function createFuelEvent({ startMs, endMs, ...event }, asset) {
  return {
    ...event,
    assetId: asset.id,
    startedAt: startMs,
    endedAt: endMs,
    litres: convertToLitres(Math.abs(event.toPct - event.fromPct), asset),
  };
}

/** Returns {state, amounts, fuelEvents}. hasRun says that the engine ran since the last message. */
export function measureFuel(state = INITIAL_FUEL, { asset, values, ts, isStopped, hasRun }) {
  const wasStopped = state.hasStayedStopped && isStopped && !hasRun;
  const hasLevel = 'fuel_pct' in values;
  const { tank, uses, events } = hasLevel
    ? applyLevelSample(state.tank, { pct: values.fuel_pct, timeMs: ts, wasStopped })
    : { tank: state.tank, uses: [], events: [] };
  const estimates = asset.tankLitres
    ? uses.map((use) => ({ ...use, value: convertToLitres(use.value, asset) }))
    : [];

  const { meter, spans } = applyMeterSample(state.meter, {
    counterValue: values.fuel_used_l,
    estimates,
    ts,
    getLimit: (hours) => (asset.tankLitres ?? DEFAULT_TANK_LITRES) * hours + 1,
  });
  return {
    state: { meter, tank, hasStayedStopped: hasLevel ? isStopped : wasStopped },
    amounts: createAmounts(spans, 'fuelLitres'),
    fuelEvents: events.map((event) => createFuelEvent(event, asset)),
  };
}
