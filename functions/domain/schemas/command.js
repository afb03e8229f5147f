import { z } from 'zod';
import { ACTIONS, SETPOINT_RANGE_C } from '../commands/actions.js';
import { WARNING_NAMES } from '../commands/warnings.js';
import { createNumberSchema, createTextSchema, describeRule, documentIdSchema } from './fields.js';

export const MAX_POLL_TIMEOUT_SECONDS = 50;
const MAX_LOCK_REASON_LENGTH = 200;

const parametersSchema = z.strictObject({
  setpointC: createNumberSchema({ label: 'Setpoint', ...SETPOINT_RANGE_C }).optional(),
});

export const sendCommandSchema = z
  .object({
    commandId: z.guid(),
    assetId: documentIdSchema,
    action: z.enum(Object.keys(ACTIONS)),
    parameters: parametersSchema.nullish().transform((parameters) => parameters ?? {}),
    acceptedWarnings: z
      .array(z.enum(WARNING_NAMES))
      .max(WARNING_NAMES.length)
      .nullish()
      .transform((warnings) => warnings ?? []),
    expiresAt: z.iso
      .datetime({ offset: true })
      .nullish()
      .transform((time) => (time ? Date.parse(time) : null)),
  })
  .refine(
    ({ action, parameters }) =>
      Boolean(ACTIONS[action].hasSetpoint) === (parameters.setpointC !== undefined),
    {
      path: ['parameters', 'setpointC'],
      ...describeRule(
        'must be given for set_temperature and no other action',
        'Choose a setpoint.',
      ),
    },
  );

export const lockReasonSchema = z.object({
  reason: createTextSchema({ label: 'Reason', maxLength: MAX_LOCK_REASON_LENGTH }),
});

export const setMaintenanceLockSchema = z.object({
  siteId: documentIdSchema,
  reason: lockReasonSchema.shape.reason.nullable(),
});

export const pollCommandsSchema = z.object({
  gatewayId: z.string(),
  timeoutSeconds: createNumberSchema({
    label: 'Timeout',
    min: 0,
    max: MAX_POLL_TIMEOUT_SECONDS,
  }).default(0),
});

/**
 * Text or a number, such as a setpoint. Outputs text that Firestore can store, or null if blank.
 * Long text is truncated, because refusing it would lose the command's outcome.
 */
function createAnswerTextSchema(label, maxLength) {
  return z.preprocess(
    (value) => (typeof value === 'number' ? String(value) : value),
    createTextSchema({ label, maxLength: Infinity, isOptional: true }).transform(
      (text) => text.slice(0, maxLength).toWellFormed() || null,
    ),
  );
}

export const acknowledgeCommandSchema = z.object({
  gatewayId: z.string(),
  commandId: documentIdSchema,
  status: z.enum(['acknowledged', 'succeeded', 'failed']),
  resultState: createAnswerTextSchema('Result state', 60),
  error: createAnswerTextSchema('Error', 500),
});
