import { buildRecording } from '../test/buildRecording';
import { openActivity } from './support/activitySteps';
import { expect, test } from './support/fixtures';

const getSprintPower = (second) => (second >= 600 && second < 605 ? 900 : 200);
const buildRun = (speedMps, date) => buildRecording({ speedMps }, { sport: 'run', date, rpe: 6 });

test.beforeEach(({ app }) => app.openOnboarded({ profile: { sports: ['ride', 'run'] } }));

test('a point of the power curve leads to its activity', async ({ app }) => {
  await app.addActivities(
    buildRecording({ powerW: getSprintPower }, { date: '2027-01-05' }),
    buildRecording({ powerW: 250 }),
  );
  await openActivity(app);
  await app.getByLabel(/^Power curve/).tap({ position: { x: 4, y: 40 } });
  await app.tapButton('5 s, previous 90 days: 900 W, 5 Jan');
  await expect(app.getByText('Tuesday 5 January · 10:00')).toBeVisible();
});

test('a run that beats the last 90 days but not an older run is a 90-day best', async ({ app }) => {
  await app.addActivities(buildRun(5, '2026-05-01'), buildRun(3, '2027-01-05'), buildRun(4, '2027-01-11'));
  await openActivity(app);
  await expect(app.getByText('Fastest 1 km, 5 km, 10 km')).toBeVisible();
  await expect(app.getByLabel('5 km, this run: 20:50, New 90-day best')).toBeVisible();
});

test('Trends compares the range with all time in W/kg', async ({ app, page }) => {
  await app.addActivities(
    buildRecording({ powerW: 350 }, { date: '2025-05-01' }),
    buildRecording({ powerW: 280 }),
  );
  await app.openTab('Trends');
  await page.getByRole('radio', { name: 'W/kg' }).tap();
  await expect(app.getByLabel(/^5\smin, this range: 4\.00 W\/kg, 11 Jan$/)).toBeVisible();
  await expect(app.getByLabel(/^5\smin, all time: 5\.00 W\/kg, 1 May 2025$/)).toBeVisible();
});

test('a best time in Trends leads to its run', async ({ app }) => {
  await app.addActivities(buildRun(5, '2026-05-01'), buildRun(4, '2027-01-11'));
  await app.openTab('Trends');
  await app.tapButton('10 km, all time: 33:20, 1 May 2026');
  await expect(app.getByText('Friday 1 May 2026 · 10:00')).toBeVisible();
});

test('Trends says how to get best efforts when there are none', async ({ app }) => {
  await app.addActivities({ avgPowerW: 250 });
  await app.openTab('Trends');
  await expect(app.getByText(/^Import a ride recorded with a power meter/)).toBeVisible();
  await expect(app.getByText(/^Import a recorded run/)).toBeVisible();
});
