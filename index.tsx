// uuid needs crypto.getRandomValues, which Hermes lacks, so this import comes first.
import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { blocker } from '@/adapters/blocker';
import { DatePicker } from '@/adapters/DatePicker';
import { getDeviceLocale } from '@/adapters/deviceLocale';
import { fileTransfer } from '@/adapters/fileTransfer';
import { createNotifier } from '@/adapters/notifier';
import { sqliteDriver } from '@/adapters/sqliteDriver';
import { App } from '@/App';
import type { Dependencies } from '@/types/dependencies';

const dependencies: Dependencies = {
  databaseDriver: sqliteDriver,
  keyValueStore: AsyncStorage,
  blocker,
  notifier: createNotifier(),
  fileTransfer,
  getDeviceLocale,
  DatePicker,
};

registerRootComponent(() => <App dependencies={dependencies} />);
