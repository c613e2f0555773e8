// Settings that decide how the stand-ins behave. They are kept in localStorage, so they survive a reload.

/** The first value of each switch is its default. */
export const SWITCHES = {
  purchase: { label: 'Purchase ends as', values: ['unlocked', 'cancelled', 'failed', 'pending', 'offline'] },
  storeAccount: { label: 'Store account', values: ['has not bought', 'has bought'] },
  sharing: { label: 'Sharing', values: ['works', 'fails'] },
  writes: { label: 'Saving to disk', values: ['works', 'fails'] },
  datePicker: { label: 'Date picker', values: ['works', 'crashes'] },
} as const;

export type SwitchName = keyof typeof SWITCHES;

const STORAGE_KEY_PREFIX = 'ringbook-dev:';

export function getSwitch<Name extends SwitchName>(name: Name): (typeof SWITCHES)[Name]['values'][number] {
  const { values } = SWITCHES[name];
  return values.find((value) => value === localStorage.getItem(getSwitchKey(name))) ?? values[0];
}

export function setSwitch(name: SwitchName, value: string): void {
  localStorage.setItem(getSwitchKey(name), value);
}

export function getSwitchKey(name: SwitchName): string {
  return STORAGE_KEY_PREFIX + name;
}
