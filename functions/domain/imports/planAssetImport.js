import { groupBy } from 'es-toolkit';
import { z } from 'zod';
import { ASSET_TYPES } from '../assetTypes.js';
import { getSaveOutcome } from '../changes.js';
import { assetSchema, assetSerialSchema, MAX_ASSETS_PER_SITE } from '../schemas/asset.js';
import { siteCodeSchema } from '../schemas/site.js';
import { quoteValue, validateInput } from '../schemas/validate.js';
import { findAssetBySerial } from '../siteAssets.js';
import { getComparisonKey } from '../text.js';
import { getProvidedFields, indexByText, refuseRepeatedRow, refuseRow } from './plans.js';

const rowKeySchema = z.object({ siteCode: siteCodeSchema, serial: assetSerialSchema });

function refuseUnknownSite(siteCode) {
  return refuseRow('unknown_site', {
    field: 'siteCode',
    message: `siteCode must be a site's code, got ${quoteValue(siteCode)}`,
    userMessage: `No site has the code ${siteCode}. Import the sites first.`,
  });
}

/** A type change discards the asset's readings, which one mismatched column must not do to a fleet. */
function refuseTypeChange(asset, type) {
  return refuseRow('type_change', {
    field: 'type',
    message: `type must stay ${asset.type}, got ${quoteValue(type)}`,
    userMessage: `${asset.serial} has the type ${ASSET_TYPES[asset.type].label}. To change that, edit the asset.`,
  });
}

function refuseFullSite(site) {
  return refuseRow('asset_limit', {
    field: 'siteCode',
    message: `site ${site.code} already has the maximum of ${MAX_ASSETS_PER_SITE} assets`,
    userMessage: `A site can have at most ${MAX_ASSETS_PER_SITE} assets.`,
  });
}

function planRow(row, { site, serial, existing }) {
  const fields = getProvidedFields(row, ['type', 'name', 'nominalVoltageV']);
  if (existing && 'type' in fields && fields.type !== existing.type) {
    return refuseTypeChange(existing, fields.type);
  }
  const { data, error } = validateInput(assetSchema, {
    ...(existing ?? { name: serial }),
    ...fields,
    serial: existing?.serial ?? serial,
  });
  if (error) return refuseRow('invalid_value', error);

  const values = { ...data, siteId: site.id };
  return { outcome: getSaveOutcome(existing, values), existing, values };
}

/**
 * Returns a function that plans one row, to be called for each row in order. sites must hold at
 * least the sites that the rows name, and assets all of their assets.
 */
export function createAssetRowPlanner({ sites, assets }) {
  const sitesByCode = indexByText(sites, 'code');
  const assetsBySiteId = groupBy(assets, ({ siteId }) => siteId);
  const assetCounts = new Map();
  const firstRowIndexes = new Map();

  return (row, rowIndex) => {
    const { data: rowKey, error } = validateInput(rowKeySchema, row);
    if (error) return refuseRow('invalid_value', error);
    const { siteCode, serial } = rowKey;
    const site = sitesByCode.get(getComparisonKey(siteCode));
    if (!site) return refuseUnknownSite(siteCode);

    const assetKey = `${site.id}/${getComparisonKey(serial)}`;
    if (firstRowIndexes.has(assetKey)) {
      return refuseRepeatedRow({
        field: 'serial',
        value: serial,
        firstRowIndex: firstRowIndexes.get(assetKey),
        userMessage: `Serial ${serial} at site ${site.code} is already on an earlier row.`,
      });
    }
    firstRowIndexes.set(assetKey, rowIndex);

    const siteAssets = assetsBySiteId[site.id] ?? [];
    const plan = planRow(row, { site, serial, existing: findAssetBySerial(siteAssets, serial) });
    if (plan.outcome !== 'created') return plan;

    const assetCount = assetCounts.get(site.id) ?? siteAssets.length;
    if (assetCount >= MAX_ASSETS_PER_SITE) return refuseFullSite(site);
    assetCounts.set(site.id, assetCount + 1);
    return plan;
  };
}

export function planAssetImport(rows, records) {
  return rows.map(createAssetRowPlanner(records));
}
