/**
 * Turns fuel level samples into fuel use, refills and suspected losses, all in percentage points.
 * A sample is {pct, timeMs, wasStopped}; wasStopped says that the engine is known to have been
 * stopped ever since the previous sample.
 */
import { clamp, round } from 'es-toolkit';
import { MINUTE_MS } from '../time.js';

const NOISE_BAND_PCT = 3;
const LOSS_THRESHOLD_PCT = 5;
const LOSS_SAMPLE_COUNT = 3;
const MAX_EVENT_PAUSE_MS = 30 * MINUTE_MS;
const LEVEL_DECIMAL_COUNT = 6;

function createLossDetector({ pct, timeMs }) {
  return { highestPct: pct, lastNormalMs: timeMs, lowSampleCount: 0 };
}

function createTank(sample) {
  return {
    lastSample: sample,
    pendingSample: null,
    recordedPct: sample.pct,
    unrecordedUsePct: 0,
    lossDetector: createLossDetector(sample),
    lastEvent: null,
  };
}

/** Rounds away the binary error that would put 64.1 − 59.1 under a limit of 5. */
function subtractLevels(pct, otherPct) {
  return round(pct - otherPct, LEVEL_DECIMAL_COUNT);
}

function getDistance(sample, otherSample) {
  return Math.abs(subtractLevels(sample.pct, otherSample.pct));
}

function isOutlier(sample, previous, next) {
  const distance = Math.min(getDistance(sample, previous), getDistance(sample, next));
  return distance > NOISE_BAND_PCT && getDistance(previous, next) < distance;
}

function isLowSample(lossDetector, sample) {
  const fallPct = subtractLevels(lossDetector.highestPct, sample.pct);
  return sample.wasStopped && fallPct >= LOSS_THRESHOLD_PCT;
}

function updateLossDetector(lossDetector, sample) {
  if (!sample.wasStopped) return createLossDetector(sample);
  if (isLowSample(lossDetector, sample)) {
    return { ...lossDetector, lowSampleCount: lossDetector.lowSampleCount + 1 };
  }
  const highestPct = Math.max(lossDetector.highestPct, sample.pct);
  return { ...createLossDetector(sample), highestPct };
}

function continuesEvent(lastEvent, { type, startMs }) {
  return lastEvent?.type === type && startMs - lastEvent.endMs <= MAX_EVENT_PAUSE_MS;
}

/** An event that continues the last one takes over its start, and so replaces it. */
function addEvent({ tank, events }, event, { raisesAlarm = false } = {}) {
  const { startMs, fromPct } = continuesEvent(tank.lastEvent, event) ? tank.lastEvent : event;
  tank.lastEvent = { ...event, startMs, fromPct };
  events.push({ ...tank.lastEvent, raisesAlarm });
}

function recordChange(result, sample) {
  const { tank } = result;
  const span = { startMs: tank.lastSample.timeMs, endMs: sample.timeMs };
  const change = { ...span, fromPct: tank.recordedPct, toPct: sample.pct };

  if (sample.pct > tank.recordedPct) {
    // The fuel burnt since the last recorded level would otherwise be missing from both figures.
    const fallPct = Math.max(tank.recordedPct - tank.lastSample.pct, 0);
    const usePct = clamp(tank.unrecordedUsePct, 0, fallPct);
    if (usePct > 0) result.uses.push({ ...span, value: usePct });
    addEvent(result, { ...change, type: 'refill', fromPct: tank.recordedPct - fallPct });
  } else {
    const usePct = clamp(getUnrecordedUsePct(tank, sample), 0, tank.recordedPct - sample.pct);
    if (usePct > 0) result.uses.push({ ...span, value: usePct });
    const loss = { ...change, type: 'loss' };
    if (sample.wasStopped && continuesEvent(tank.lastEvent, loss)) addEvent(result, loss);
    else tank.lastEvent = null;
  }

  tank.recordedPct = sample.pct;
  tank.unrecordedUsePct = 0;
}

/** Returns the net fall since the recorded level, without the steps with the engine stopped. */
function getUnrecordedUsePct(tank, sample) {
  return tank.unrecordedUsePct + (sample.wasStopped ? 0 : tank.lastSample.pct - sample.pct);
}

function acceptSample(result, sample) {
  const { tank } = result;
  const changePct = subtractLevels(sample.pct, tank.recordedPct);
  if (Math.abs(changePct) > NOISE_BAND_PCT) recordChange(result, sample);
  else tank.unrecordedUsePct = getUnrecordedUsePct(tank, sample);
  tank.lossDetector = updateLossDetector(tank.lossDetector, sample);
  tank.lastSample = sample;
}

/** The pending sample can be the last of the low samples, so a draining tank is not missed. */
function detectLoss(result) {
  const { lossDetector, lastSample, pendingSample } = result.tank;
  const isPendingLow = pendingSample !== null && isLowSample(lossDetector, pendingSample);
  if (lossDetector.lowSampleCount + (isPendingLow ? 1 : 0) < LOSS_SAMPLE_COUNT) return;

  const loss = {
    type: 'loss',
    startMs: lossDetector.lastNormalMs,
    endMs: lastSample.timeMs,
    fromPct: lossDetector.highestPct,
    toPct: lastSample.pct,
  };
  addEvent(result, loss, { raisesAlarm: true });
  result.tank.lossDetector = createLossDetector(isPendingLow ? pendingSample : lastSample);
}

/**
 * Returns {tank, uses, events}; previousTank is null before the first sample. uses are spans, and
 * events are {type, startMs, endMs, fromPct, toPct, raisesAlarm}. A sample outside the noise band
 * of the last one stays pending until the next shows whether it is an outlier.
 */
export function applyLevelSample(previousTank, newSample) {
  if (previousTank === null) return { tank: createTank(newSample), uses: [], events: [] };

  const { lastSample, pendingSample } = previousTank;
  const result = { tank: { ...previousTank, pendingSample: null }, uses: [], events: [] };
  const sample = { ...newSample };

  if (pendingSample !== null) {
    const isReplaced = pendingSample.timeMs === sample.timeMs;
    if (isReplaced || isOutlier(pendingSample, lastSample, sample)) {
      sample.wasStopped = sample.wasStopped && pendingSample.wasStopped;
    } else {
      acceptSample(result, pendingSample);
    }
  }

  if (getDistance(sample, result.tank.lastSample) <= NOISE_BAND_PCT) acceptSample(result, sample);
  else result.tank.pendingSample = sample;

  detectLoss(result);
  return result;
}
