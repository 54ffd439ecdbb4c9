import { limitDuration } from '../storage/timeout';

const QUERY_TIMEOUT_MS = 15_000;

/**
 * Settles as `query` does, or rejects after `QUERY_TIMEOUT_MS`. A value that `query` resolves to
 * after the timeout is passed to `onLateResult`.
 * Must not wrap a payment or sign-in sheet, which waits for user input.
 */
export function applyQueryTimeout<Result>(
  query: Promise<Result>,
  onLateResult?: (result: Result) => void,
): Promise<Result> {
  return limitDuration(query, QUERY_TIMEOUT_MS).catch((error: unknown) => {
    query.then(onLateResult, () => undefined);
    throw error;
  });
}
