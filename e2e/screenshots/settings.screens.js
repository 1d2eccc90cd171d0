import { captureScreen, captureState } from '../support/captureScreen';
import { test } from '../support/fixtures';

const TRIATHLETE = {
  profile: { sports: ['ride', 'run', 'swim'], startingWeeklyHours: 8 },
  threshold: { runThresholdPaceSecPerKm: 270, runFtpW: 310, swimThresholdPaceSecPer100m: 105 },
};

test('settings', async ({ app, page }) => {
  await app.openOnboarded(TRIATHLETE);
  await app.openTab('Settings');
  await captureState({ app, page }, 'settings', 'Display');
  for (const [row, name, backLabel] of [
    [/^Profile/, 'profile', 'Cancel'],
    [/^Zones/, 'zones', 'Back'],
    ['Privacy', 'privacy', 'Back'],
    ['About Formline', 'about', 'Back'],
  ]) {
    await app.tapButton(row);
    await captureScreen(page, `settings-${name}`);
    await app.tapButton(backLabel);
  }
});

test('thresholds', async ({ app, page }) => {
  await app.openOnboarded({ threshold: { ftpW: null } });
  await app.openTab('Settings');
  await app.tapButton(/^Zones/);
  await captureState({ app, page }, 'settings-zones-without-ftp', 'Add your FTP to see power zones.');
  await app.tapButton('Change thresholds');
  await app.tapButton('Add thresholds');
  await app.fillFields({ 'FTP (optional)': '700', 'Threshold HR': '195' });
  await app.tapButton('Save');
  await captureState({ app, page }, 'threshold-form-invalid', 'FTP must be 50–600 W');
  await app.fillFields({
    'FTP (optional)': '262',
    'Threshold HR': '171',
    'Run threshold pace /km (optional), minutes': '4',
    'Run threshold pace /km (optional), seconds': '30',
  });
  await app.tapButton('Save');
  await page.getByRole('status').waitFor();
  await page.getByRole('status').waitFor({ state: 'detached' });
  await captureState({ app, page }, 'threshold-history', 'In effect');
  await app.tapButton(/^From the start/);
  await captureState({ app, page }, 'threshold-form', 'Delete thresholds');
  await app.tapButton('Delete thresholds');
  await captureState({ app, page }, 'threshold-delete', 'Delete these thresholds?');
});

test('health status', async ({ app, page }) => {
  await app.openOnboarded();
  await app.openTab('Settings');
  await app.tapButton(/^Health data/);
  await captureState({ app, page }, 'health-not-connected', 'Never synced');
  for (const [healthState, text] of [
    ['denied', 'Access denied'],
    ['empty', 'No recent HRV or sleep'],
    ['granted', 'Connected'],
  ]) {
    await app.runAction('setHealthState', { healthState });
    await captureState({ app, page }, `health-${healthState}`, text);
  }
  await app.runAction('setHealthState', { healthState: 'failing' });
  await app.tapButton('Sync now');
  await captureState({ app, page }, 'health-failing', 'The last sync failed');
});
