import { createUnknownGatewayError, verifyCredential } from '../common/gatewayEndpoints.js';
import { getComparisonKey } from '../domain/text.js';

/** Throws 401 unless gateway has the credential's key, and 404 unless it has gatewayId. */
export function verifyGateway(gateway, credential, gatewayId) {
  verifyCredential(gateway, credential);
  const isMatch = getComparisonKey(gateway.gatewayId) === getComparisonKey(gatewayId);
  if (gateway.isSiteDeleted || !isMatch) throw createUnknownGatewayError(gatewayId);
}
