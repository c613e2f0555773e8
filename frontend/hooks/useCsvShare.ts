import { useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { getToday } from '../domain/calendarDate';
import type { ProgressCallback } from '../domain/csv/batches';
import { createProgressReporter } from './progressReporter';

interface CsvJob {
  /** Goes between "ringbook" and the date in the file name. */
  fileLabel: string;
  createText(onProgress: ProgressCallback): Promise<string>;
  onShared?(): void;
}

interface CsvShare {
  /** Null when no job is running. */
  progress: number | null;
  failedJob: CsvJob | null;
  shareCsv(job: CsvJob): Promise<void>;
}

/** Builds a CSV file and hands it to the share sheet. */
export function useCsvShare(): CsvShare {
  const { files } = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  const [failedJob, setFailedJob] = useState<CsvJob | null>(null);

  async function shareCsv(job: CsvJob): Promise<void> {
    setFailedJob(null);
    setProgress(0);
    try {
      const text = await job.createText(createProgressReporter(setProgress));
      setProgress(1);
      await files.shareCsv(`ringbook-${job.fileLabel}-${getToday()}.csv`, text);
      job.onShared?.();
    } catch {
      setFailedJob(job);
    }
    setProgress(null);
  }

  return { progress, failedJob, shareCsv };
}
