// A set of records stored in pages, one record per line. A change rewrites only the pages that it touches.

import { nanoid } from '@reduxjs/toolkit';
import chunk from 'lodash/chunk';
import type { ReadFailures } from '../storageStatusSlice';
import type { PageStorage } from './pageStorage';
import { decodeLine, encodeLine, type RecordCodec, type StoredRecord } from './recordLine';

// Lines are ASCII, so lengths are byte counts. The gap between the two lets records grow in place,
// and their sum keeps a save that moves a record under 64 KB.
const PAGE_FILL_LENGTH = 24_000;
const PAGE_MAX_LENGTH = 32_000;
const PUT_BATCH_SIZE = 1000;

interface Page {
  key: string;
  entries: Entry[];
  length: number;
}

interface Entry {
  page: Page;
  line: string;
}

/** Methods must not run concurrently; LogStorage serialises them. */
export class PagedTable<Item extends StoredRecord> {
  readonly readFailures: ReadFailures = { recordCount: 0, pageCount: 0 };
  /** Readable pages only, so a page that could not be read is never written. */
  private readonly pages: Page[] = [];
  private readonly entriesById = new Map<string, Entry & { record: Item }>();
  private readonly dirtyPages = new Set<Page>();
  /** Older copies of records that are also stored in another page. */
  private readonly supersededEntries: Entry[] = [];

  constructor(
    private readonly storage: PageStorage,
    private readonly keyPrefix: string,
    private readonly codec: RecordCodec<Item>,
  ) {}

  async load(allKeys: readonly string[]): Promise<Item[]> {
    // One read at a time: AsyncStorage on Android fails a whole batch if one row is bad.
    for (const key of allKeys.filter((candidate) => candidate.startsWith(this.keyPrefix)).sort()) {
      const lines = await this.storage.readLines(key);
      if (lines) this.loadPage(key, lines);
      else this.readFailures.pageCount += 1;
    }
    return [...this.entriesById.values()].map((entry) => entry.record);
  }

  async put(records: readonly Item[]): Promise<void> {
    if (records.length === 0) return;
    for (const batch of chunk(records, PUT_BATCH_SIZE)) {
      for (const record of batch) this.stageRecord(record);
      await this.writeDirtyPages();
    }
    await this.removeSuperseded();
  }

  async remove(ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return;
    for (const id of ids) {
      const entry = this.entriesById.get(id);
      if (entry) this.stageRemoval(entry);
      this.entriesById.delete(id);
    }
    await this.writeDirtyPages();
  }

  /** Call only when the newer copies are on disk. */
  async removeSuperseded(): Promise<void> {
    for (const entry of this.supersededEntries.splice(0)) this.stageRemoval(entry);
    await this.writeDirtyPages();
  }

  private loadPage(key: string, lines: string[]): void {
    const page = this.addPage(key);
    for (const line of lines) {
      const record = decodeLine(line, this.codec);
      if (!record) {
        appendEntry({ page, line });
        this.readFailures.recordCount += 1;
        continue;
      }
      const entry = appendEntry({ page, line, record });
      const duplicate = this.entriesById.get(record.id);
      if (duplicate && (duplicate.record.updatedAt ?? 0) > (record.updatedAt ?? 0)) {
        this.supersededEntries.push(entry);
      } else {
        if (duplicate) this.supersededEntries.push(duplicate);
        this.entriesById.set(record.id, entry);
      }
    }
  }

  private stageRecord(record: Item): void {
    const line = encodeLine(record, this.codec);
    const existing = this.entriesById.get(record.id);
    const growth = line.length - (existing?.line.length ?? 0);
    if (existing && existing.page.length + growth <= PAGE_MAX_LENGTH) {
      existing.page.length += growth;
      existing.line = line;
      existing.record = record;
      this.dirtyPages.add(existing.page);
      return;
    }
    if (existing) this.supersededEntries.push(existing);
    const page = this.getPageWithRoom(line.length);
    this.entriesById.set(record.id, appendEntry({ page, line, record }));
    this.dirtyPages.add(page);
  }

  private stageRemoval(entry: Entry): void {
    const { page, line } = entry;
    page.entries.splice(page.entries.indexOf(entry), 1);
    page.length -= line.length + 1;
    this.dirtyPages.add(page);
  }

  private getPageWithRoom(lineLength: number): Page {
    const page = this.pages.findLast((candidate) => candidate.length + lineLength < PAGE_FILL_LENGTH);
    if (page) return page;
    // Keys sort by creation. The random suffix rules out reusing the key of a page that was not listed.
    const sequence = String(this.pages.length).padStart(5, '0');
    return this.addPage(`${this.keyPrefix}${Date.now()}-${sequence}-${nanoid(6)}`);
  }

  private addPage(key: string): Page {
    const page: Page = { key, entries: [], length: 0 };
    this.pages.push(page);
    return page;
  }

  private async writeDirtyPages(): Promise<void> {
    for (const page of this.dirtyPages) {
      const lines = page.entries.map((entry) => entry.line);
      await this.storage.writeLines(page.key, lines);
    }
    this.dirtyPages.clear();
  }
}

function appendEntry<NewEntry extends Entry>(entry: NewEntry): NewEntry {
  entry.page.entries.push(entry);
  entry.page.length += entry.line.length + 1;
  return entry;
}
