import { installGlobalErrorHandler } from '../../../services/globalErrorHandler';

const ERROR = new Error('uncaught');

/** Returns the installed handler, and the mock of React Native's own. */
function installHandler(reportError) {
  const defaultHandler = jest.fn();
  const setGlobalHandler = jest.fn();
  globalThis.ErrorUtils = { getGlobalHandler: () => defaultHandler, setGlobalHandler };
  installGlobalErrorHandler(reportError);
  return { handleError: setGlobalHandler.mock.lastCall[0], defaultHandler };
}

beforeEach(() => jest.useFakeTimers());

test('reports an uncaught error', async () => {
  const reportError = jest.fn().mockResolvedValue();
  const { handleError } = installHandler(reportError);

  await handleError(ERROR, true);

  expect(reportError).toHaveBeenCalledWith(ERROR, { source: 'global', isFatal: true });
});

test('passes the error on after 2 s when the report gets no response', async () => {
  const { handleError, defaultHandler } = installHandler(() => new Promise(() => {}));

  handleError(ERROR, true);
  await jest.advanceTimersByTimeAsync(2000);

  expect(defaultHandler).toHaveBeenCalledWith(ERROR, true);
});
