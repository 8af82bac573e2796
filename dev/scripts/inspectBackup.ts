import { countRecords } from '@/domain/recordKinds';
import { prepareRestore } from '@/services/prepareRestore';
import { restoreBackup } from '@/services/restoreBackup';

import { runFileInspector } from './runFileInspector';
import { openNodeContext } from '../node/openNodeContext';

void runFileInspector(async (file) => {
  const context = await openNodeContext();
  const plan = await prepareRestore(context, file);
  await restoreBackup(context, plan);
  // The stored counts would depend on the date, because a restore adds due recurring transactions.
  return countRecords(plan.backup.records);
});
