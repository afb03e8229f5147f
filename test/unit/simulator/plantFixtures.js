import { createDevice, createPlant } from '../../../dev/simulator/plant.js';

export const MIDNIGHT_MS = Date.parse('2025-05-02T00:00:00Z');

const RATED_VALUES = {
  rectifier: 12,
  battery: 30,
  generator: 16,
  grid_meter: 20,
  solar: 6,
  air_con: 2,
};

/** Returns a plant at solar midnight with one device of each type, whose serial is its type. */
export function buildPlant(types, { incidentTypes = [], states = {} } = {}) {
  return createPlant({
    timeMs: MIDNIGHT_MS,
    devices: types.map((type) =>
      createDevice(
        { type, serial: type, ratedValue: RATED_VALUES[type], tankLitres: 200 },
        states[type],
      ),
    ),
    incidents: incidentTypes.map((type) => ({ type, startMs: MIDNIGHT_MS, endMs: Infinity })),
  });
}
