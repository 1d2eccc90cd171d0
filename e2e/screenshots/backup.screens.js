import { confirmDeletion, openSettingsRow, pickBackup, saveBackup } from '../support/backup';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('backup, restore and Delete all data', async ({ page, app }) => {
  await app.openSampleAthlete();
  await openSettingsRow(app, /^Backup and restore/);
  await captureScreen(page, 'backup-none');
  const bytes = await saveBackup(page, app, 'Save a backup');
  await captureScreen(page, 'backup-saved');

  await pickBackup(page, app, bytes);
  await app.getByText('Restore this backup?').waitFor();
  await captureScreen(page, 'restore-confirmation');
  await app.tapButton('Cancel');
  await pickBackup(page, app, bytes.subarray(0, 20_000));
  await app.getByText('Couldn’t restore this file').waitFor();
  await captureScreen(page, 'restore-refused');
  await app.tapButton('OK');

  await app.tapButton('Back');
  await app.tapButton('Delete all data');
  await captureScreen(page, 'delete-data');
  await app.tapButton('Delete everything');
  await captureScreen(page, 'delete-data-invalid');
  await confirmDeletion(app);
  await app.getByText('Get started').waitFor();
  await captureScreen(page, 'delete-data-done');
  await pickBackup(page, app, bytes);
  await app.getByText('Restore this backup?').waitFor();
  await captureScreen(page, 'restore-onboarding');
});

test('a damaged database', async ({ page, app }) => {
  await app.openOnboarded();
  await app.runAction('damageDatabase');
  await app.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'render-failure');
  await page.reload();
  await app.getByText('Couldn’t open your data').waitFor();
  await captureScreen(page, 'startup-failure');
  await app.tapButton('Start again with no data');
  await captureScreen(page, 'startup-start-again');
});
