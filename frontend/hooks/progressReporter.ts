import type { ProgressCallback } from '../domain/csv/batches';

const MAX_BLOCKING_MS = 40;

/** Publishes progress and yields to the event loop at intervals. Stops the work once `signal` aborts. */
export function createProgressReporter(
  setProgress: (fraction: number) => void,
  signal?: AbortSignal,
): ProgressCallback {
  let lastYieldMs = Date.now();
  return async (fraction) => {
    if (signal?.aborted) throw new Error('signal was aborted');
    if (Date.now() - lastYieldMs < MAX_BLOCKING_MS) return;
    setProgress(fraction);
    await new Promise((resolve) => setTimeout(resolve, 0));
    lastYieldMs = Date.now();
  };
}
