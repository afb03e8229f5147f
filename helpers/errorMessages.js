/** The one module that turns error codes and reasons into the user's words. */
import { MAX_ASSETS_PER_SITE } from '@mastwatch/functions/domain/schemas/asset';

const UNREACHABLE_MESSAGE = 'Can’t reach Mastwatch. Check your connection and try again.';
const WRONG_CREDENTIALS_MESSAGE = 'That e-mail and password don’t match.';
const SESSION_ENDED_MESSAGE = 'Your session has ended. Sign out, then sign in again.';
const UNEXPECTED_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES_BY_REASON = {
  site_offline: 'Site offline — command not sent',
  command_active: 'A command is still in progress here. Wait for it to finish.',
  request_expired: 'The request took too long to arrive — command not sent',
  maintenance_lock: 'Site under maintenance — command not sent',
  warnings_not_accepted: 'Conditions at the site have changed. Read the warnings and hold again.',
  last_admin: 'The organisation needs an Administrator. Give someone else that role first.',
  invitation_unknown: 'That code isn’t valid. It may have been used or revoked.',
  invitation_email_mismatch:
    'That code is for a different e-mail address. Sign in with the address that was invited.',
  invitation_expired: 'That invitation has expired. Ask your Administrator for a new one.',
  already_member: 'You already belong to an organisation.',
  account_deleted: 'This account is being deleted.',
  recent_sign_in_required: 'Enter your password again to continue.',
  group_deleted: 'That group has been deleted. Choose another.',
  asset_limit: `A site can have at most ${MAX_ASSETS_PER_SITE} assets.`,
  version_conflict:
    'Someone else changed this while you were editing, so nothing was saved. Your edits are still here.',
};

const DUPLICATE_MESSAGES_BY_FIELD = {
  code: 'Another site already has this code.',
  gatewayId: 'Another site already has this gateway ID.',
  name: 'Another group already has this name.',
  serial: 'Another asset at this site has this serial.',
  email: 'Someone with this e-mail is already a member.',
};

const MESSAGES_BY_CODE = {
  'auth/invalid-credential': WRONG_CREDENTIALS_MESSAGE,
  'auth/wrong-password': WRONG_CREDENTIALS_MESSAGE,
  'auth/user-not-found': WRONG_CREDENTIALS_MESSAGE,
  'auth/invalid-email': 'That doesn’t look like an e-mail address.',
  'auth/email-already-in-use': 'That e-mail already has an account. Sign in instead.',
  'auth/weak-password': 'Choose a longer password.',
  'auth/password-does-not-meet-requirements': 'Choose a stronger password.',
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes, or reset your password.',
  'auth/user-disabled': 'This account has been disabled.',
  'auth/user-token-expired': SESSION_ENDED_MESSAGE,
  'auth/requires-recent-login': SESSION_ENDED_MESSAGE,
  'auth/network-request-failed': UNREACHABLE_MESSAGE,
  unauthenticated: SESSION_ENDED_MESSAGE,
  'permission-denied': 'You no longer have permission for this. Ask an Administrator.',
  'not-found': 'This no longer exists. Someone may have deleted it.',
  'invalid-argument': 'This value wasn’t accepted. Check it and try again.',
  'already-exists': 'That already exists.',
  'resource-exhausted': 'Mastwatch is busy. Wait a moment and try again.',
  'deadline-exceeded': UNREACHABLE_MESSAGE,
  unavailable: UNREACHABLE_MESSAGE,
  // The Functions SDK reports a failed network request as "internal".
  internal: UNREACHABLE_MESSAGE,
};

/** Returns the code of a Firebase error, without the Functions SDK's "functions/" prefix. */
export function getErrorCode(error) {
  return String(error.code ?? 'unknown').replace('functions/', '');
}

/** reason is the details.reason of a failed-precondition error. */
export function getReasonMessage(reason) {
  return MESSAGES_BY_REASON[reason];
}

export function getErrorMessage(error) {
  const code = getErrorCode(error);
  const { reason, field } = error.details ?? {};
  const duplicateMessage = code === 'already-exists' ? DUPLICATE_MESSAGES_BY_FIELD[field] : null;
  return (
    getReasonMessage(reason) ?? duplicateMessage ?? MESSAGES_BY_CODE[code] ?? UNEXPECTED_MESSAGE
  );
}

/** Whether error is a fault to report, as opposed to a refusal or a lost connection. */
export function isUnexpectedError(error) {
  return getErrorMessage(error) === UNEXPECTED_MESSAGE;
}

export function isWrongCredentialsError(error) {
  return getErrorMessage(error) === WRONG_CREDENTIALS_MESSAGE;
}
