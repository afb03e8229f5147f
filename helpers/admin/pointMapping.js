/** The form for one pointMap entry. Its deviceValues holds a comma-separated text for each state. */
import { getPointDefinition } from '@mastwatch/functions/domain/points';
import { addRuleIssue } from '@mastwatch/functions/domain/schemas/fields';
import {
  findEntryIssue,
  getIdentityValueMap,
  normalizeEntry,
  pointMapEntrySchema,
} from '@mastwatch/functions/domain/schemas/pointMap';
import {
  formatExactNumber,
  getComparisonKey,
  parseNumberText,
} from '@mastwatch/functions/domain/text';
import { round, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { formatLinearConversion, formatQuantity } from '../formatNumbers';
import { listRejectedPoints } from './gatewayStatus';

const EXAMPLE_DEVICE_VALUE = 100;

/** Returns the deviceValues of a valueMap; none for a point that is not enumerated. */
export function formatDeviceValues(definition, valueMap) {
  if (definition?.kind !== 'enumeration') return [];
  const pairs = Object.entries(valueMap ?? getIdentityValueMap(definition));
  return definition.stateLabels.map((_, state) =>
    pairs
      .flatMap(([deviceValue, mappedState]) => (mappedState === state ? deviceValue : []))
      .join(', '),
  );
}

/** entry may be partial, for a new mapping. */
export function getMappingFormValues(entry, assetType) {
  const { sourcePoint = '', point = null, scale = 1, offset = 0, valueMap } = entry;
  const deviceValues = formatDeviceValues(getPointDefinition(assetType, point), valueMap);
  return { sourcePoint, point, scale, offset, deviceValues };
}

/** Returns {valueMap}, or {issue} for the first text that is invalid. */
function parseDeviceValues(deviceValues, { stateLabels }) {
  const valueMap = {};
  for (const [state, listText] of deviceValues.slice(0, stateLabels.length).entries()) {
    const field = `deviceValues.${state}`;
    for (const text of listText.match(/[^\s,;]+/g) ?? []) {
      const value = parseNumberText(text);
      if (!Number.isFinite(value)) {
        return { issue: { field, userMessage: `“${text}” isn’t a number.` } };
      }
      if (value in valueMap && valueMap[value] !== state) {
        const userMessage = `${text} already means ${stateLabels[valueMap[value]]}.`;
        return { issue: { field, userMessage } };
      }
      valueMap[value] = state;
    }
  }
  if (Object.keys(valueMap).length > 0) return { valueMap };
  return {
    issue: { field: 'deviceValues.0', userMessage: 'Enter a value for at least one state.' },
  };
}

/** Returns {entry} in its stored form, or {issue}. */
function buildEntry({ deviceValues, ...fields }, { assetType, otherEntries }) {
  const definition = getPointDefinition(assetType, fields.point);
  const parsed =
    definition?.kind === 'enumeration' ? parseDeviceValues(deviceValues, definition) : {};
  if (parsed.issue) return parsed;

  const entry = { ...fields, valueMap: parsed.valueMap };
  const issue = findEntryIssue(entry, { assetType, otherEntries });
  if (!issue) return { entry: normalizeEntry(entry, assetType) };
  return { issue: issue.field === 'valueMap' ? { ...issue, field: 'deviceValues.0' } : issue };
}

/** Returns the schema that turns the form's values into an entry, by the server's rules. */
export function createMappingSchema({ assetType, otherEntries }) {
  const dropHiddenFields = (values) =>
    getPointDefinition(assetType, values.point)?.kind === 'enumeration'
      ? { ...values, scale: null, offset: null }
      : { ...values, deviceValues: [] };
  const valuesSchema = pointMapEntrySchema.extend({
    deviceValues: z.array(z.string().default('')),
  });

  return z.preprocess(dropHiddenFields, valuesSchema).transform((values, context) => {
    const { entry, issue } = buildEntry(values, { assetType, otherEntries });
    if (issue) addRuleIssue(context, issue);
    return entry;
  });
}

/** Describes the conversion of entry, such as "× 0.1 − 40" or "Stopped 0 · Running 3, 8". */
export function describeConversion({ point, scale, offset, valueMap }, assetType) {
  if (valueMap) {
    const definition = getPointDefinition(assetType, point);
    return formatDeviceValues(definition, valueMap)
      .flatMap((text, state) => (text ? `${definition.stateLabels[state]} ${text}` : []))
      .join(' · ');
  }
  return formatLinearConversion({ scale, offset }) || 'No conversion';
}

/** Returns a sentence that shows scale and offset at work, or null while either is not a number. */
export function describeExample({ scale, offset }, { unit }) {
  const value = round(EXAMPLE_DEVICE_VALUE * (scale ?? 1) + (offset ?? 0), 6);
  if (!Number.isFinite(value)) return null;
  const quantity = formatQuantity({ value: formatExactNumber(value), unit });
  return `When the device sends ${EXAMPLE_DEVICE_VALUE}, Mastwatch reads ${quantity}.`;
}

/** Lists the unknown point names that the gateway has sent for serial and that pointMap lacks. */
export function listUnmappedPoints({ rejectedPoints, serial, pointMap }) {
  const mappedKeys = pointMap.map(({ sourcePoint }) => getComparisonKey(sourcePoint));
  const points = listRejectedPoints(rejectedPoints, serial)
    .filter(({ reason }) => reason === 'unknown_point')
    .map(({ point }) => point)
    .filter((point) => !mappedKeys.includes(getComparisonKey(point)));
  return uniqBy(points, getComparisonKey);
}
