/** Reports the faults of the session's background work, which no screen handles. */
import { noop } from 'es-toolkit';
import { isUnexpectedError } from '../helpers/errorMessages';

let reportError = noop;

export function setSessionErrorReporter(reporter) {
  reportError = reporter;
}

export function reportSessionError(error) {
  if (isUnexpectedError(error)) reportError(error, { source: 'session' });
}
