import { z } from 'zod';
import { normalizeText } from '../normalizeText.js';
import { formatExactNumber } from '../text.js';
import { isValidDate } from '../time.js';

const DOCUMENT_ID_PATTERN = /^[A-Za-z0-9][\w-]{0,127}$/;

/**
 * Returns the zod options of a rule that a form and the server share. The form shows userMessage;
 * the server reports "<field> <requirement>, got <value>".
 */
export function describeRule(requirement, userMessage) {
  return { error: userMessage, params: { requirement } };
}

/** Reports a broken rule from superRefine, with both wordings of describeRule. */
export function addRuleIssue(context, { field, requirement, userMessage }, parentPath = []) {
  context.addIssue({
    code: 'custom',
    path: [...parentPath, field],
    message: userMessage,
    params: { requirement },
  });
}

/** Trimmed text. Optional text defaults to the empty string. */
export function createTextSchema({ label, maxLength, isOptional = false }) {
  const schema = z
    .string({ error: `${label} is required.` })
    .overwrite(normalizeText)
    .trim()
    .refine(
      (text) => isOptional || text.length > 0,
      describeRule('must not be empty', `${label} is required.`),
    )
    .refine(
      (text) => text.length <= maxLength,
      describeRule(
        `must have at most ${maxLength} characters`,
        `${label} can have at most ${maxLength} characters.`,
      ),
    );
  return isOptional ? schema.nullish().transform((text) => text ?? '') : schema;
}

/** A finite number in [min, max]. */
export function createNumberSchema({ label, min, max, isInteger = false }) {
  const hasExpectedType = isInteger ? Number.isInteger : Number.isFinite;
  const rangeText = `between ${formatExactNumber(min)} and ${formatExactNumber(max)}`;
  return z.custom(
    (value) => hasExpectedType(value) && value >= min && value <= max,
    describeRule(
      `must be ${isInteger ? 'an integer ' : ''}in [${min}, ${max}]`,
      `${label} must be ${isInteger ? 'a whole number ' : ''}${rangeText}.`,
    ),
  );
}

export function createDateSchema({ label }) {
  return z.custom(
    isValidDate,
    describeRule('must be a YYYY-MM-DD date', `${label} must be a real date.`),
  );
}

/** Accepts null or a missing value, and outputs null for both. */
export function makeNullable(schema) {
  return schema.nullable().default(null);
}

/** An id that is safe as one segment of a Firestore path. */
export const documentIdSchema = z.custom(
  (value) => typeof value === 'string' && DOCUMENT_ID_PATTERN.test(value),
  describeRule('must be a document id', 'Choose one from the list.'),
);

/** The version of the copy that an edit started from; null saves over any version. */
export const expectedVersionSchema = makeNullable(z.int());
