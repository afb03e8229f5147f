import { ASSET_TYPES, DEFAULT_NOMINAL_VOLTAGE_V } from '@mastwatch/functions/domain/assetTypes';
import { listActionNames } from '@mastwatch/functions/domain/commands/actions';
import { getPointDefinition } from '@mastwatch/functions/domain/points';
import { maxBy, pick } from 'es-toolkit';
import { listRejectedPoints } from './gatewayStatus';

const TYPE_SETTING_FIELDS = [
  'type',
  'ratedValue',
  'ratedUnit',
  'tankLitres',
  'nominalVoltageV',
  'commands',
  'pointMap',
];

/** Returns the fields of asset whose meaning depends on its type. */
export function getTypeSettings(asset) {
  return pick(asset, TYPE_SETTING_FIELDS);
}

export function createTypeSettings(type) {
  const { ratedUnits, hasNominalVoltage } = ASSET_TYPES[type];
  return {
    type,
    ratedValue: null,
    ratedUnit: ratedUnits[0] ?? '',
    tankLitres: null,
    nominalVoltageV: hasNominalVoltage ? DEFAULT_NOMINAL_VOLTAGE_V : null,
    commands: listActionNames(type),
    pointMap: [],
  };
}

/** Returns the fields that two units of one model share. */
export function getCopiedSettings(asset) {
  return { ...getTypeSettings(asset), make: asset.make, model: asset.model };
}

/** Returns the type that has most of the points sent with serial; the first type without any. */
function guessAssetType(rejectedPoints, serial) {
  const sentPoints = listRejectedPoints(rejectedPoints, serial);
  return maxBy(
    Object.keys(ASSET_TYPES),
    (type) => sentPoints.filter(({ point }) => getPointDefinition(type, point)).length,
  );
}

/** Returns the values that the form of a new asset starts with. */
export function createAssetDraft({ serial = '', rejectedPoints = [] }) {
  const type = guessAssetType(rejectedPoints, serial);
  return {
    ...createTypeSettings(type),
    name: ASSET_TYPES[type].label,
    serial,
    make: '',
    model: '',
    installDate: null,
  };
}

/** A name that is only the type's label follows the type; one that the user chose stays. */
export function getNameForType({ name, type }, newType) {
  return name === ASSET_TYPES[type].label ? ASSET_TYPES[newType].label : name;
}
