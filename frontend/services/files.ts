import type { TextFile } from '../domain/csv/readImportFile';

export interface Files {
  /** Resolves when the share sheet closes. Neither platform says whether the file was sent. */
  shareCsv(fileName: string, text: string): Promise<void>;
  /** Resolves with null if the picker is cancelled. */
  pickFile(): Promise<TextFile | null>;
}
