import { airConditioner } from './airConditioner.js';
import { battery } from './battery.js';
import { door } from './door.js';
import { generator } from './generator.js';
import { gridMeter } from './gridMeter.js';
import { rectifier } from './rectifier.js';
import { solar } from './solar.js';

/**
 * The model of each asset type. context is {environment, bus, shelterC, powerKw}.
 *
 * - advanceState(device, context, stepHours) returns the fields that change during the step.
 * - getValues(device, context) returns the points of the catalog.
 * - actions[action](device, parameters) returns {changes, resultState} or {error}.
 * - getSupplyLimitKw(device, environment), on a source, is the most that it can supply now.
 */
export const DEVICE_MODELS = {
  air_con: airConditioner,
  battery,
  door,
  generator,
  grid_meter: gridMeter,
  rectifier,
  solar,
};
