import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { createTextSchema, describeRule, documentIdSchema } from './fields.js';

export const MAX_ALARMS_PER_CALL = 500;

export const acknowledgementSchema = z.object({
  note: createTextSchema({ label: 'Note', maxLength: 500, isOptional: true }),
});

export const acknowledgeAlarmsSchema = acknowledgementSchema.extend({
  alarmIds: z
    .custom(
      (ids) => Array.isArray(ids) && ids.length >= 1 && ids.length <= MAX_ALARMS_PER_CALL,
      describeRule(`must be an array of 1 to ${MAX_ALARMS_PER_CALL} ids`, 'Choose an alarm.'),
    )
    .pipe(z.array(documentIdSchema))
    .transform(uniq),
});
