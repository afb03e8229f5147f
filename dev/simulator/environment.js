/** The inputs that a plant does not control: sun, air, mains, radio traffic and incidents. */
import { DAY_MS, HOUR_MS, SECOND_MS } from '@mastwatch/functions/domain/time';
import { getSmoothNoise } from './noise.js';

const DEGREES_PER_HOUR = 15;
const FLUCTUATION_PERIOD_MS = 13 * SECOND_MS;

/** Every site shares the weather and the traffic trend, so fleet totals vary from day to day. */
const WEATHER_SEED = 1001;
const TRAFFIC_SEED = 1002;

/** Returns a 24-hour wave in [-1, 1] that peaks at peakHour, in solar time at lng. */
function getDailyWave({ timeMs, lng }, peakHour) {
  const solarHour = timeMs / HOUR_MS + lng / DEGREES_PER_HOUR;
  return Math.cos(((solarHour - peakHour) / 24) * 2 * Math.PI);
}

export function getEnvironment(plant) {
  const { seed, timeMs, baseLoadKw, incidents } = plant;
  const incidentTypes = incidents
    .filter(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs)
    .map(({ type }) => type);
  const fluctuation = 2 * getSmoothNoise(seed, timeMs, FLUCTUATION_PERIOD_MS) - 1;
  const clearSkyFraction = 0.4 + 0.5 * getSmoothNoise(WEATHER_SEED, timeMs, DAY_MS);
  const trafficTrend = 0.9 + 0.2 * getSmoothNoise(TRAFFIC_SEED, timeMs, DAY_MS);

  return {
    incidentTypes,
    fluctuation,
    sunFraction: Math.max(getDailyWave(plant, 12), 0) * (clearSkyFraction + 0.05 * fluctuation),
    ambientC: 21 + 7 * getDailyWave(plant, 15),
    radioLoadKw: baseLoadKw * (trafficTrend + 0.18 * getDailyWave(plant, 18) + 0.07 * fluctuation),
  };
}
