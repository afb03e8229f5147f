/** A pure model of one site's power plant. No function changes its arguments. */
import {
  DEFAULT_NOMINAL_VOLTAGE_V,
  getRatedCapacity,
} from '@mastwatch/functions/domain/assetTypes';
import { HOUR_MS, MINUTE_MS } from '@mastwatch/functions/domain/time';
import { mapValues, round } from 'es-toolkit';
import { DEVICE_MODELS } from './devices/index.js';
import { getEnvironment } from './environment.js';
import { getPowerFlow } from './powerFlow.js';

const MAX_STEP_MS = 30 * MINUTE_MS;
const DEFAULT_RATING = 15;
const DEFAULT_TANK_LITRES = 200;
const VENTILATED_CABINET_RISE_C = 6;
const REPORTED_DECIMAL_COUNT = 3;

function getNameplate(asset) {
  return {
    type: asset.type,
    serial: asset.serial,
    rating: getRatedCapacity(asset) ?? DEFAULT_RATING,
    tankLitres: asset.tankLitres ?? DEFAULT_TANK_LITRES,
    nominalVoltageV: asset.nominalVoltageV ?? DEFAULT_NOMINAL_VOLTAGE_V,
  };
}

/** Returns the simulated device of asset. state overrides the model's initial state. */
export function createDevice(asset, state = {}) {
  return { ...DEVICE_MODELS[asset.type].initialState, ...state, ...getNameplate(asset) };
}

/**
 * An incident is {type, startMs, endMs}, with type mains_failure, generator_fault, air_con_fault,
 * door_open, fuel_theft or no_fuel_delivery.
 */
export function createPlant({
  devices,
  timeMs,
  seed = 1,
  lng = 0,
  baseLoadKw = 2.5,
  incidents = [],
}) {
  return { devices, timeMs, seed, lng, baseLoadKw, incidents };
}

/** Returns plant with one device for each of assets. A device that it already has keeps its state. */
export function installAssets(plant, assets) {
  const findDevice = ({ type, serial }) =>
    plant.devices.find((device) => device.type === type && device.serial === serial);
  return { ...plant, devices: assets.map((asset) => createDevice(asset, findDevice(asset))) };
}

function mapDevices(plant, mapDevice) {
  const environment = getEnvironment(plant);
  const { bus, powerKwByDevice } = getPowerFlow(plant.devices, environment);
  const shelterC =
    plant.devices.find((device) => device.type === 'air_con')?.temperatureC ??
    environment.ambientC + VENTILATED_CABINET_RISE_C;
  return plant.devices.map((device) => {
    const context = { environment, bus, shelterC, powerKw: powerKwByDevice.get(device) };
    return mapDevice(device, DEVICE_MODELS[device.type], context);
  });
}

function advanceStep(plant, stepMs) {
  const devices = mapDevices(plant, (device, model, context) => ({
    ...device,
    ...model.advanceState(device, context, stepMs / HOUR_MS),
  }));
  return { ...plant, devices, timeMs: plant.timeMs + stepMs };
}

/** Returns plant as it is at timeMs. */
export function advancePlant(plant, timeMs) {
  let currentPlant = plant;
  while (currentPlant.timeMs < timeMs) {
    currentPlant = advanceStep(currentPlant, Math.min(timeMs - currentPlant.timeMs, MAX_STEP_MS));
  }
  return currentPlant;
}

/** Returns {assetSerial: {point: value}} in the catalog's units, for the devices with a serial. */
export function getPlantValues(plant) {
  const entries = mapDevices(plant, (device, model, context) => [
    device.serial,
    mapValues(model.getValues(device, context), (value) => round(value, REPORTED_DECIMAL_COUNT)),
  ]);
  return Object.fromEntries(entries.filter(([serial]) => serial !== null));
}

/** Returns {plant, resultState}, or {plant, error} when the equipment refuses the command. */
export function operatePlant(plant, { assetSerial, action, parameters }) {
  const target = plant.devices.find((device) => device.serial === assetSerial);
  const runAction = target && DEVICE_MODELS[target.type].actions[action];
  if (!runAction)
    return { plant, error: `No device with serial ${assetSerial} takes this command.` };
  const { changes, ...result } = runAction(target, parameters);
  const devices = plant.devices.map((device) =>
    device === target ? { ...device, ...changes } : device,
  );
  return { plant: { ...plant, devices }, ...result };
}
