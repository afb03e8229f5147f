import { GrpcStatus } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { quoteValue, validateInput } from '../domain/schemas/validate.js';
import { parseGatewayKey } from './gatewayKeys.js';

const MAX_BODY_BYTES = 1024 * 1024;
const BEARER_PATTERN = /^Bearer +(\S+)$/i;

export class GatewayError extends Error {
  constructor(httpStatus, code, message, headers = {}) {
    super(message);
    this.httpStatus = httpStatus;
    this.code = code;
    this.headers = headers;
  }
}

function createKeyError() {
  return new GatewayError(
    401,
    'invalid_key',
    'Authorization must be "Bearer <gatewayKey>" with the current key of the site',
  );
}

export function createUnknownGatewayError(gatewayId) {
  return new GatewayError(
    404,
    'unknown_gateway',
    `gatewayId ${quoteValue(gatewayId)} does not belong to this key`,
  );
}

/** Throws 401 unless gateway, the document at gateways/{credential.siteId}, has this key. */
export function verifyCredential(gateway, credential) {
  if (gateway?.keyHash !== credential.keyHash) throw createKeyError();
}

function parseCredential(request) {
  const [, gatewayKey = ''] = BEARER_PATTERN.exec(request.get('authorization') ?? '') ?? [];
  const credential = parseGatewayKey(gatewayKey);
  if (!credential) throw createKeyError();
  return credential;
}

function parseJson(rawBody) {
  try {
    return JSON.parse(new TextDecoder().decode(rawBody));
  } catch (error) {
    throw new GatewayError(400, 'malformed_body', `body must be JSON: ${error.message}`);
  }
}

function parseRequest(request) {
  if (request.method !== 'POST') {
    throw new GatewayError(
      405,
      'method_not_allowed',
      `method must be POST, got ${request.method}`,
      { Allow: 'POST' },
    );
  }
  const credential = parseCredential(request);
  if (request.rawBody?.length > MAX_BODY_BYTES) {
    throw new GatewayError(
      413,
      'too_large',
      `body must have at most ${MAX_BODY_BYTES} bytes, got ${request.rawBody.length}`,
    );
  }
  return { credential, body: parseJson(request.rawBody) };
}

/** Returns body parsed with schema, or throws 400. */
export function parseBody(schema, body) {
  const { data, error } = validateInput(schema, body);
  if (error) throw new GatewayError(400, 'malformed_body', error.message);
  return data;
}

/** Whether Firestore refused a commit for being over 10 MiB, which no retry can change. */
function isCommitTooLarge({ code, message }) {
  return code === GrpcStatus.INVALID_ARGUMENT && /transaction too big|payload size/i.test(message);
}

export function convertToGatewayError(error) {
  if (error instanceof GatewayError) return error;
  if (isCommitTooLarge(error)) {
    return new GatewayError(
      413,
      'too_large',
      'body makes too many changes for one commit; split it',
    );
  }
  logger.error('gateway request failed', error);
  return new GatewayError(503, 'unavailable', 'the request was not stored; send it again');
}

/**
 * Defines an HTTPS function for gateways. handler receives {credential, body, nowMs, signal},
 * must call verifyCredential, and returns the 200 response's body. signal aborts when the
 * connection closes.
 */
export function defineGatewayEndpoint(options, handler) {
  return onRequest({ invoker: 'public', ...options }, async (request, response) => {
    const abortController = new AbortController();
    response.on('close', () => abortController.abort());
    try {
      const { signal } = abortController;
      response.json(await handler({ ...parseRequest(request), nowMs: Date.now(), signal }));
    } catch (error) {
      const { httpStatus, headers, code, message } = convertToGatewayError(error);
      response.status(httpStatus).set(headers).json({ error: { code, message } });
    }
  });
}
