import { GPX_TEXT } from '../test/archive/buildExports';
import { buildRideFile } from '../test/archive/importFixtures';
import { openActivity, openManualForm, shareCardImage, swipeLeft } from './support/activitySteps';
import { expect, test } from './support/fixtures';
import { fillOnboarding } from './support/onboarding';
import { importFiles } from './support/pickFiles';
import { selectOption } from './support/trends';

const RIDE_FILE = { 'ride.fit': buildRideFile(11, { durationSec: 3600, powerW: 200, hr: 140 }) };

async function onboardAthlete(app) {
  await fillOnboarding(app, { numbers: { 'FTP (optional)': '700' } });
  await app.tapButton('Continue');
  await expect(app.getByText('FTP must be 50–600 W')).toBeVisible();
  await app.fillFields({ 'FTP (optional)': '250' });
  await app.tapButton('Continue');
  await app.tapButton('Connect health data');
  await expect(app.getByText('Add or import activities to see your load.')).toBeVisible();
}

async function addManualRide(app) {
  await openManualForm(app);
  await app.fillFields({ 'Duration, hours': '1', 'Average power': '250' });
  await app.tapButton('Save');
  await app.openTab('Today');
  await app.runAction('setNow', new Date(2027, 0, 13, 7).toISOString());
  await expect(app.getByLabel(/^Fatigue ATL: 14\.3/)).toBeVisible();
}

async function lowerFtp(app) {
  await app.openTab('Settings');
  await app.tapButton(/^Thresholds/);
  await app.tapButton(/^From the start/);
  await app.fillFields({ 'FTP (optional)': '200' });
  await app.tapButton('Save');
  await expect(app.getByText('Threshold history')).toBeVisible();
  await app.tapButton('Back');
  await openActivity(app, /^Morning ride/);
  await expect(app.getByLabel('TSS · from power: 156.3')).toBeVisible();
}

async function shareOpenActivity(app, page) {
  await app.tapButton('Share card');
  await selectOption(page, 'Light');
  expect((await shareCardImage(app, page)).fileName).toMatch(/\.png$/);
  await app.tapButton('Back');
  await app.tapButton('Back');
}

async function deleteManualRide(app, page) {
  await swipeLeft(page, app.getByLabel(/^Morning ride/));
  await app.tapButton('Delete');
  await app.openTab('Trends');
  await expect(app.getByText('No trends yet')).toBeVisible();
}

async function importRideTwice(app, page) {
  await importFiles(page, app, RIDE_FILE);
  await expect(app.getByText('Power zones')).toBeVisible();
  await app.tapButton('Back');
  await importFiles(page, app, { ...RIDE_FILE, 'route.gpx': GPX_TEXT });
  await expect(app.getByLabel('Duplicate: 1')).toBeVisible();
  await expect(app.getByText('Not a FIT file')).toBeVisible();
  await app.tapButton('Done');
}

async function denyHealthAccess(app) {
  await app.openTab('Today');
  await app.runAction('setHealthState', { healthState: 'denied' });
  await expect(app.getByText('HRV and sleep unavailable')).toBeVisible();
}

test('acceptance check 12: every flow works offline and requests only the app’s own assets', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const requestUrls = [];
  context.on('request', (request) => requestUrls.push(request.url()));
  await app.open();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await onboardAthlete(app);
  await addManualRide(app);
  await lowerFtp(app);
  await shareOpenActivity(app, page);
  await deleteManualRide(app, page);
  await importRideTwice(app, page);
  await denyHealthAccess(app);

  expect(requestUrls.filter((url) => /^https?:/.test(url) && !url.startsWith(baseURL))).toEqual([]);
});
