/** Corrects the times of messages from a gateway whose clock is wrong. */
import { partition, sortBy } from 'es-toolkit';
import { DAY_MS, MINUTE_MS } from '../time.js';

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;
const MAX_BUFFER_AGE_MS = 35 * DAY_MS;
const STEADY_LAG_TOLERANCE_MS = MINUTE_MS;
const STEADY_LAG_DURATION_MS = 10 * MINUTE_MS;

/**
 * Shifts messages, sorted oldest first, so that the newest has nowMs. Those that are then still
 * too old were dated before the clock jumped, and get an offset of their own.
 */
function alignMessages(messages, nowMs) {
  if (messages.length === 0) return [];
  const offsetMs = nowMs - messages.at(-1).timeMs;
  const shiftedMessages = messages.map((message) => ({
    ...message,
    timeMs: message.timeMs + offsetMs,
  }));
  const startIndex = shiftedMessages.findIndex(({ timeMs }) => timeMs >= nowMs - MAX_BUFFER_AGE_MS);
  return [
    ...alignMessages(messages.slice(0, startIndex), nowMs),
    ...shiftedMessages.slice(startIndex),
  ];
}

function isSameOffset(observation, offsetMs) {
  return (
    observation !== null && Math.abs(observation.offsetMs - offsetMs) <= STEADY_LAG_TOLERANCE_MS
  );
}

/**
 * Follows lagMs, the age of each request's newest message. A slow clock keeps it steady, while a
 * buffer that drains makes it fall. Returns {clockLag, isClockSlow}.
 */
function trackLag({ clockLag, clockFault }, lagMs, nowMs) {
  if (lagMs <= CLOCK_TOLERANCE_MS) return { clockLag: null, isClockSlow: false };
  const steadyLag = isSameOffset(clockLag, lagMs) ? clockLag : { offsetMs: lagMs, sinceMs: nowMs };
  const isConfirmed = nowMs - steadyLag.sinceMs >= STEADY_LAG_DURATION_MS;
  return { clockLag: steadyLag, isClockSlow: isConfirmed || isSameOffset(clockFault, lagMs) };
}

/**
 * Returns {messages, clockLag, clockFault, appliedOffsetMs}: one request's messages, oldest first by
 * their corrected timeMs, and the next clock state. appliedOffsetMs is what was added to this
 * request's wrong times, or 0; clockFault.offsetMs keeps the latest such correction.
 */
export function correctMessageTimes(clockState, messages, nowMs) {
  const sortedMessages = sortBy(messages, ['timeMs']);
  const isAhead = ({ timeMs }) => timeMs > nowMs + CLOCK_TOLERANCE_MS;
  const isTooOld = ({ timeMs }) => timeMs < nowMs - MAX_BUFFER_AGE_MS;
  const isImplausible = (message) => isAhead(message) || isTooOld(message);

  const newestPlausibleMessage = sortedMessages.findLast((message) => !isImplausible(message));
  const lagMs = nowMs - (newestPlausibleMessage?.timeMs ?? nowMs);
  const { clockLag, isClockSlow } = trackLag(clockState, lagMs, nowMs);
  // The older messages in a fast clock's buffer look plausible, but have the same error.
  const isClockFast = clockState.clockFault?.offsetMs < 0 && isAhead(sortedMessages.at(-1));

  const [wrongMessages, correctMessages] = partition(
    sortedMessages,
    (message) => isClockSlow || isClockFast || isImplausible(message),
  );
  if (wrongMessages.length === 0) {
    // A delayed request does not show that the clock was set, so only a timely one ends a fault.
    const clockFault = clockLag && clockState.clockFault;
    return { messages: sortedMessages, clockLag, clockFault, appliedOffsetMs: 0 };
  }
  const offsetMs = nowMs - wrongMessages.at(-1).timeMs;
  return {
    messages: sortBy([...correctMessages, ...alignMessages(wrongMessages, nowMs)], ['timeMs']),
    clockLag,
    clockFault: { offsetMs, detectedAt: clockState.clockFault?.detectedAt ?? nowMs },
    appliedOffsetMs: offsetMs,
  };
}

/**
 * Returns the time that passed on the gateway's clock between two requests, but not between their
 * corrected times. Each part of a buffer is shifted to end at its receive time, so the offset falls
 * by the part's length. A fall longer than any buffer is a change of the clock.
 */
export function getRemovedDurationMs(previousOffsetMs, offsetMs) {
  const fallMs = previousOffsetMs - offsetMs;
  return fallMs > 0 && fallMs <= MAX_BUFFER_AGE_MS ? fallMs : 0;
}
