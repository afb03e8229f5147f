export const REQUEST_TIMEOUT_MS = 20_000;

/** Rejects with deadline-exceeded when promise is still pending after timeoutMs. */
export function applyTimeout(promise, timeoutMs = REQUEST_TIMEOUT_MS) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      const error = new Error(`no response within ${timeoutMs} ms`);
      reject(Object.assign(error, { code: 'deadline-exceeded' }));
    }, timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
