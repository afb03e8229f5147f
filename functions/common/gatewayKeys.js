import { randomBytes } from 'node:crypto';
import { hashSecret } from './secrets.js';

const SECRET_BYTE_COUNT = 20;
const KEY_PATTERN = /^mwk_([A-Za-z0-9]{1,64})_[0-9a-f]{40}$/;

/** A key embeds its siteId, so that one document read authenticates a request. */
export function generateGatewayKey(siteId) {
  const gatewayKey = `mwk_${siteId}_${randomBytes(SECRET_BYTE_COUNT).toString('hex')}`;
  return { gatewayKey, keyHash: hashSecret(gatewayKey) };
}

/** Returns the credential {siteId, keyHash}, or null when gatewayKey is malformed. */
export function parseGatewayKey(gatewayKey) {
  const match = KEY_PATTERN.exec(gatewayKey);
  return match && { siteId: match[1], keyHash: hashSecret(gatewayKey) };
}
