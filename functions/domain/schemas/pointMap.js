import { isPlainObject } from 'es-toolkit';
import { z } from 'zod';
import { getPointDefinition } from '../points.js';
import { getComparisonKey } from '../text.js';
import { createNumberSchema, createTextSchema, describeRule, makeNullable } from './fields.js';

const MAX_VALUE_MAP_SIZE = 32;

const MAX_FACTOR = 1_000_000;

/** The shape of an entry. findEntryIssue has the rules that depend on the asset. */
export const pointMapEntrySchema = z.object(
  {
    sourcePoint: createTextSchema({ label: 'Device point name', maxLength: 80 }),
    point: z.string({ error: 'Choose a reading.' }),
    scale: makeNullable(
      createNumberSchema({ label: 'Scale', min: -MAX_FACTOR, max: MAX_FACTOR }).refine(
        (scale) => scale !== 0,
        describeRule('must not be 0', 'Scale cannot be 0.'),
      ),
    ),
    offset: makeNullable(
      createNumberSchema({ label: 'Offset', min: -MAX_FACTOR, max: MAX_FACTOR }),
    ),
    valueMap: makeNullable(
      z.custom(
        isPlainObject,
        describeRule('must be an object', 'Each device value must be paired with a state.'),
      ),
    ),
  },
  { error: 'Each mapped point needs a device point name and a reading.' },
);

function hasValueMap({ valueMap }) {
  return Object.keys(valueMap ?? {}).length > 0;
}

function isCanonicalNumberText(text) {
  return Number.isFinite(Number(text)) && String(Number(text)) === text;
}

function findEnumerationIssue({ scale, offset, valueMap }, { label, stateLabels }) {
  if ((scale ?? 1) !== 1 || (offset ?? 0) !== 0) {
    return {
      field: 'scale',
      requirement: 'must be absent, with offset, for an enumerated point',
      userMessage: `${label} takes a list of values, not a scale or an offset.`,
    };
  }
  const pairs = Object.entries(valueMap ?? {});
  if (pairs.length > MAX_VALUE_MAP_SIZE) {
    return {
      field: 'valueMap',
      requirement: `must have at most ${MAX_VALUE_MAP_SIZE} values`,
      userMessage: `${label} can have at most ${MAX_VALUE_MAP_SIZE} device values.`,
    };
  }
  const isState = (state) => Number.isInteger(state) && state >= 0 && state < stateLabels.length;
  if (!pairs.every(([key, state]) => isCanonicalNumberText(key) && isState(state))) {
    return {
      field: 'valueMap',
      requirement: `must map numbers to integers in [0, ${stateLabels.length - 1}]`,
      userMessage: `Each device value must be a number that means one of: ${stateLabels.join(', ')}.`,
    };
  }
  return null;
}

/** Returns {field, requirement, userMessage} for the first rule that entry breaks, or null. */
export function findEntryIssue(entry, { assetType, otherEntries }) {
  const sourceKey = getComparisonKey(entry.sourcePoint);
  if (otherEntries.some(({ sourcePoint }) => getComparisonKey(sourcePoint) === sourceKey)) {
    return {
      field: 'sourcePoint',
      requirement: 'must be unique in pointMap',
      userMessage: `“${entry.sourcePoint}” is already mapped.`,
    };
  }
  const definition = getPointDefinition(assetType, entry.point);
  if (!definition) {
    return {
      field: 'point',
      requirement: `must be a point of type ${assetType}`,
      userMessage: 'Choose a reading that this type of asset has.',
    };
  }
  if (otherEntries.some(({ point }) => point === entry.point)) {
    return {
      field: 'point',
      requirement: 'must be unique in pointMap',
      userMessage: `${definition.label} is already mapped.`,
    };
  }
  if (definition.kind === 'enumeration') return findEnumerationIssue(entry, definition);
  if (hasValueMap(entry)) {
    return {
      field: 'valueMap',
      requirement: 'must be absent unless the point is enumerated',
      userMessage: `${definition.label} takes a scale and an offset, not a list of values.`,
    };
  }
  return null;
}

/** Returns the valueMap of a device that reports the catalog's own state numbers. */
export function getIdentityValueMap({ stateLabels }) {
  return Object.fromEntries(stateLabels.map((_, state) => [state, state]));
}

/** Returns the stored form of a valid entry: with valueMap, or with scale and offset. */
export function normalizeEntry(entry, assetType) {
  const { sourcePoint, point } = entry;
  const definition = getPointDefinition(assetType, point);
  if (definition.kind !== 'enumeration') {
    return { sourcePoint, point, scale: entry.scale ?? 1, offset: entry.offset ?? 0 };
  }
  const valueMap = hasValueMap(entry) ? entry.valueMap : getIdentityValueMap(definition);
  return { sourcePoint, point, valueMap };
}
