import { uniq } from 'es-toolkit';
import { z } from 'zod';
import {
  createNumberSchema,
  createTextSchema,
  describeRule,
  documentIdSchema,
  expectedVersionSchema,
  makeNullable,
} from './fields.js';

export const MAX_SITES_PER_CALL = 500;

const CODE_PATTERN = /^[A-Za-z0-9-]{2,20}$/;
const CODE_MESSAGE = 'Code must be 2 to 20 letters, digits or dashes.';

export const siteCodeSchema = z
  .string({ error: CODE_MESSAGE })
  .trim()
  .refine(
    (code) => CODE_PATTERN.test(code),
    describeRule('must have 2 to 20 letters, digits or dashes', CODE_MESSAGE),
  );

export const siteSchema = z
  .object({
    code: siteCodeSchema,
    name: createTextSchema({ label: 'Name', maxLength: 80 }),
    groupId: makeNullable(documentIdSchema),
    lat: makeNullable(createNumberSchema({ label: 'Latitude', min: -90, max: 90 })),
    lng: makeNullable(createNumberSchema({ label: 'Longitude', min: -180, max: 180 })),
    addressNote: createTextSchema({ label: 'Address note', maxLength: 500, isOptional: true }),
    gatewayId: createTextSchema({ label: 'Gateway ID', maxLength: 64 }),
  })
  .refine(({ lat, lng }) => lat !== null || lng === null, {
    path: ['lat'],
    ...describeRule('must be set when lng is', 'Enter the latitude too, or leave both empty.'),
  })
  .refine(({ lat, lng }) => lng !== null || lat === null, {
    path: ['lng'],
    ...describeRule('must be set when lat is', 'Enter the longitude too, or leave both empty.'),
  });

/** The fields of a site that an Administrator edits. */
export const SITE_FIELDS = Object.keys(siteSchema.shape);

export const saveSiteSchema = siteSchema.safeExtend({
  siteId: makeNullable(documentIdSchema),
  expectedVersion: expectedVersionSchema,
});

export const deleteSiteSchema = z.object({ siteId: documentIdSchema });

const siteIdsSchema = z
  .array(documentIdSchema)
  .min(1)
  .max(MAX_SITES_PER_CALL)
  .transform((siteIds) => uniq(siteIds));

export const moveSitesSchema = z.object({
  siteIds: siteIdsSchema,
  groupId: documentIdSchema.nullable(),
});

export const issueGatewayKeysSchema = z.object({ siteIds: siteIdsSchema });
