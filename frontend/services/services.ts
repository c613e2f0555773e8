// Everything platform-specific that an entry point hands to App.

import type { ComponentType } from 'react';
import type { CalendarDate } from '../domain/calendarDate';
import type { Billing } from './billing';
import type { Device } from './device';
import type { Files } from './files';
import type { KeyValueStorage } from './keyValueStorage';
import type { WatchLink } from './watchLink';

/** The picker is open while it is mounted. */
export interface DatePickerProps {
  title: string;
  initialDate: CalendarDate;
  onPick: (date: CalendarDate) => void;
  onCancel: () => void;
}

export interface Services {
  storage: KeyValueStorage;
  watchLink: WatchLink;
  billing: Billing;
  files: Files;
  device: Device;
  DatePicker: ComponentType<DatePickerProps>;
  createId: () => string;
}
