/** Crockford's base 32 omits I, L, O and U. 12 characters hold 60 bits. */
export const INVITATION_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITATION_CODE_LENGTH = 12;
export const INVITATION_LIFETIME_DAYS = 7;

const CODE_PATTERN = new RegExp(`^[${INVITATION_CODE_ALPHABET}]{${INVITATION_CODE_LENGTH}}$`);

/** Drops spaces and dashes, ignores letter case, and reads O as 0 and I or L as 1. */
export function normalizeInvitationCode(text) {
  return text
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export function isInvitationCode(normalizedCode) {
  return CODE_PATTERN.test(normalizedCode);
}

/** Returns normalizedCode as XXXX-XXXX-XXXX. */
export function formatInvitationCode(normalizedCode) {
  return normalizedCode.match(/.{4}/g).join('-');
}
