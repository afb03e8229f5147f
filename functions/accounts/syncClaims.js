import { z } from 'zod';
import { defineUserCallable } from '../common/callables.js';
import { updateClaims } from './authUsers.js';

/** Repairs the caller's claims, which cannot be written in the membership's transaction. */
export const syncClaims = defineUserCallable({ schema: z.object({}) }, async ({ auth }) => {
  const claims = await updateClaims(auth.uid);
  return claims ?? { orgId: null, role: null };
});
