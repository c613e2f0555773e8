import type { ReactNode } from 'react';
import { generateLog } from './sampleData/generateLog';
import { SAMPLE_SEASON } from './sampleData/profiles';
import { toStorageEntries } from './sampleData/toStorageEntries';
import { getSwitch, setSwitch, SWITCHES, type SwitchName } from './standIns/switches';

export function DevPanel(): ReactNode {
  return (
    <aside className="dev-panel" aria-label="Dev panel">
      <strong>Dev panel</strong>
      <small>Each button replaces the log. Loading also unlocks the app.</small>
      <button onClick={() => loadLog(SAMPLE_SEASON.runCount)}>Load a sample season</button>
      <button onClick={() => loadLog(5000)}>Load 5,000 runs</button>
      <button onClick={() => restartWith(new Map())}>Reset</button>
      {(Object.keys(SWITCHES) as SwitchName[]).map((name) => (
        <label key={name}>
          {SWITCHES[name].label}
          <select defaultValue={getSwitch(name)} onChange={(event) => setSwitch(name, event.target.value)}>
            {SWITCHES[name].values.map((value) => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
    </aside>
  );
}

async function loadLog(runCount: number): Promise<void> {
  restartWith(await toStorageEntries(generateLog(runCount, SAMPLE_SEASON.seed)));
}

function restartWith(entries: Map<string, string>): void {
  localStorage.clear();
  entries.forEach((value, key) => localStorage.setItem(key, value));
  location.reload();
}
