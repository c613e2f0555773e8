// Reads and writes page text on AsyncStorage, with retries and the workarounds that iOS needs.

import type { KeyValueStorage } from '../../services/keyValueStorage';

const READ_ATTEMPT_COUNT = 3;
const WRITE_FAILURES_BEFORE_REPORT = 3;
const FIRST_RETRY_DELAY_MS = 200;
const MAX_RETRY_DELAY_MS = 5000;
// iOS inlines shorter values in its manifest, and deletes a value's file before it writes that manifest.
const MIN_PAGE_LENGTH = 1025;
const MANIFEST_REFRESH_KEY = 'ringbook-manifest-refresh';

export class PageStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onWriteStatusChange: (isFailing: boolean) => void,
  ) {}

  /** Resolves with null if the keys cannot be listed. */
  listKeys(): Promise<readonly string[] | null> {
    return readWithRetries(() => this.storage.getAllKeys());
  }

  /** Resolves with null if the page cannot be read. */
  async readLines(key: string): Promise<string[] | null> {
    const text = await readWithRetries(() => this.storage.getItem(key));
    return text ? text.trimEnd().split('\n').filter(Boolean) : null;
  }

  /** Never rejects: retries with exponential backoff until the page is on disk. */
  async writeLines(key: string, lines: string[]): Promise<void> {
    const text = `${lines.join('\n')}\n`.padEnd(MIN_PAGE_LENGTH);
    let failureCount = 0;
    while (!(await this.tryWrite(key, text, failureCount > 0))) {
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
      failureCount += 1;
      if (failureCount === WRITE_FAILURES_BEFORE_REPORT) this.onWriteStatusChange(true);
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
    if (failureCount >= WRITE_FAILURES_BEFORE_REPORT) this.onWriteStatusChange(false);
  }

  private async tryWrite(key: string, text: string, isRetry: boolean): Promise<boolean> {
    try {
      await this.storage.setItem(key, text);
      // After a failed manifest write, iOS skips the manifest on a retry. A short value forces it out.
      if (isRetry) await this.storage.setItem(MANIFEST_REFRESH_KEY, key);
      return true;
    } catch {
      return false;
    }
  }
}

async function readWithRetries<Value>(
  read: () => Promise<Value>,
  attemptCount = READ_ATTEMPT_COUNT,
): Promise<Value | null> {
  try {
    return await read();
  } catch {
    return attemptCount > 1 ? readWithRetries(read, attemptCount - 1) : null;
  }
}
