import { ASSET_TYPES } from '@mastwatch/functions/domain/assetTypes';
import { formatDate } from '../formatTimes';
import { findGroupName } from '../groups';
import { joinDetails } from '../text';
import { ASSET_COLUMNS, SITE_COLUMNS } from './fleetExports';

function formatValue(value) {
  return String(value ?? '') || 'none';
}

function listChanges(columns, oldRecord, newRecord) {
  return columns.flatMap(({ header, getValue, isJson }) => {
    const [oldText, newText] = [oldRecord, newRecord].map(getValue).map(formatValue);
    if (oldText === newText) return [];
    return isJson ? `${header} is replaced` : `${header}: ${oldText} → ${newText}`;
  });
}

function describeSite({ outcome, existing, values, newGroupName }, groups) {
  const getGroupName = ({ groupId }) => findGroupName(groups, groupId);
  const site = { ...values, groupName: newGroupName ?? getGroupName(values) };
  const details =
    outcome === 'updated'
      ? listChanges(SITE_COLUMNS, { ...existing, groupName: getGroupName(existing) }, site)
      : [joinDetails(site.groupName, site.lat !== null && `${site.lat}, ${site.lng}`)];
  return { title: joinDetails(site.code, site.name !== site.code && site.name), details };
}

function summarizeAsset({ type, serial, ratedValue, ratedUnit, tankLitres, installDate }) {
  return joinDetails(
    `${ASSET_TYPES[type].label} ${serial}`,
    ratedValue && `${ratedValue}\u00A0${ratedUnit}`,
    tankLitres && `${tankLitres}\u00A0L\u00A0tank`,
    installDate && formatDate(installDate),
  );
}

function describeAsset({ outcome, existing, values, input }) {
  const details =
    outcome === 'updated' ? listChanges(ASSET_COLUMNS, existing, values) : [summarizeAsset(values)];
  return { title: joinDetails(input.siteCode, values.name), details };
}

/** Returns the {title, details} of an entry that is not refused. An update lists its changes. */
export function describeEntry(entry, { kind, groups }) {
  return kind === 'sites' ? describeSite(entry, groups) : describeAsset(entry);
}
