/**
 * Code holds times as epoch milliseconds. Firestore holds a Timestamp in every field that is
 * named "ts" or "start" or ends in "At".
 */
import { compact, isPlainObject, mapValues, uniq } from 'es-toolkit';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { decodeTimestamps } from '../domain/timestamps.js';
import { getDocumentRef } from './database.js';
import { createNotFoundError } from './errors.js';

function isTimeField(fieldName) {
  return fieldName === 'ts' || fieldName === 'start' || fieldName.endsWith('At');
}

function encodeValue(value, fieldName) {
  if (typeof value === 'number' && isTimeField(fieldName)) return Timestamp.fromMillis(value);
  if (Array.isArray(value)) return value.map((element) => encodeValue(element, ''));
  return isPlainObject(value) ? encodeDocument(value) : value;
}

/** Converts data for a Firestore write. */
export function encodeDocument(data) {
  return mapValues(data, encodeValue);
}

/** Like encodeDocument, and sets updatedAt. A phone misses a site or alarm write without it. */
export function encodeTrackedDocument(data) {
  return { ...encodeDocument(data), updatedAt: FieldValue.serverTimestamp() };
}

/** Returns the data and id of snapshot, or null when the document does not exist. */
export function decodeSnapshot(snapshot) {
  return snapshot.exists ? { ...decodeTimestamps(snapshot.data()), id: snapshot.id } : null;
}

/** Reads a document, inside transaction when one is given; null when it does not exist. */
export async function readDocument(documentRef, transaction) {
  return decodeSnapshot(await (transaction ? transaction.get(documentRef) : documentRef.get()));
}

/** Like readDocument, but throws not-found when the document does not exist. */
export async function requireDocument(documentRef, transaction) {
  const document = await readDocument(documentRef, transaction);
  if (!document) throw createNotFoundError(documentRef.parent.id, documentRef.id);
  return document;
}

/** Reads the documents that match query, inside transaction when one is given. */
export async function readDocuments(query, transaction) {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map(decodeSnapshot);
}

/** Yields the document snapshots that match query, in pages of at most pageSize. */
export async function* readPages(query, pageSize = 250) {
  let page = await query.limit(pageSize).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < pageSize) return;
    page = await query.startAfter(page.docs.at(-1)).limit(pageSize).get();
  }
}

/** Reads documentRefs in one request and returns the documents that exist. */
export async function readExistingDocuments(transaction, documentRefs) {
  if (documentRefs.length === 0) return [];
  const snapshots = await transaction.getAll(...documentRefs);
  return compact(snapshots.map(decodeSnapshot));
}

/** Returns the documents that exist. ids may hold repeats and null. */
export function readDocumentsById(transaction, { orgId, collectionName, ids }) {
  const documentRefs = uniq(compact(ids)).map((id) => getDocumentRef(orgId, collectionName, id));
  return readExistingDocuments(transaction, documentRefs);
}

/** Like readDocumentsById, but throws not-found for the first id that has no document. */
export async function requireDocumentsById(transaction, { orgId, collectionName, ids }) {
  const documents = await readDocumentsById(transaction, { orgId, collectionName, ids });
  const existingIds = new Set(documents.map(({ id }) => id));
  const missingId = ids.find((id) => !existingIds.has(id));
  if (missingId) throw createNotFoundError(collectionName, missingId);
  return documents;
}
