// Splits long work into batches, so that the caller can show progress and keep the screen responsive.

const BATCH_SIZE = 500;

/** Receives the completed fraction, 0 to 1. Work resumes when it resolves, and stops if it rejects. */
export type ProgressCallback = (fraction: number) => Promise<void> | void;

export async function mapBatches<Item, Result>(
  items: readonly Item[],
  mapBatch: (batch: Item[]) => Result,
  onProgress?: ProgressCallback,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    await onProgress?.(startIndex / items.length);
    results.push(mapBatch(items.slice(startIndex, startIndex + BATCH_SIZE)));
  }
  return results;
}
