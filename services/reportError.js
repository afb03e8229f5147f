import { buildErrorReport } from '@mastwatch/functions/domain/errorReports';
import { callFunction } from '../api/callables';

/** Posts error and a flat context object to recordError. Never rejects. */
export async function reportError(error, context) {
  try {
    await callFunction('recordError', buildErrorReport(error, context));
  } catch (reportingError) {
    console.warn(`recordError failed with ${reportingError.code}; unreported error:`, error);
  }
}
