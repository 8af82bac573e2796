import type { ComponentType } from 'react';

import type { Blocker } from './blocker';
import type { DatabaseDriver } from './database';
import type { DatePickerProps } from './datePicker';
import type { DeviceLocale } from './deviceLocale';
import type { FileTransfer } from './fileTransfer';
import type { KeyValueStore } from './keyValueStore';
import type { Notifier } from './notifier';

export interface ServiceDependencies {
  databaseDriver: DatabaseDriver;
  keyValueStore: KeyValueStore;
  blocker: Blocker;
  notifier: Notifier;
  fileTransfer: FileTransfer;
  getDeviceLocale: () => DeviceLocale;
}

/** Everything that differs between the device, the preview and the tests. */
export interface Dependencies extends ServiceDependencies {
  /** Mounted below a date row while that row is being edited. */
  DatePicker: ComponentType<DatePickerProps>;
}
