import {
  chooseBackupFile,
  exportBackupFile,
  FIXTURE_FILE,
  openSettings,
} from './support/backupActions';
import { expect, test } from './support/fixtures';

function parseBackupData({ buffer }: { buffer: Buffer }) {
  const { settings, records } = JSON.parse(buffer.toString());
  return { settings, records };
}

test('an exported file restores the same data after an erase', async ({ app, page }) => {
  await app.open('/settings?scenario=sample');
  const backupFile = await exportBackupFile(app);

  await app.pressButton('Erase all data');
  await app.fillField('Type “erase” to confirm', 'erase');
  await app.pressButton('Erase everything');
  await expect(app.getText('Create your first project')).toBeVisible();

  await app.pressButton('Restore a backup or import');
  await app.pressButton('Restore a backup');
  await chooseBackupFile(app, backupFile);
  await app.pressButton('Restore backup');
  await app.pressButton('Go to Dashboard');
  await expect(app.getText('Inkwell').first()).toBeVisible();
  await expect(page).toHaveURL('/');

  await app.reload();
  await openSettings(app);
  expect(parseBackupData(await exportBackupFile(app))).toEqual(parseBackupData(backupFile));
});

test('a truncated file is refused and changes nothing', async ({ app }) => {
  await app.open('/settings?scenario=sample');
  const backupFile = await exportBackupFile(app);

  await app.pressButton('Restore a backup');
  await chooseBackupFile(app, { ...backupFile, buffer: backupFile.buffer.subarray(0, -20) });
  await expect(app.getText(/^This backup is incomplete or damaged/)).toBeVisible();

  await app.pressButton('Close');
  expect(parseBackupData(await exportBackupFile(app))).toEqual(parseBackupData(backupFile));
});

test('a backup recovers a database that cannot be opened', async ({ app }) => {
  await app.open('/?storage=corrupt');

  await app.pressButton('Restore a backup');
  await chooseBackupFile(app, FIXTURE_FILE);
  await app.pressButton('Replace all data');
  await app.pressButton('Replace and restore');
  await app.pressButton('Go to Dashboard');

  await expect(app.getText('Inkwell').first()).toBeVisible();
});
