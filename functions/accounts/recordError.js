import { defineUserCallable } from '../common/callables.js';
import { database } from '../common/database.js';
import { encodeDocument, readDocument } from '../common/documents.js';
import { errorReportSchema, redactErrorReport } from '../domain/errorReports.js';
import { DAY_MS, HOUR_MS } from '../domain/time.js';
import { errorReportLimitsRef, errorReportsRef } from './references.js';

const MAX_REPORTS_PER_HOUR = 20;
const RETENTION_MS = 30 * DAY_MS;

/** A report over the rate limit is dropped without an error, which would cause another report. */
export const recordError = defineUserCallable(
  { schema: errorReportSchema },
  ({ auth: { uid: userId }, data, nowMs }) =>
    database.runTransaction(async (transaction) => {
      const limitRef = errorReportLimitsRef.doc(userId);
      const limit = await readDocument(limitRef, transaction);
      const { reportCount, expiresAt } =
        limit && nowMs < limit.expiresAt ? limit : { reportCount: 0, expiresAt: nowMs + HOUR_MS };
      if (reportCount >= MAX_REPORTS_PER_HOUR) return { isRecorded: false };

      const report = {
        ...redactErrorReport(data),
        userId,
        createdAt: nowMs,
        expiresAt: nowMs + RETENTION_MS,
      };
      transaction.set(limitRef, encodeDocument({ reportCount: reportCount + 1, expiresAt }));
      transaction.create(errorReportsRef.doc(), encodeDocument(report));
      return { isRecorded: true };
    }),
);
