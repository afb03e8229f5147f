import { z } from 'zod';
import {
  ASSET_TYPE_LABELS,
  ASSET_TYPES,
  DEFAULT_NOMINAL_VOLTAGE_V,
  NOMINAL_VOLTAGES_V,
} from '../assetTypes.js';
import { listActionNames } from '../commands/actions.js';
import {
  addRuleIssue,
  createDateSchema,
  createNumberSchema,
  createTextSchema,
  describeRule,
  documentIdSchema,
  expectedVersionSchema,
  makeNullable,
} from './fields.js';
import { findEntryIssue, normalizeEntry, pointMapEntrySchema } from './pointMap.js';

/**
 * A site's gateway, readings and daily trend documents each hold all of its assets. 40 assets have
 * at most 360 points, which keeps those documents under 1 MiB and fits one telemetry message.
 */
export const MAX_ASSETS_PER_SITE = 40;

const MAX_LIST_LENGTH = 20;
const TYPE_NAMES = Object.keys(ASSET_TYPES);

const assetTypeSchema = z.custom(
  (type) => TYPE_NAMES.includes(type),
  describeRule(
    `must be one of ${TYPE_NAMES.join(', ')}`,
    `Type must be one of: ${ASSET_TYPE_LABELS.join(', ')}.`,
  ),
);

export const assetSerialSchema = createTextSchema({ label: 'Serial', maxLength: 64 });

const assetShape = {
  type: assetTypeSchema,
  serial: assetSerialSchema,
  name: createTextSchema({ label: 'Name', maxLength: 80 }),
  make: createTextSchema({ label: 'Make', maxLength: 80, isOptional: true }),
  model: createTextSchema({ label: 'Model', maxLength: 80, isOptional: true }),
  installDate: makeNullable(createDateSchema({ label: 'Install date' })),
  ratedValue: makeNullable(createNumberSchema({ label: 'Rated capacity', min: 0, max: 100_000 })),
  ratedUnit: createTextSchema({ label: 'Unit', maxLength: 20, isOptional: true }),
  tankLitres: makeNullable(createNumberSchema({ label: 'Tank size', min: 0, max: 100_000 })),
  nominalVoltageV: makeNullable(
    z.custom(
      (voltageV) => NOMINAL_VOLTAGES_V.includes(voltageV),
      describeRule(
        `must be ${NOMINAL_VOLTAGES_V.join(' or ')}`,
        `Nominal voltage must be ${NOMINAL_VOLTAGES_V.join(' or ')} V.`,
      ),
    ),
  ),
  commands: makeNullable(
    z.array(z.string(), { error: 'Commands must be a list of commands.' }).max(MAX_LIST_LENGTH),
  ),
  pointMap: makeNullable(
    z
      .array(pointMapEntrySchema, { error: 'Point map must be a list of mapped points.' })
      .max(MAX_LIST_LENGTH, { abort: true }),
  ),
};

/** The fields of an asset that an Administrator edits. */
export const ASSET_FIELDS = Object.keys(assetShape);

function checkRatedUnit({ type, ratedValue, ratedUnit }, context) {
  const { ratedUnits } = ASSET_TYPES[type];
  const isUnrated = ratedUnits.length === 0 || (!ratedValue && ratedUnit === '');
  if (isUnrated || ratedUnits.includes(ratedUnit)) return;
  addRuleIssue(context, {
    field: 'ratedUnit',
    requirement: `must be ${ratedUnits.join(' or ')} for type ${type}`,
    userMessage: `Unit must be ${ratedUnits.join(' or ')}.`,
  });
}

function checkCommands({ type, commands }, context) {
  const actionNames = listActionNames(type);
  if ((commands ?? []).every((action) => actionNames.includes(action))) return;
  addRuleIssue(context, {
    field: 'commands',
    requirement: `must be a subset of [${actionNames.join(', ')}] for type ${type}`,
    userMessage: 'This type of asset does not take one of these commands.',
  });
}

function checkPointMap({ type, pointMap }, context) {
  pointMap?.forEach((entry, index) => {
    const otherEntries = pointMap.slice(0, index);
    const issue = findEntryIssue(entry, { assetType: type, otherEntries });
    if (issue) addRuleIssue(context, issue, ['pointMap', index]);
  });
}

/** Fills in defaults, and empties the fields that the asset's type does not have. */
function normalizeAsset(asset) {
  const { ratedUnits, hasTank, hasNominalVoltage } = ASSET_TYPES[asset.type];
  const hasRating = ratedUnits.length > 0;
  return {
    ...asset,
    ratedValue: hasRating && asset.ratedValue > 0 ? asset.ratedValue : null,
    ratedUnit: hasRating ? asset.ratedUnit || ratedUnits[0] : '',
    tankLitres: hasTank && asset.tankLitres > 0 ? asset.tankLitres : null,
    nominalVoltageV: hasNominalVoltage
      ? (asset.nominalVoltageV ?? DEFAULT_NOMINAL_VOLTAGE_V)
      : null,
    commands: listActionNames(asset.type).filter((action) => asset.commands?.includes(action)),
    pointMap: (asset.pointMap ?? []).map((entry) => normalizeEntry(entry, asset.type)),
  };
}

function createAssetSchema(additionalShape) {
  return z
    .object({ ...assetShape, ...additionalShape })
    .superRefine(checkRatedUnit)
    .superRefine(checkCommands)
    .superRefine(checkPointMap)
    .transform(normalizeAsset);
}

export const assetSchema = createAssetSchema({});

export const saveAssetSchema = createAssetSchema({
  assetId: makeNullable(documentIdSchema),
  siteId: documentIdSchema,
  expectedVersion: expectedVersionSchema,
});

export const deleteAssetSchema = z.object({ assetId: documentIdSchema });
