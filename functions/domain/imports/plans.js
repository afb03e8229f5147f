/**
 * An import plans each row before it writes any. A plan is {outcome, existing, values}, where
 * outcome is created, updated or unchanged, or {outcome: 'refused', error}.
 */
import { isNil, omitBy } from 'es-toolkit';
import { quoteValue } from '../schemas/validate.js';
import { getComparisonKey } from '../text.js';

/** Returns a Map from the comparison key of each record's field to the record. */
export function indexByText(records, field) {
  return new Map(records.map((record) => [getComparisonKey(record[field]), record]));
}

/** error is {field, message, userMessage}, and code is its machine-readable cause. */
export function refuseRow(code, error) {
  return { outcome: 'refused', error: { code, ...error } };
}

export function refuseRepeatedRow({ field, value, firstRowIndex, userMessage }) {
  const message = `${field} ${quoteValue(value)} repeats rows[${firstRowIndex}]`;
  return refuseRow('repeated_row', { field, message, userMessage, firstRowIndex });
}

function isBlank(value) {
  return isNil(value) || (typeof value === 'string' && value.trim() === '');
}

/** Returns the fields that row sets. A blank clears a field, unless it is one of requiredFields. */
export function getProvidedFields(row, requiredFields) {
  return omitBy(row, (value, field) =>
    requiredFields.includes(field) ? isBlank(value) : value === undefined,
  );
}

export function isWritePlan({ outcome }) {
  return outcome === 'created' || outcome === 'updated';
}

/** Returns the result of an import call from the plans of its rows. */
export function summarizePlans(plans) {
  const countPlans = (outcome) => plans.filter((plan) => plan.outcome === outcome).length;
  return {
    createdCount: countPlans('created'),
    updatedCount: countPlans('updated'),
    unchangedCount: countPlans('unchanged'),
    outcomes: plans.map(({ outcome }) => outcome),
    errors: plans.flatMap(({ error }, rowIndex) => (error ? [{ rowIndex, ...error }] : [])),
  };
}
