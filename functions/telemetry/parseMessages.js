import { GatewayError, parseBody } from '../common/gatewayEndpoints.js';
import {
  MAX_MESSAGES_PER_REQUEST,
  MAX_POINTS_PER_MESSAGE,
  telemetryBatchSchema,
  telemetryMessageSchema,
} from '../domain/schemas/telemetry.js';

function checkLength(field, elements, maxLength) {
  if (!Array.isArray(elements) || elements.length <= maxLength) return;
  const message = `${field} must have at most ${maxLength} elements, got ${elements.length}`;
  throw new GatewayError(413, 'too_large', message);
}

/** Returns body as a list of {gatewayId, timeMs, points}, or throws 413 or 400. */
export function parseMessages(body) {
  if (!Array.isArray(body)) {
    checkLength('points', body?.points, MAX_POINTS_PER_MESSAGE);
    return [parseBody(telemetryMessageSchema, body)];
  }
  checkLength('body', body, MAX_MESSAGES_PER_REQUEST);
  body.forEach((message, index) =>
    checkLength(`${index}.points`, message?.points, MAX_POINTS_PER_MESSAGE),
  );
  return parseBody(telemetryBatchSchema, body);
}
