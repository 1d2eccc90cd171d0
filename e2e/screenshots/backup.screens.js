import { confirmDeletion, openSettingsRow, pickBackup, saveBackup } from '../support/backup';
import { captureState } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('backup, restore and Delete all data', async ({ page, app }) => {
  await app.openSampleAthlete();
  await openSettingsRow(app, /^Backup and restore/);
  await captureState({ app, page }, 'backup-none', 'What a backup holds');
  const bytes = await saveBackup(page, app, 'Save a backup');
  await captureState({ app, page }, 'backup-saved', 'Backup saved');

  await pickBackup(page, app, bytes);
  await captureState({ app, page }, 'restore-confirmation', 'Restore this backup?');
  await app.tapButton('Cancel');
  await pickBackup(page, app, bytes.subarray(0, 20_000));
  await captureState({ app, page }, 'restore-refused', 'Couldn’t restore this file');
  await app.tapButton('OK');

  await app.tapButton('Back');
  await app.tapButton('Delete all data');
  await captureState({ app, page }, 'delete-data', 'What will be deleted');
  await app.tapButton('Delete everything');
  await captureState({ app, page }, 'delete-data-invalid', 'Type DELETE to delete your data');
  await confirmDeletion(app);
  await captureState({ app, page }, 'delete-data-done', 'Get started');
  await pickBackup(page, app, bytes);
  await captureState({ app, page }, 'restore-onboarding', 'Restore this backup?');
});

test('a damaged database', async ({ page, app }) => {
  await app.openOnboarded();
  await app.runAction('damageDatabase');
  await app.setDatabaseState('normal', 'profile');
  await captureState({ app, page }, 'render-failure', 'Something went wrong');
  await page.reload();
  await captureState({ app, page }, 'startup-failure', 'Couldn’t open your data');
  await app.tapButton('Start again with no data');
  await captureState({ app, page }, 'startup-start-again', 'Start again with no data?');
});
