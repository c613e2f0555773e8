import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { describeImportError, type ImportPlan } from '../domain/csv/importPlan';
import { planImport } from '../domain/csv/planImport';
import type { CsvTable } from '../domain/csv/readImportFile';
import type { ImportOptions } from '../domain/csv/spreadsheet/rowReader';
import { selectLogbook } from '../store/selectors';
import { createProgressReporter } from './progressReporter';
import { useAppStore } from './useStore';

interface PlanOutcome {
  plan: ImportPlan | null;
  problem: string | null;
}

interface ImportPlanState extends PlanOutcome {
  /** While true, `plan` and `problem` belong to earlier options. */
  isPlanning: boolean;
  progress: number;
}

/** Plans the import again whenever `options` change, and abandons a plan that is out of date. */
export function useImportPlan(table: CsvTable, options: ImportOptions): ImportPlanState {
  const { createId } = useServices();
  const store = useAppStore();
  const [progress, setProgress] = useState(0);
  const [outcome, setOutcome] = useState<PlanOutcome & { options?: ImportOptions }>({
    plan: null,
    problem: null,
  });

  useEffect(() => {
    const controller = new AbortController();
    function publishOutcome(plan: ImportPlan | null, problem: string | null): void {
      if (controller.signal.aborted) return;
      setOutcome({ plan, problem, options });
      setProgress(0);
    }
    const onProgress = createProgressReporter(setProgress, controller.signal);
    planImport(
      table,
      options,
      selectLogbook(store.getState()),
      { createId, nowMs: Date.now() },
      onProgress,
    ).then(
      (plan) => publishOutcome(plan, null),
      (error: unknown) => publishOutcome(null, describeImportError(error)),
    );
    return () => controller.abort();
  }, [table, options, store, createId]);

  return { plan: outcome.plan, problem: outcome.problem, isPlanning: outcome.options !== options, progress };
}
