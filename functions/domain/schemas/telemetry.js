import moment from 'moment-timezone';
import { z } from 'zod';
import { describeRule } from './fields.js';

export const MAX_MESSAGES_PER_REQUEST = 500;
export const MAX_POINTS_PER_MESSAGE = 500;

/** Longer than any gatewayId, serial or point name, so a truncated name matches nothing. */
const MAX_NAME_LENGTH = 200;
const MAX_TIME_LENGTH = 40;
const TIME_WITH_OFFSET_PATTERN = /[T ]\d.*(Z|[+-]\d\d(:?\d\d)?)$/;

/** Returns a name that is safe to store and to echo, or '' when value is not text or a number. */
function normalizeName(value) {
  if (typeof value !== 'string' && typeof value !== 'number') return '';
  return String(value).trim().slice(0, MAX_NAME_LENGTH).toWellFormed();
}

/** Empties an object or array, which is never a valid value or unit and can nest without limit. */
function dropContent(value) {
  return value !== null && typeof value === 'object' ? {} : value;
}

/** A bad point is rejected alone later, so any JSON value passes here. */
function normalizePoint(entry) {
  return {
    assetSerial: normalizeName(entry?.assetSerial),
    point: normalizeName(entry?.point),
    value: dropContent(entry?.value),
    unit: dropContent(entry?.unit),
  };
}

/** Returns NaN for a time without an offset, since the gateway's zone is unknown. */
function parseTime(ts) {
  if (typeof ts !== 'string' || ts.length > MAX_TIME_LENGTH) return NaN;
  const text = ts.trim().toUpperCase();
  return TIME_WITH_OFFSET_PATTERN.test(text)
    ? moment.utc(text, moment.ISO_8601, true).valueOf()
    : NaN;
}

export const telemetryMessageSchema = z
  .object({
    gatewayId: z.preprocess(
      normalizeName,
      z.custom((name) => name !== '', describeRule('must be non-empty text')),
    ),
    ts: z.preprocess(
      parseTime,
      z.custom(
        Number.isFinite,
        describeRule('must be an ISO 8601 time with Z or an offset, such as 2024-05-02T08:15:00Z'),
      ),
    ),
    points: z.custom(Array.isArray, describeRule('must be an array')),
  })
  .transform(({ gatewayId, ts, points }) => ({
    gatewayId,
    timeMs: ts,
    points: points.map(normalizePoint),
  }));

export const telemetryBatchSchema = z
  .array(telemetryMessageSchema)
  .refine((messages) => messages.length > 0, describeRule('must have at least one message'));
