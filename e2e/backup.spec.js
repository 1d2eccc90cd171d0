import {
  confirmDeletion,
  launchWithDamagedDatabase,
  openSettingsRow,
  pickBackup,
  saveBackup,
} from './support/backup';
import { expect, test } from './support/fixtures';

const BACKUP_ROW = /^Backup and restore/;

test.beforeEach(async ({ app }) => {
  await app.openOnboarded({ threshold: { ftpW: 263 } });
  await app.addActivities({ rpe: 5 }, { rpe: 7, startAt: new Date(2027, 0, 9, 10).toISOString() });
});

async function expectOriginalData(app) {
  await app.openTab('Settings');
  await expect(app.getByLabel('FTP: 263 W')).toBeVisible();
  await app.tapButton(BACKUP_ROW);
  await expect(app.getByLabel('Activities: 2')).toBeVisible();
}

test('a backup survives Delete all data and restores from onboarding', async ({ page, app }) => {
  await openSettingsRow(app, 'Delete all data');
  const bytes = await saveBackup(page, app, 'Save a backup first');
  await confirmDeletion(app);
  await pickBackup(page, app, bytes);
  await expect(app.getByText('Training from 9 Jan 2027 to 11 Jan 2027')).toBeVisible();
  await app.tapButton('Restore');
  await expect(app.getByText('Backup restored')).toBeVisible();
  await app.open();
  await expectOriginalData(app);
});

test('Delete all data leaves nothing for the next launch or the next athlete', async ({ app }) => {
  await openSettingsRow(app, 'Delete all data');
  await confirmDeletion(app);
  await expect(app.getByText('All data deleted')).toBeVisible();
  await app.openOnboarded();
  await openSettingsRow(app, BACKUP_ROW);
  await expect(app.getByLabel('Activities: 0')).toBeVisible();
});

test('a restore from Settings replaces newer data on every screen', async ({ page, app }) => {
  await openSettingsRow(app, BACKUP_ROW);
  const bytes = await saveBackup(page, app, 'Save a backup');
  await app.addActivities({ rpe: 3, startAt: new Date(2027, 0, 5, 10).toISOString() });
  await expect(app.getByLabel('Activities: 3')).toBeVisible();
  await pickBackup(page, app, bytes);
  await app.tapButton('Replace my data');
  await expectOriginalData(app);
});

test('a truncated backup is refused and changes nothing', async ({ page, app }) => {
  await openSettingsRow(app, BACKUP_ROW);
  const bytes = await saveBackup(page, app, 'Save a backup');
  await pickBackup(page, app, bytes.subarray(0, 20_000));
  await expect(app.getByText(/^This backup is damaged or incomplete/)).toBeVisible();
  await app.open();
  await expectOriginalData(app);
});

test('a backup replaces a database that cannot be opened', async ({ page, app }) => {
  await openSettingsRow(app, BACKUP_ROW);
  const bytes = await saveBackup(page, app, 'Save a backup');
  await launchWithDamagedDatabase(page, app);
  await pickBackup(page, app, bytes);
  await app.tapButton('Replace my data');
  await expectOriginalData(app);
});

test('an athlete without a backup can start again', async ({ page, app }) => {
  await launchWithDamagedDatabase(page, app);
  await app.tapButton('Start again with no data');
  await confirmDeletion(app);
  await expect(app.getByText('Get started')).toBeVisible();
});

test('a missing confirmation brings its field into view on a small phone', async ({ page, app }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openSettingsRow(app, 'Delete all data');
  await app.tapButton('Delete everything');
  await expect(app.getByText('Type DELETE to delete your data')).toBeInViewport();
});
