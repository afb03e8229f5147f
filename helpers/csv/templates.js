import { listActionNames } from '@mastwatch/functions/domain/commands/actions';
import { formatAssetsCsv, formatSitesCsv } from './fleetExports';

const GROUPS = [{ id: 'north', name: 'North' }];

const SITES = [
  {
    id: 'hilltop',
    code: 'EXAMPLE-1',
    name: 'Example hilltop',
    groupId: 'north',
    lat: -0.2031,
    lng: 36.0712,
    addressNote: 'Gate key at the farm office',
    gatewayId: 'GW-EXAMPLE-1',
  },
  { id: 'rooftop', code: 'EXAMPLE-2', name: 'Example rooftop' },
];

const ASSETS = [
  {
    type: 'generator',
    serial: 'DG-1',
    name: 'Generator 1',
    make: 'Example make',
    model: 'D22',
    installDate: '2022-03-14',
    ratedValue: 17.5,
    ratedUnit: 'kVA',
    tankLitres: 1000,
  },
  {
    type: 'battery',
    serial: 'BT-1',
    name: 'Battery bank A',
    installDate: '2021-11-25',
    ratedValue: 600,
    ratedUnit: 'Ah',
    nominalVoltageV: 48,
  },
  {
    type: 'rectifier',
    serial: 'RC-1',
    name: 'Rectifier',
    ratedValue: 12,
    ratedUnit: 'kW',
    nominalVoltageV: 48,
  },
  { type: 'grid_meter', serial: 'GM-1', name: 'Grid meter', ratedValue: 20, ratedUnit: 'kW' },
  { type: 'solar', serial: 'PV-1', name: 'Solar array', ratedValue: 6, ratedUnit: 'kW' },
  { type: 'air_con', serial: 'AC-1', name: 'Shelter cooling', ratedValue: 2, ratedUnit: 'kW' },
  { type: 'door', serial: 'DR-1', name: 'Shelter door' },
];

export function formatSitesTemplate() {
  return formatSitesCsv({ sites: SITES, groups: GROUPS });
}

/** Has one example of each asset type, with every command of that type. */
export function formatAssetsTemplate() {
  const assets = ASSETS.map((asset) => ({
    ...asset,
    siteId: SITES[0].id,
    commands: listActionNames(asset.type),
    pointMap: [],
  }));
  return formatAssetsCsv({ assets, sites: SITES });
}
