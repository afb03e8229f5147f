import { delay } from 'es-toolkit';

/** React Native's own handler ends the process after a fatal error, so the report goes first. */
const REPORT_TIMEOUT_MS = 2000;

/** Reports uncaught errors and unhandled promise rejections. */
export function installGlobalErrorHandler(reportError) {
  const { ErrorUtils, HermesInternal } = globalThis;
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    await Promise.race([
      reportError(error, { source: 'global', isFatal: Boolean(isFatal) }),
      delay(REPORT_TIMEOUT_MS),
    ]);
    defaultHandler(error, isFatal);
  });
  // React Native tracks rejections only in development builds.
  HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => {
      console.error('unhandled promise rejection:', error);
      reportError(error, { source: 'promise' });
    },
  });
}
