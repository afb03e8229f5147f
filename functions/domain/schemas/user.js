import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { isInvitationCode, normalizeInvitationCode } from '../invitationCodes.js';
import { ROLES } from '../permissions.js';
import { getComparisonKey } from '../text.js';
import { createTextSchema, describeRule, documentIdSchema } from './fields.js';

const MAX_EMAIL_LENGTH = 254;
const MAX_GROUP_COUNT = 500;

/** firestore.rules enforces the same limit. */
export const MAX_PINNED_SITE_COUNT = 100;

/** firestore.rules enforces the same limit. */
export const displayNameSchema = createTextSchema({ label: 'Your name', maxLength: 60 });

export const emailSchema = createTextSchema({ label: 'E-mail', maxLength: MAX_EMAIL_LENGTH })
  .refine(
    (email) => z.regexes.unicodeEmail.test(email) && /@.+\../.test(email),
    describeRule('must be an e-mail address', 'Enter an e-mail address, like name@company.com.'),
  )
  .transform(getComparisonKey);

/** Empty groupIds grants every group, so an Operator's empty list needs hasAllGroups. */
const accessSchema = z
  .object({
    role: z.custom(
      (role) => ROLES.includes(role),
      describeRule(`must be one of ${ROLES.join(', ')}`, 'Choose a role.'),
    ),
    groupIds: z
      .array(documentIdSchema)
      .refine(
        (groupIds) => groupIds.length <= MAX_GROUP_COUNT,
        describeRule(
          `must have at most ${MAX_GROUP_COUNT} elements`,
          `Choose at most ${MAX_GROUP_COUNT} groups.`,
        ),
      )
      .transform((groupIds) => uniq(groupIds)),
    hasAllGroups: z.boolean().nullish(),
  })
  .refine(
    ({ role, groupIds, hasAllGroups }) =>
      role !== 'operator' || groupIds.length > 0 || hasAllGroups === true,
    {
      path: ['groupIds'],
      ...describeRule(
        'must not be empty for an operator unless hasAllGroups is true',
        'Choose at least one group, or all groups.',
      ),
    },
  );

export const createInvitationSchema = accessSchema.safeExtend({ email: emailSchema });

export const updateUserSchema = accessSchema.safeExtend({ userId: documentIdSchema });

export const removeUserSchema = z.object({ userId: documentIdSchema });

export const revokeInvitationSchema = z.object({ invitationId: documentIdSchema });

export const acceptInvitationSchema = z.object({
  code: z
    .string()
    .transform(normalizeInvitationCode)
    .refine(
      isInvitationCode,
      describeRule(
        'must be an invitation code',
        'Enter the 12 letters and digits of your invitation code.',
      ),
    ),
  displayName: displayNameSchema,
});

export const deleteAccountSchema = z.object({
  organisationName: createTextSchema({
    label: 'Organisation name',
    maxLength: 60,
    isOptional: true,
  }),
});
