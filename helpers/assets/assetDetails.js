import { ASSET_TYPES } from '@mastwatch/functions/domain/assetTypes';
import { formatQuantity, MISSING_VALUE } from '../formatNumbers';
import { formatDate } from '../formatTimes';

function formatSetting(value, unit) {
  return value && formatQuantity({ value: String(value), unit });
}

/** Lists {label, value} for each nameplate field that asset's type has. */
export function listAssetDetails(asset) {
  const { label: typeLabel, ratedUnits, hasTank, hasNominalVoltage } = ASSET_TYPES[asset.type];
  const ratingLabel = asset.type === 'battery' ? 'Rated capacity' : 'Rated power';
  return [
    ['Type', typeLabel],
    ['Make', asset.make],
    ['Model', asset.model],
    ['Serial', asset.serial],
    ratedUnits.length > 0 && [ratingLabel, formatSetting(asset.ratedValue, asset.ratedUnit)],
    hasTank && ['Tank size', formatSetting(asset.tankLitres, 'L')],
    hasNominalVoltage && ['Nominal voltage', formatSetting(asset.nominalVoltageV, 'V')],
    ['Installed', asset.installDate && formatDate(asset.installDate)],
  ]
    .filter(Boolean)
    .map(([label, value]) => ({ label, value: value || MISSING_VALUE }));
}
