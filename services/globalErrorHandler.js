import { delay } from 'es-toolkit';

/** React Native's own handler ends the process after a fatal error, so the report goes first. */
const REPORT_TIMEOUT_MS = 2000;

export function installGlobalErrorHandler(reportError) {
  const { ErrorUtils } = globalThis;
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    await Promise.race([
      reportError(error, { source: 'global', isFatal: Boolean(isFatal) }),
      delay(REPORT_TIMEOUT_MS),
    ]);
    defaultHandler(error, isFatal);
  });
}
