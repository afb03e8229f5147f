/** Turns the samples of a cumulative counter into rises, through glitches and resets. */
import { HOUR_MS } from '../time.js';

function createCounter(value, ts) {
  return { baseline: value, changedMs: ts, sampledMs: ts, candidate: null };
}

function acceptSample(counter, { value, ts }, riseValue) {
  const changedMs = value === counter.baseline ? counter.changedMs : ts;
  return {
    counter: { ...createCounter(value, ts), changedMs },
    rise: { startMs: counter.sampledMs, endMs: ts, value: riseValue },
  };
}

/**
 * Returns {counter, rise}. rise is the {startMs, endMs, value} since the last accepted sample, or
 * null when this sample is the first, ignored or a candidate baseline. counter is null before the
 * first sample. getLimit(hours) gives the largest plausible change in that time.
 */
export function applyCounterSample(counter, sample, getLimit) {
  const { value, ts } = sample;
  if (counter === null) return { counter: createCounter(value, ts), rise: null };

  const { baseline, candidate } = counter;
  const getLimitSince = (changedMs) => getLimit((ts - changedMs) / HOUR_MS);
  const limit = getLimitSince(counter.changedMs);

  if (Math.abs(value - baseline) <= limit) {
    if (value >= baseline) return acceptSample(counter, sample, value - baseline);
    if (value >= baseline / 2) return { counter, rise: null };
  }

  if (candidate !== null) {
    const candidateRise = value - candidate.value;
    if (candidateRise === 0) return { counter, rise: null };
    if (candidateRise > 0 && candidateRise <= getLimitSince(candidate.changedMs)) {
      return acceptSample(counter, sample, candidate.riseSinceReset + candidateRise);
    }
  }

  const riseSinceReset = value <= limit ? value : 0;
  return {
    counter: { ...counter, candidate: { value, changedMs: ts, riseSinceReset } },
    rise: null,
  };
}
