import { countRequest } from '@mastwatch/functions/domain/telemetry/rateLimit';

/** Times of requestCount requests, 100 ms apart from 0. */
function listRequestTimes(requestCount) {
  return Array.from({ length: requestCount }, (_, index) => index * 100);
}

test('allows the 300th request of a minute', () => {
  expect(countRequest(listRequestTimes(299), 40_000).requestTimesMs).toHaveLength(300);
});

test('refuses the 301st request until the oldest is a minute old', () => {
  expect(countRequest(listRequestTimes(300), 40_000)).toEqual({ retryAfterSeconds: 20 });
});

test('allows a request as soon as retryAfterSeconds has passed', () => {
  expect(countRequest(listRequestTimes(300), 60_000).requestTimesMs).toHaveLength(300);
});
