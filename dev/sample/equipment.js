import { listActionNames } from '@mastwatch/functions/domain/commands/actions';
import { DAY_MS, getLocalDate } from '@mastwatch/functions/domain/time';
import { getNoise } from '../simulator/noise.js';

const PRODUCTS = {
  generator: { name: 'Generator', make: 'FG Wilson', model: 'P22', serialPrefix: 'DG' },
  battery: { name: 'Battery bank', make: 'Narada', model: '48NPFC', serialPrefix: 'BT' },
  rectifier: { name: 'Rectifier', make: 'Eltek', model: 'Flatpack2', serialPrefix: 'RC' },
  grid_meter: { name: 'Grid meter', make: 'Eastron', model: 'SDM630', serialPrefix: 'GM' },
  solar: { name: 'Solar array', make: 'Jinko', model: 'Tiger Neo', serialPrefix: 'PV' },
  air_con: { name: 'Air conditioner', make: 'Dantherm', model: 'DC 3500', serialPrefix: 'AC' },
  door: { name: 'Shelter door', make: 'Abloy', model: 'EL560', serialPrefix: 'DR' },
};

function defineAsset(type, ratedValue, fields) {
  return { type, ratedValue, ratedUnit: type === 'battery' ? 'kWh' : 'kW', ...fields };
}

const RECTIFIER = defineAsset('rectifier', 12);
const GRID_METER = defineAsset('grid_meter', 20);
const AIR_CONDITIONER = defineAsset('air_con', 2);
const DOOR = defineAsset('door', null, { ratedUnit: '' });
const GENERATOR = defineAsset('generator', 16, { tankLitres: 200 });
const MAINS_ASSETS = [
  GENERATOR,
  defineAsset('battery', 30),
  RECTIFIER,
  GRID_METER,
  AIR_CONDITIONER,
  DOOR,
];

/** Each kind of site, with its typical radio load. */
export const PLANT_TYPES = {
  mains: { loadKw: 2.8, assets: MAINS_ASSETS },
  hybrid: { loadKw: 2.6, assets: [...MAINS_ASSETS, defineAsset('solar', 6)] },
  cabinet: {
    loadKw: 1.6,
    assets: [defineAsset('battery', 400, { ratedUnit: 'Ah' }), RECTIFIER, GRID_METER],
  },
  offGrid: {
    loadKw: 2.2,
    assets: [GENERATOR, defineAsset('battery', 40), RECTIFIER, defineAsset('solar', 7), DOOR],
  },
  diesel: {
    loadKw: 3,
    assets: [
      defineAsset('generator', 22, { ratedUnit: 'kVA', tankLitres: 500 }),
      defineAsset('battery', 40),
      RECTIFIER,
      DOOR,
    ],
  },
  solar: { loadKw: 0.7, assets: [defineAsset('battery', 40), RECTIFIER, defineAsset('solar', 8)] },
  hub: {
    loadKw: 9,
    assets: [
      defineAsset('generator', 40, { name: 'Generator 1', model: 'P55', tankLitres: 1000 }),
      defineAsset('generator', 40, { name: 'Generator 2', model: 'P55', tankLitres: 1000 }),
      defineAsset('battery', 40, { name: 'Battery bank A' }),
      defineAsset('battery', 40, { name: 'Battery bank B' }),
      defineAsset('battery', 30, { name: 'Battery bank C' }),
      defineAsset('rectifier', 48),
      defineAsset('grid_meter', 60),
      defineAsset('solar', 12),
      defineAsset('air_con', 5),
      DOOR,
    ],
  },
  none: { loadKw: 0, assets: [] },
};

/** Lists the importAssets rows of a sample site, installed up to 6 years before nowMs. */
export function listSampleAssets({ code, plantType, seed }, nowMs) {
  return PLANT_TYPES[plantType].assets.map((asset, index) => {
    const { serialPrefix, ...product } = PRODUCTS[asset.type];
    const ageDays = 200 + Math.floor(2000 * getNoise(seed, index));
    return {
      ...product,
      ...asset,
      siteCode: code,
      serial: `${serialPrefix}-${1100 + seed * 13 + index}`,
      installDate: getLocalDate(nowMs - ageDays * DAY_MS, 'UTC'),
      commands: listActionNames(asset.type),
    };
  });
}
