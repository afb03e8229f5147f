/**
 * A plan costs two or three reads a site, so a large one is stored in the server-only planPages
 * collection and shared by the organisation's members. A small one is computed on every call.
 */
import { chunk } from 'es-toolkit';
import { database, getCollectionRef, getDocumentRef } from '../common/database.js';
import { encodeDocument, readDocuments } from '../common/documents.js';
import { MINUTE_MS } from '../domain/time.js';

const MIN_CACHED_ROW_COUNT = 200;
const MAX_AGE_MS = 15 * MINUTE_MS;

/** A row has at most about 700 bytes, and a document at most 1 MiB. */
const ROWS_PER_PAGE = 1000;

/** Returns {rows, computedAt}, or null when no plan of at most MAX_AGE_MS is stored. */
export async function readCachedPlan({ orgId, kind, nowMs }) {
  const pages = await readDocuments(getCollectionRef(orgId, 'planPages').where('kind', '==', kind));
  const computedAt = pages.find((page) => page.pageIndex === 0)?.computedAt;
  if (computedAt === undefined || nowMs - computedAt > MAX_AGE_MS) return null;

  // The last pages of an earlier, longer plan have another computedAt.
  const currentPages = pages.filter((page) => page.computedAt === computedAt);
  return { rows: currentPages.flatMap((page) => JSON.parse(page.rowsJson)), computedAt };
}

export async function cachePlan({ orgId, kind }, { rows, computedAt }) {
  if (rows.length < MIN_CACHED_ROW_COUNT) return;
  const batch = database.batch();
  chunk(rows, ROWS_PER_PAGE).forEach((pageRows, pageIndex) => {
    batch.set(
      getDocumentRef(orgId, 'planPages', `${kind}_${pageIndex}`),
      encodeDocument({ kind, pageIndex, computedAt, rowsJson: JSON.stringify(pageRows) }),
    );
  });
  await batch.commit();
}
