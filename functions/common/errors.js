import { HttpsError } from 'firebase-functions/https';
import { quoteValue } from '../domain/schemas/validate.js';

export function createPermissionError(message) {
  return new HttpsError('permission-denied', message);
}

export function createNotFoundError(collectionName, documentId) {
  return new HttpsError('not-found', `${collectionName}/${documentId} does not exist`);
}

export function createArgumentError(field, message) {
  return new HttpsError('invalid-argument', message, { field });
}

export function createDuplicateError(field, value) {
  return new HttpsError('already-exists', `${field} ${quoteValue(value)} is already in use`, {
    field,
  });
}

export function createPreconditionError(reason, message, details = {}) {
  return new HttpsError('failed-precondition', message, { reason, ...details });
}
