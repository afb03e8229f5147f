import { getLocalDate, MINUTE_MS } from '@mastwatch/functions/domain/time';
import { useClock } from '../useClock';

/** Returns today's YYYY-MM-DD date in the organisation's time zone. */
export function useToday() {
  const { nowMs, timeZone } = useClock(MINUTE_MS);
  return getLocalDate(nowMs, timeZone);
}
