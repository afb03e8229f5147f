import { mapValues } from 'es-toolkit';
import { z } from 'zod';

const MAX_MESSAGE_LENGTH = 1000;
const MAX_STACK_LENGTH = 8000;
const MAX_CONTEXT_ENTRY_COUNT = 10;
const MAX_CONTEXT_VALUE_LENGTH = 2000;
const CONTEXT_KEY_PATTERN = /^[A-Za-z][A-Za-z0-9]{0,39}$/;

const REDACTED = '[redacted]';
const SECRET_NAME = 'password|secret|token|authorization|(?:api|gateway)_?key|invitation_?code';
const SECRET_NAME_PATTERN = new RegExp(SECRET_NAME, 'i');
const NAMED_SECRET_PATTERN = new RegExp(
  `((?:${SECRET_NAME})\\\\?["']?\\s*[:=]\\s*)(?:"(?:\\\\.|[^"\\\\])*"?|[^\\n]+)`,
  'gi',
);
const SECRET_PATTERNS = {
  bearerToken: /\bBearer +\S+/gi,
  gatewayKey: /mwk_\w+/g,
  jsonWebToken: /\beyJ[\w.-]+/g,
  refreshToken: /\bAMf-[\w-]+/g,
  googleApiKey: /\bAIza[\w-]+/g,
  invitationCode: /\b[0-9A-Z]{4}-[0-9A-Z]{4}-[0-9A-Z]{4}\b(?!-)/gi,
  normalizedInvitationCode: /\b[0-9A-HJKMNP-TV-Z]{12}\b/g,
};

/** Truncation can cut a surrogate pair in half, and Firestore refuses a lone surrogate. */
function createReportTextSchema(maxLength) {
  return z
    .string()
    .max(maxLength)
    .overwrite((text) => text.toWellFormed());
}

const contextValueSchema = z.union([
  createReportTextSchema(MAX_CONTEXT_VALUE_LENGTH),
  z.number(),
  z.boolean(),
  z.null(),
]);

export const errorReportSchema = z.object({
  message: createReportTextSchema(MAX_MESSAGE_LENGTH),
  stack: createReportTextSchema(MAX_STACK_LENGTH).nullable().default(null),
  context: z
    .record(z.string().regex(CONTEXT_KEY_PATTERN), contextValueSchema)
    .refine(
      (context) => Object.keys(context).length <= MAX_CONTEXT_ENTRY_COUNT,
      `expected at most ${MAX_CONTEXT_ENTRY_COUNT} entries`,
    )
    .default({}),
});

/** Replaces every value that has a secret's format or follows a secret's name. */
export function redactSecrets(text) {
  return Object.values(SECRET_PATTERNS).reduce(
    (redactedText, pattern) => redactedText.replace(pattern, REDACTED),
    text.replace(NAMED_SECRET_PATTERN, `$1${REDACTED}`),
  );
}

function redactContextValue(value, key) {
  if (SECRET_NAME_PATTERN.test(key)) return REDACTED;
  return typeof value === 'string' ? redactSecrets(value) : value;
}

export function redactErrorReport({ message, stack, context }) {
  return {
    message: redactSecrets(message),
    stack: stack && redactSecrets(stack),
    context: mapValues(context, redactContextValue),
  };
}

function truncateContextValue(value) {
  if (value === null || typeof value === 'boolean' || Number.isFinite(value)) return value;
  return String(value).slice(0, MAX_CONTEXT_VALUE_LENGTH);
}

/** Returns recordError's data for any thrown value, truncated to errorReportSchema's limits. */
export function buildErrorReport(error, context = {}) {
  const contextEntries = Object.entries(context)
    .filter(([key, value]) => CONTEXT_KEY_PATTERN.test(key) && value !== undefined)
    .slice(0, MAX_CONTEXT_ENTRY_COUNT);
  return {
    message: String(error?.message ?? error).slice(0, MAX_MESSAGE_LENGTH),
    stack: error?.stack ? String(error.stack).slice(0, MAX_STACK_LENGTH) : null,
    context: mapValues(Object.fromEntries(contextEntries), truncateContextValue),
  };
}
