import { readFileSync } from 'node:fs';
import { pickFiles } from './pickFiles';

export async function openSettingsRow(app, rowName) {
  await app.openTab('Settings');
  await app.tapButton(rowName);
}

/** Taps `buttonName` and resolves the bytes of the backup that it saves. */
export async function saveBackup(page, app, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), app.tapButton(buttonName)]);
  return readFileSync(await download.path());
}

export function pickBackup(page, app, bytes) {
  return pickFiles(page, () => app.tapButton('Restore from a backup'), { 'Backup.formline': bytes });
}

export async function confirmDeletion(app) {
  await app.fillFields({ 'Type DELETE to confirm': 'delete' });
  await app.tapButton('Delete everything');
}

/** Damages the database and launches the app again, which shows the startup failure. */
export async function launchWithDamagedDatabase(page, app) {
  await app.runAction('damageDatabase');
  await page.reload();
  await app.getByText('Couldn’t open your data').waitFor();
}
