/** Schemas of the account forms. No callable receives a password, so the server shares none. */
import { displayNameSchema, emailSchema } from '@mastwatch/functions/domain/schemas/user';
import { getComparisonKey } from '@mastwatch/functions/domain/text';
import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

const passwordSchema = z.string().min(1, 'Enter your password.');
const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const resetPasswordSchema = z.object({ email: emailSchema });

export const confirmPasswordSchema = z.object({ password: passwordSchema });

export const changePasswordSchema = confirmPasswordSchema.extend({
  newPassword: newPasswordSchema,
});

export const profileSchema = z.object({ displayName: displayNameSchema });

export function createOrganisationDeletionSchema(organisationName) {
  return z.object({
    organisationName: z
      .string()
      .refine(
        (text) => getComparisonKey(text) === getComparisonKey(organisationName),
        `That doesn’t match “${organisationName}”.`,
      ),
    password: passwordSchema,
  });
}
