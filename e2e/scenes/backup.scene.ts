import {
  chooseBackupFile,
  exportBackupFile,
  FIXTURE_FILE,
  openSettings,
} from '../support/backupActions';
import { test } from '../support/sceneFixtures';
import { suspendStatement } from '../support/suspendStatement';

test('export, restore and erase', async ({ app, page, capture }) => {
  await app.open('/?scenario=sample');
  await app.pressButton('Start timer for Inkwell');
  await openSettings(app);

  const resumeExport = await suspendStatement(page, 'FROM transactions WHERE rowid');
  const pendingFile = exportBackupFile(app);
  await app.getText(/^Exporting…/).waitFor();
  await capture('settings-exporting');
  await resumeExport();
  const backupFile = await pendingFile;
  await app.getText(/^Last export: /).waitFor();
  await capture('settings-exported');

  await app.pressButton('Erase all data');
  await capture('erase-confirmation');
  await app.fillField('Type “erase” to confirm', 'erase');
  await capture('erase-confirmed');
  await app.pressButton('Cancel');

  await app.pressButton('Restore a backup');
  await capture('restore-start');
  await chooseBackupFile(app, { ...backupFile, buffer: backupFile.buffer.subarray(0, -20) });
  await app.getText(/^This backup is incomplete/).waitFor();
  await capture('restore-truncated');
  const inconsistentText = backupFile.buffer
    .toString()
    .replace('"shareBp":10000', '"shareBp":9000');
  await chooseBackupFile(app, {
    name: 'Copy of worthwhile-backup-2027-01-21 (edited by hand) (2).json',
    buffer: Buffer.from(inconsistentText),
  });
  await app.getText(/^This backup is inconsistent/).waitFor();
  await capture('restore-inconsistent');
  await chooseBackupFile(app, FIXTURE_FILE);
  await app.getControl('button', 'Replace all data').waitFor();
  await capture('restore-preview');
  await app.pressButton('Replace all data');
  await capture('restore-confirmation');

  const resumeRestore = await suspendStatement(page, 'INSERT INTO transactions');
  await app.pressButton('Replace and restore');
  await app.getText(/^[1-9]\d\s%$/).waitFor();
  await capture('restore-progress');
  await resumeRestore();
  await app.getText('Backup restored').waitFor();
  await capture('restore-result');
});

test('restore into an empty app with failing storage', async ({ app, capture }) => {
  await app.open('/settings?storage=failing');
  await app.pressButton('Restore a backup');
  await chooseBackupFile(app, FIXTURE_FILE);
  await app.getControl('button', 'Restore backup').waitFor();
  await capture('restore-preview-empty');
  await app.pressButton('Restore backup');
  await app.getText('Couldn’t restore the backup').waitFor();
  await capture('restore-failed');
});

test('storage error', async ({ app, page, capture }) => {
  await app.open('/?storage=corrupt');
  await capture('storage-error');
  await app.pressButton('Restore a backup');
  await chooseBackupFile(app, FIXTURE_FILE);
  await app.getControl('button', 'Replace all data').waitFor();
  await capture('restore-preview-unreadable');
  await app.pressButton('Close');

  await page.evaluate(() => {
    File.prototype.arrayBuffer = () => new Promise(() => undefined);
  });
  await app.pressButton('Restore a backup');
  await chooseBackupFile(app, FIXTURE_FILE);
  await app.getControl('progressbar', 'Checking the file').waitFor();
  await capture('restore-checking');
  await app.pressButton('Close');

  await app.pressButton('Try again');
  await app.getText('Your data still won’t open').waitFor();
  await capture('storage-error-repeated');
});
