import { MINUTE_MS, SECOND_MS } from '../time.js';

export const MAX_REQUESTS_PER_MINUTE = 300;

/**
 * Counts a request at nowMs in the sliding minute of requestTimesMs. Returns the next
 * {requestTimesMs}, or {retryAfterSeconds} when the request is over the limit.
 */
export function countRequest(requestTimesMs, nowMs) {
  const recentTimesMs = requestTimesMs.filter((timeMs) => timeMs > nowMs - MINUTE_MS);
  if (recentTimesMs.length < MAX_REQUESTS_PER_MINUTE) {
    return { requestTimesMs: [...recentTimesMs, nowMs] };
  }
  return { retryAfterSeconds: Math.ceil((recentTimesMs[0] + MINUTE_MS - nowMs) / SECOND_MS) };
}
