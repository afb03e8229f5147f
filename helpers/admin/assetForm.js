import { ASSET_TYPES, DEFAULT_NOMINAL_VOLTAGE_V } from '@mastwatch/functions/domain/assetTypes';
import { listActionNames } from '@mastwatch/functions/domain/commands/actions';
import { ASSET_FIELDS } from '@mastwatch/functions/domain/schemas/asset';
import { pick } from 'es-toolkit';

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

/** Returns the form's values for asset, or for a new asset with serial when asset is null. */
export function getAssetFormValues(asset, serial = '') {
  if (asset) return pick(asset, ASSET_FIELDS);
  return {
    ...createTypeSettings('generator'),
    name: ASSET_TYPES.generator.label,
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
