import {
  createArgumentError,
  createPermissionError,
  createPreconditionError,
} from '../common/errors.js';

export function createScopeError({ member, site }) {
  return createPermissionError(
    `user ${member.id} with role ${member.role} may not operate site ${site.id}`,
  );
}

export function createMaintenanceLockError({ site }) {
  return createPreconditionError(
    'maintenance_lock',
    `site ${site.id} has a maintenance lock set by user ${site.maintenanceLock.userId}`,
  );
}

function formatTime(timeMs) {
  return timeMs === null ? 'null' : new Date(timeMs).toISOString();
}

const ERROR_FACTORIES = {
  permission_denied: createScopeError,
  maintenance_lock: createMaintenanceLockError,
  action_not_enabled: ({ request, asset }) =>
    createArgumentError(
      'action',
      `action must be one of [${asset.commands}] for asset ${asset.id}, got ${request.action}`,
    ),
  site_offline: ({ reason, site, lastSeenAt }) =>
    createPreconditionError(
      reason,
      `site ${site.id} is offline: lastSeenAt is ${formatTime(lastSeenAt)}`,
    ),
  command_active: ({ reason, asset, previousCommand }) =>
    createPreconditionError(reason, `asset ${asset.id} has active command ${previousCommand.id}`, {
      commandId: previousCommand.id,
    }),
  request_expired: ({ reason, request }) =>
    createPreconditionError(
      reason,
      `expiresAt must be in the future, got ${formatTime(request.expiresAt)}`,
    ),
  warnings_not_accepted: ({ reason, request, warnings }) =>
    createPreconditionError(
      reason,
      `acceptedWarnings must include [${warnings}], got [${request.acceptedWarnings}]`,
      { warnings },
    ),
};

/** Returns the HttpsError for a refusal of sendCommand. */
export function createRefusalError(refusal, context) {
  return ERROR_FACTORIES[refusal.reason]({ ...context, ...refusal });
}
