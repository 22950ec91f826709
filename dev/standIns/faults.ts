import type { Operation } from '../previewOptions';

const POLL_INTERVAL_MS = 100;

/** Reads the URL on every call, so that a test can change a fault with `history.replaceState`. */
function hasFault(
  kind: 'fail' | 'hang',
  operation: Operation,
  sql: string,
): boolean {
  const fault = new URLSearchParams(location.search).get(kind) ?? '';
  const [faultOperation, sqlFragment = ''] = fault.split(':');
  return faultOperation === operation && sql.includes(sqlFragment);
}

/** Waits while the URL's `hang` option names `operation`, and rejects if `fail` does. */
export async function applyFaults(
  operation: Operation,
  sql = '',
): Promise<void> {
  while (hasFault('hang', operation, sql)) {
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  if (hasFault('fail', operation, sql)) {
    throw new Error(`Simulated failure of operation "${operation}"`);
  }
}
