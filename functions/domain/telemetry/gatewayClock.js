/** Corrects the times of messages from a gateway whose clock is wrong. */
import { partition, sortBy } from 'es-toolkit';
import { DAY_MS, MINUTE_MS } from '../time.js';

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;
const MAX_BUFFER_AGE_MS = 35 * DAY_MS;
const STEADY_LAG_TOLERANCE_MS = MINUTE_MS;
const STEADY_LAG_DURATION_MS = 10 * MINUTE_MS;

function shiftMessages(messages, offsetMs) {
  return messages.map((message) => ({ ...message, timeMs: message.timeMs + offsetMs }));
}

/**
 * Shifts messages, sorted oldest first, so that the newest has nowMs. Those that are then still
 * too old were dated before the clock jumped, and get an offset of their own.
 */
function alignMessages(messages, nowMs) {
  if (messages.length === 0) return [];
  const shiftedMessages = shiftMessages(messages, nowMs - messages.at(-1).timeMs);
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

/** Shifts the wrong-clock messages of sortedMessages so that the newest has nowMs. */
function alignWrongMessages(clockState, sortedMessages, nowMs) {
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
    return { messages: sortedMessages, clockLag, clockFault: clockLag && clockState.clockFault };
  }
  const offsetMs = nowMs - wrongMessages.at(-1).timeMs;
  return {
    messages: sortBy([...correctMessages, ...alignMessages(wrongMessages, nowMs)], ['timeMs']),
    clockLag,
    clockFault: { offsetMs, detectedAt: clockState.clockFault?.detectedAt ?? nowMs },
  };
}

/**
 * Returns the time from the newest stored message to message on a clock that is known to be wrong.
 * Returns null when message does not follow it on that clock, or follows it sooner on a right one.
 */
function getWrongClockGap({ clockFault, newestMessageAt }, message) {
  if (!clockFault) return null;
  const rightClockGapMs = message.timeMs - newestMessageAt;
  const gapMs = rightClockGapMs + clockFault.offsetMs;
  const isClockRight = rightClockGapMs > 0 && rightClockGapMs < gapMs;
  return gapMs > 0 && gapMs <= MAX_BUFFER_AGE_MS && !isClockRight ? gapMs : null;
}

/**
 * Shifts a part of a wrong clock's buffer by the known offset, which leaves room for the next part.
 * Returns null when the messages are current, or their lag has not fallen as a buffer's does.
 */
function shiftBufferedMessages({ clockFault, clockLag, bufferLag }, sortedMessages, nowMs) {
  const lagMs = nowMs - sortedMessages.at(-1).timeMs;
  const isCurrent = lagMs - clockFault.offsetMs <= STEADY_LAG_TOLERANCE_MS;
  const wasClockSet = !bufferLag && Math.abs(lagMs) <= CLOCK_TOLERANCE_MS;
  const hasLagFallen = !bufferLag || lagMs < bufferLag.offsetMs - STEADY_LAG_TOLERANCE_MS;
  const lowestLag = hasLagFallen ? { offsetMs: lagMs, sinceMs: nowMs } : bufferLag;
  if (isCurrent || wasClockSet || nowMs - lowestLag.sinceMs >= STEADY_LAG_DURATION_MS) return null;
  const messages = shiftMessages(sortedMessages, clockFault.offsetMs);
  return { messages, clockLag, clockFault, bufferLag: lowestLag };
}

/**
 * Returns {messages, backdateMs, clockLag, clockFault, bufferLag}: one request's messages, oldest
 * first by their corrected timeMs; how much too late the previous request turns out to be dated;
 * and the next clock state. clockFault.offsetMs is what was added to the gateway's times.
 */
export function correctMessageTimes(clockState, messages, nowMs) {
  const sortedMessages = sortBy(messages, ['timeMs']);
  const gapMs = getWrongClockGap(clockState, sortedMessages[0]);
  const buffered = gapMs === null ? null : shiftBufferedMessages(clockState, sortedMessages, nowMs);
  const clock = buffered ?? {
    ...alignWrongMessages(clockState, sortedMessages, nowMs),
    bufferLag: null,
  };
  if (gapMs === null || clock.clockFault === null) return { ...clock, backdateMs: 0 };

  // A buffer's first part is taken as current, so the next part leaves little or none of the gap.
  const lostGapMs = clockState.clockFault.offsetMs - clock.clockFault.offsetMs;
  const wasBuffered = lostGapMs > gapMs / 2 && lostGapMs <= MAX_BUFFER_AGE_MS;
  return { ...clock, backdateMs: wasBuffered ? lostGapMs : 0 };
}
