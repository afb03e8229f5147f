import { createHash } from 'node:crypto';

/** Hashes a random secret. Its entropy makes a salt and a slow hash unnecessary. */
export function hashSecret(secret) {
  return createHash('sha256').update(secret).digest('hex');
}
