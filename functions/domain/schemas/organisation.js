import moment from 'moment-timezone';
import { z } from 'zod';
import { createNumberSchema, createTextSchema, describeRule } from './fields.js';
import { displayNameSchema } from './user.js';

export const DEFAULT_THRESHOLDS = {
  lowFuelPct: 20,
  lowSohPct: 70,
  offlineAfterMin: 15,
  highTempC: 45,
  lowDcVoltageV: 47,
};

const THRESHOLD_RANGE = { min: 1, max: 99 };

export const organisationDetailsSchema = z.object({
  name: createTextSchema({ label: 'Organisation name', maxLength: 60 }),
  timeZone: z.custom(
    (timeZone) => moment.tz.names().includes(timeZone),
    describeRule('must be an IANA time zone name', 'Choose a time zone from the list.'),
  ),
});

export const thresholdsSchema = z.object({
  lowFuelPct: createNumberSchema({ label: 'Low fuel', ...THRESHOLD_RANGE }),
  lowSohPct: createNumberSchema({ label: 'Low battery health', ...THRESHOLD_RANGE }),
  offlineAfterMin: createNumberSchema({ label: 'Offline after', ...THRESHOLD_RANGE }),
  highTempC: createNumberSchema({ label: 'High temperature', ...THRESHOLD_RANGE }),
  lowDcVoltageV: createNumberSchema({ label: 'Low DC voltage', ...THRESHOLD_RANGE }),
});

export const createOrganisationSchema = organisationDetailsSchema.extend({
  displayName: displayNameSchema,
});

export const updateOrganisationSchema = organisationDetailsSchema
  .extend(thresholdsSchema.shape)
  .partial();
