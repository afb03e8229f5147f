import { getErrorCode, getErrorMessage, getReasonMessage } from '../errorMessages';

/** The errors, besides failed-precondition, with which the server refuses before it writes. */
const REASONS_BY_CODE = {
  'permission-denied': 'permission_denied',
  'invalid-argument': 'action_not_enabled',
  'not-found': 'asset_deleted',
  unauthenticated: 'session_ended',
};

/** caption explains, beside an asset's buttons, a refusal that is known before any request. */
const REFUSALS = {
  phone_offline: {
    icon: 'wifi-off',
    title: 'Phone offline — command not sent',
    message: 'Commands are never queued for later. Try again once you’re back online.',
    caption: 'Commands need a connection.',
  },
  site_offline: {
    icon: 'cloud-off-outline',
    title: getReasonMessage('site_offline'),
    message: 'Commands work again as soon as the site’s gateway reports.',
    caption: 'The site is offline, so commands are refused.',
  },
  maintenance_lock: {
    icon: 'lock',
    title: getReasonMessage('maintenance_lock'),
    message: 'Only a generator stop is allowed until the lock is lifted.',
    caption: 'Locked for maintenance.',
  },
  command_active: {
    icon: 'progress-clock',
    title: 'Another command is in progress — command not sent',
    message: 'An asset takes one command at a time.',
    caption: 'A command is in progress.',
  },
  warnings_not_accepted: {
    icon: 'alert',
    title: 'New warning — command not sent',
    message: getReasonMessage('warnings_not_accepted'),
  },
  request_expired: {
    icon: 'timer-off-outline',
    title: getReasonMessage('request_expired'),
    message: 'It won’t run later. Check your signal, then hold again.',
  },
  not_received: {
    icon: 'wifi-alert',
    title: 'No connection to Mastwatch — command not sent',
    message: 'It won’t run later. Check your signal, then hold again.',
  },
  permission_denied: {
    icon: 'account-lock-outline',
    title: 'Permission withdrawn — command not sent',
    message: 'You can no longer control this site. Ask an Administrator.',
  },
  action_not_enabled: {
    icon: 'cancel',
    title: 'Not allowed for this asset — command not sent',
    message: 'An Administrator can allow it by editing the asset.',
  },
  asset_deleted: {
    icon: 'delete-outline',
    title: 'Asset deleted — command not sent',
    message: getErrorMessage({ code: 'not-found' }),
  },
  session_ended: {
    icon: 'account-off-outline',
    title: 'Signed out — command not sent',
    message: getErrorMessage({ code: 'unauthenticated' }),
  },
};

/**
 * Returns {reason, warnings?, commandId?} when error, from sendCommand, proves that the request was
 * refused. Returns null for any other error, after which the command may exist.
 */
export function readRefusal(error) {
  const code = getErrorCode(error);
  const reason = code === 'failed-precondition' ? error.details?.reason : REASONS_BY_CODE[code];
  return REFUSALS[reason] ? { ...error.details, reason } : null;
}

/** Returns {icon, title, message, caption?}. */
export function describeRefusal(reason) {
  return REFUSALS[reason];
}
