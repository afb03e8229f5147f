import { database } from '../common/database.js';

/** {orgId, codeHash, expiresAt}, keyed by invitation id. */
export const invitationCodesRef = database.collection('invitationCodes');

/** Unfinished deletions, {orgId, createdAt}, keyed by user id. A null orgId keeps the organisation. */
export const accountDeletionsRef = database.collection('accountDeletions');

export const errorReportsRef = database.collection('errorReports');

/** {reportCount, expiresAt} of the current rate limit window, keyed by user id. */
export const errorReportLimitsRef = database.collection('errorReportLimits');
