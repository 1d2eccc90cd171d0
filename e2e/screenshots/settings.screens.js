import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const TRIATHLETE = {
  profile: { sports: ['ride', 'run', 'swim'], startingWeeklyHours: 8 },
  threshold: { runThresholdPaceSecPerKm: 270, runFtpW: 310, swimThresholdPaceSecPer100m: 105 },
};

test('settings', async ({ app, page }) => {
  await app.openOnboarded(TRIATHLETE);
  await app.openTab('Settings');
  await captureScreen(page, 'settings');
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
  await captureScreen(page, 'settings-zones-without-ftp');
  await app.tapButton('Change thresholds');
  await app.tapButton('Add thresholds');
  await app.fillFields({ 'FTP (optional)': '700', 'Threshold HR': '195' });
  await app.tapButton('Save');
  await captureScreen(page, 'threshold-form-invalid');
  await app.fillFields({
    'FTP (optional)': '262',
    'Threshold HR': '171',
    'Run threshold pace /km (optional), minutes': '4',
    'Run threshold pace /km (optional), seconds': '30',
  });
  await app.tapButton('Save');
  await page.getByRole('status').waitFor();
  await page.getByRole('status').waitFor({ state: 'detached' });
  await captureScreen(page, 'threshold-history');
  await app.tapButton(/^From the start/);
  await captureScreen(page, 'threshold-form');
  await app.tapButton('Delete thresholds');
  await captureScreen(page, 'threshold-delete');
});

test('health status', async ({ app, page }) => {
  await app.openOnboarded();
  await app.openTab('Settings');
  await app.tapButton(/^Health data/);
  await captureScreen(page, 'health-not-connected');
  for (const healthState of ['denied', 'empty', 'granted']) {
    await app.runAction('setHealthState', { healthState });
    await captureScreen(page, `health-${healthState}`);
  }
  await app.runAction('setHealthState', { healthState: 'failing' });
  await app.tapButton('Sync now');
  await captureScreen(page, 'health-failing');
});
