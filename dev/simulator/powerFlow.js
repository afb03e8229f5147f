import { sum, sumBy } from 'es-toolkit';
import { getCoolingLoadKw } from './devices/airConditioner.js';
import { getCapacityKwh, getChargeLimitKw, getStoredKwh } from './devices/battery.js';
import { DEVICE_MODELS } from './devices/index.js';

const RECTIFIER_EFFICIENCY = 0.95;

/** The bus voltage of a 48 V plant with empty and with full batteries. */
const BUS_VOLTAGES = {
  discharge: { emptyV: 46, fullV: 51 },
  float: { emptyV: 50.5, fullV: 53.5 },
  boost: { emptyV: 53, fullV: 56.4 },
};

function getChargePct(batteries) {
  if (batteries.length === 0) return 0;
  return (100 * sumBy(batteries, getStoredKwh)) / sumBy(batteries, getCapacityKwh);
}

function getVoltageRatio({ batteries, isSupplied, isBoosting }) {
  const chargeMode = isBoosting ? 'boost' : 'float';
  const { emptyV, fullV } = BUS_VOLTAGES[isSupplied ? chargeMode : 'discharge'];
  if (batteries.length === 0) return isSupplied ? fullV / 48 : 0;
  return (emptyV + ((fullV - emptyV) * getChargePct(batteries)) / 100) / 48;
}

/**
 * Balances the DC bus. The load draws on batteries under test, then solar, then mains and running
 * generators together, then the other batteries. Returns {bus, powerKwByDevice}.
 */
export function getPowerFlow(devices, environment) {
  const powerKwByDevice = new Map();
  const listDevices = (type) => devices.filter((device) => device.type === type);
  const getSupplyLimitKw = (device) =>
    DEVICE_MODELS[device.type].getSupplyLimitKw(device, environment);

  /** Shares demandKw in proportion to the limits. Each device's meter reads its share × scale. */
  function allocatePower(sharingDevices, getLimitKw, demandKw, scale = 1) {
    const limitsKw = sharingDevices.map(getLimitKw);
    const totalLimitKw = sum(limitsKw);
    const allocatedKw = Math.min(demandKw, totalLimitKw);
    sharingDevices.forEach((device, index) => {
      const meteredKw = (scale * allocatedKw * limitsKw[index]) / totalLimitKw;
      powerKwByDevice.set(device, allocatedKw > 0 ? meteredKw : 0);
    });
    return allocatedKw;
  }

  const rectifiers = listDevices('rectifier');
  const gridMeters = listDevices('grid_meter');
  const acSources = [...gridMeters, ...listDevices('generator')];
  const batteries = listDevices('battery');
  const testedBatteries = batteries.filter((device) => device.isTesting);
  const otherBatteries = batteries.filter((device) => !device.isTesting);
  const isBoosting = rectifiers.some((device) => device.isBoosting);
  const getChargeDemandKw = (device) => getChargeLimitKw(device, isBoosting);

  const coolingKw = sumBy(listDevices('air_con'), (device) =>
    getCoolingLoadKw(device, environment),
  );
  const loadKw = environment.radioLoadKw + coolingKw;
  const testKw = allocatePower(testedBatteries, getSupplyLimitKw, loadKw, -1);
  const demandKw = loadKw - testKw + sumBy(otherBatteries, getChargeDemandKw);
  const solarKw = allocatePower(listDevices('solar'), getSupplyLimitKw, demandKw);
  const acKw = allocatePower(
    acSources,
    getSupplyLimitKw,
    demandKw - solarKw,
    1 / RECTIFIER_EFFICIENCY,
  );
  const surplusKw = testKw + solarKw + acKw - loadKw;
  const chargeKw =
    surplusKw >= 0
      ? allocatePower(otherBatteries, getChargeDemandKw, surplusKw)
      : -allocatePower(otherBatteries, getSupplyLimitKw, -surplusKw, -1);
  allocatePower(rectifiers, () => loadKw, testKw + solarKw + acKw - chargeKw);

  const isSupplied = testKw === 0 && (acKw > 0 || solarKw >= loadKw);
  const bus = {
    hasMainsFeed: gridMeters.length > 0,
    isMainsUp: sumBy(gridMeters, getSupplyLimitKw) > 0,
    chargePct: getChargePct(batteries),
    voltageRatio: getVoltageRatio({ batteries, isSupplied, isBoosting }),
  };
  return { bus, powerKwByDevice };
}
