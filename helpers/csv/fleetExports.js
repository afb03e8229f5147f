/** The site and asset files. Their headers are names that an import recognises. */
import { ASSET_TYPES } from '@mastwatch/functions/domain/assetTypes';
import { ACTIONS } from '@mastwatch/functions/domain/commands/actions';
import { pick, sortBy } from 'es-toolkit';
import { indexGroupNames } from '../groups';
import { NO_COMMANDS_TEXT } from './assetCells';
import { formatCsv } from './formatCsv';

const POINT_MAP_KEYS = ['sourcePoint', 'point', 'scale', 'offset', 'valueMap'];

export const SITE_COLUMNS = [
  { header: 'Code', getValue: (site) => site.code },
  { header: 'Name', getValue: (site) => site.name },
  { header: 'Group', getValue: (site) => site.groupName },
  { header: 'Latitude', getValue: (site) => site.lat },
  { header: 'Longitude', getValue: (site) => site.lng },
  { header: 'Address note', getValue: (site) => site.addressNote },
  { header: 'Gateway ID', getValue: (site) => site.gatewayId },
];

function formatCommands({ commands }) {
  return commands.map((action) => ACTIONS[action].shortLabel).join(', ') || NO_COMMANDS_TEXT;
}

/** Firestore returns the keys of a map in no fixed order. */
function formatPointMap({ pointMap }) {
  const entries = pointMap.map((entry) => pick(entry, POINT_MAP_KEYS));
  return entries.length > 0 ? JSON.stringify(entries) : null;
}

export const ASSET_COLUMNS = [
  { header: 'Site code', getValue: (asset) => asset.siteCode },
  { header: 'Serial', getValue: (asset) => asset.serial },
  { header: 'Type', getValue: (asset) => ASSET_TYPES[asset.type].label },
  { header: 'Name', getValue: (asset) => asset.name },
  { header: 'Make', getValue: (asset) => asset.make },
  { header: 'Model', getValue: (asset) => asset.model },
  { header: 'Install date', getValue: (asset) => asset.installDate },
  { header: 'Rated capacity', getValue: (asset) => asset.ratedValue },
  { header: 'Unit', getValue: (asset) => asset.ratedUnit },
  { header: 'Tank size (L)', getValue: (asset) => asset.tankLitres },
  { header: 'Nominal voltage (V)', getValue: (asset) => asset.nominalVoltageV },
  { header: 'Commands', getValue: formatCommands },
  { header: 'Point map', getValue: formatPointMap, isJson: true },
];

export function formatSitesCsv({ sites, groups }) {
  const groupNames = indexGroupNames(groups);
  const records = sites.map((site) => ({ ...site, groupName: groupNames.get(site.groupId) }));
  return formatCsv(SITE_COLUMNS, sortBy(records, ['code']));
}

/** Leaves out the assets of a site that is being deleted. */
export function formatAssetsCsv({ assets, sites }) {
  const siteCodes = new Map(sites.map((site) => [site.id, site.code]));
  const records = assets
    .filter((asset) => siteCodes.has(asset.siteId))
    .map((asset) => ({ ...asset, siteCode: siteCodes.get(asset.siteId) }));
  return formatCsv(ASSET_COLUMNS, sortBy(records, ['siteCode', 'serial']));
}
