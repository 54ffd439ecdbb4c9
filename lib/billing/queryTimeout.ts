const QUERY_TIMEOUT_MS = 15_000;

/**
 * Settles as `query` does, or rejects after `QUERY_TIMEOUT_MS`. A value that `query` resolves to
 * after the timeout is passed to `onLateResult`.
 * Must not wrap a payment or sign-in sheet, which waits for user input.
 */
export function applyQueryTimeout<T>(
  query: Promise<T>,
  onLateResult?: (result: T) => void,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`Store query timed out after ${QUERY_TIMEOUT_MS} ms`));
      query.then(onLateResult, () => {});
    }, QUERY_TIMEOUT_MS);
    query.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
