import { buildTestStream } from '../test/builders';
import { openActivity } from './support/activitySteps';
import { expect, test } from './support/fixtures';

// Every activity lasts one hour and starts on Monday 11 January, the day before the clock's date.
const RIDE = { avgPowerW: 250 };

async function openWithActivity(app, activity) {
  await app.openOnboarded();
  await app.addActivities(activity);
}

async function openThresholdForm(app, buttonName) {
  await app.openTab('Settings');
  await app.tapButton(/^Thresholds/);
  await app.tapButton(buttonName);
}

/** Fills and saves the open threshold form, and returns to the Settings tab. */
async function saveThresholds(app, textsByLabel) {
  await app.fillFields(textsByLabel);
  await app.tapButton('Save');
  await expect(app.getByText('Threshold history')).toBeVisible();
  await app.tapButton('Back');
}

async function expectActivityStat(app, statLabel) {
  await openActivity(app, /^Morning (ride|run|swim)/);
  await expect(app.getByLabel(statLabel)).toBeVisible();
}

async function expectTrends(app, { ctl, atl }) {
  await app.openTab('Trends');
  await expect(app.getByLabel(`Fitness CTL: ${ctl}`).last()).toBeVisible();
  await expect(app.getByLabel(`Fatigue ATL: ${atl}`).last()).toBeVisible();
}

test('acceptance check 8: editing FTP from 250 to 200 makes the ride 156.3 and updates Trends', async ({
  app,
}) => {
  await openWithActivity(app, RIDE);
  await expectTrends(app, { ctl: '2.3', atl: '12.2' });
  await openThresholdForm(app, /^From the start/);
  await saveThresholds(app, { 'FTP (optional)': '200' });
  await expectTrends(app, { ctl: '3.6', atl: '19.1' });
  await expectActivityStat(app, 'TSS · from power: 156.3');
});

test('acceptance check 8: adding FTP 200 before the ride makes it 156.3 and updates Trends', async ({
  app,
}) => {
  await openWithActivity(app, RIDE);
  await expectTrends(app, { ctl: '2.3', atl: '12.2' });
  await openThresholdForm(app, 'Add thresholds');
  await app.getByLabel('Effective from').fill('2027-01-04');
  await saveThresholds(app, { 'FTP (optional)': '200' });
  await expectTrends(app, { ctl: '3.6', atl: '19.1' });
  await expectActivityStat(app, 'TSS · from power: 156.3');
});

test('a threshold that starts after a ride leaves its TSS', async ({ app }) => {
  await openWithActivity(app, RIDE);
  await openThresholdForm(app, 'Add thresholds');
  await saveThresholds(app, { 'FTP (optional)': '200' });
  await expectActivityStat(app, 'TSS · from power: 100.0');
});

test('a run FTP scores a run by its power', async ({ app }) => {
  await openWithActivity(app, {
    sport: 'run',
    source: 'fit',
    externalKey: 'run',
    stream: buildTestStream(3600, { powerW: 270, hr: 150 }),
  });
  await openThresholdForm(app, /^From the start/);
  await saveThresholds(app, { 'Run FTP (optional)': '300' });
  await expectActivityStat(app, 'TSS · from power: 81.0');
});

test('a swim threshold pace scores a swim without heart rate by IF cubed', async ({ app }) => {
  await openWithActivity(app, { sport: 'swim', distanceM: 3000, rpe: 5 });
  await openThresholdForm(app, /^From the start/);
  await saveThresholds(app, {
    'Swim threshold pace /100 m (optional), minutes': '1',
    'Swim threshold pace /100 m (optional), seconds': '48',
  });
  await expectActivityStat(app, 'TSS · from pace: 72.9');
});

test('8 weekly hours start the load series at 56', async ({ app }) => {
  await openWithActivity(app, RIDE);
  await app.openTab('Settings');
  await app.tapButton(/^Profile/);
  await app.fillFields({ 'Weekly training': '8' });
  await app.tapButton('Save');
  await expectTrends(app, { ctl: '55.7', atl: '53.4' });
});

test('imperial units apply to an activity', async ({ app }) => {
  await openWithActivity(app, { ...RIDE, distanceM: 32_187 });
  await app.openTab('Settings');
  await app.getByText('Imperial').tap();
  await expectActivityStat(app, 'Distance: 20.0 mi');
});

test('the light theme overrides a dark system and survives a reload', async ({ app, page }) => {
  const title = page.getByRole('heading', { name: 'Settings' });
  await app.openOnboarded();
  await app.openTab('Settings');
  await app.getByText('Light').tap();
  await expect(title).toHaveCSS('color', 'rgb(13, 31, 45)');
  await app.open();
  await app.openTab('Settings');
  await expect(title).toHaveCSS('color', 'rgb(13, 31, 45)');
});
