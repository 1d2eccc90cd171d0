import { buildTestStream } from '../test/builders';
import { buildPointSample, buildSleepSample, getLocalInstant } from '../test/health/syncFixtures';
import { dragFinger } from './support/dragFinger';
import { expect, test } from './support/fixtures';
import { getChart, planRace, selectOption } from './support/trends';

// Today is Tuesday 12 January 2027, so the default range of 3 months starts on Wednesday 14 October.
const RANGE_START_OFFSET = -90;

/** A manual one-hour ride of 100 TSS. */
const buildRide = (dayOffset) => ({ startAt: getLocalInstant(dayOffset, 10), avgPowerW: 250 });

async function openTrends(app, ...activities) {
  await app.openOnboarded();
  await app.addActivities(...activities);
  await app.openTab('Trends');
}

test('Trends offers to add activities when there are none', async ({ app }) => {
  await openTrends(app);
  await expect(app.getByText('No trends yet')).toBeVisible();
  await expect(app.getByLabel('Add manually').last()).toBeVisible();
});

test('an activity that is added while Trends is hidden shows on the return', async ({ app }) => {
  await openTrends(app);
  await expect(app.getByText('No trends yet')).toBeVisible();
  await app.openTab('Today');
  await app.addActivities(buildRide(-1));
  await app.openTab('Trends');
  await expect(app.getByText('Weekly TSS')).toBeVisible();
});

test('a tap on the fitness chart shows that day’s values', async ({ app, page }) => {
  await openTrends(app, buildRide(RANGE_START_OFFSET));
  await getChart(page, 'Fitness and form').tap({ position: { x: 2, y: 60 } });
  await expect(app.getByText('Wed 14 Oct 2026 · end of day')).toBeVisible();
  await expect(app.getByLabel('Fitness CTL: 2.4')).toBeVisible();
  await expect(app.getByLabel('Fatigue ATL: 14.3')).toBeVisible();
});

test('a slow tap also moves the cursor', async ({ app, page }) => {
  await openTrends(app, buildRide(RANGE_START_OFFSET));
  await getChart(page, 'Fitness and form').click({ position: { x: 2, y: 60 }, delay: 900 });
  await expect(app.getByText('Wed 14 Oct 2026 · end of day')).toBeVisible();
});

test('a horizontal drag moves the cursor', async ({ app, page }) => {
  await openTrends(app, buildRide(RANGE_START_OFFSET));
  await dragFinger(page, getChart(page, 'Fitness and form'), [-160, 0]);
  await expect(app.getByText('Wed 14 Oct 2026 · end of day')).toBeVisible();
});

test('a day before the first activity has no data, not zero', async ({ app, page }) => {
  await openTrends(app, buildRide(-1));
  await getChart(page, 'Fitness and form').tap({ position: { x: 2, y: 60 } });
  await expect(app.getByLabel('Fitness CTL: no data')).toBeVisible();
  await expect(app.getByText(/^Your history starts on 11 Jan/)).toBeVisible();
});

test('a vertical drag scrolls and leaves the cursor', async ({ app, page }) => {
  await openTrends(app, buildRide(-1));
  await dragFinger(page, getChart(page, 'Fitness and form'), [0, -250]);
  await expect(app.getByText('Fitness and form')).not.toBeInViewport();
  await expect(app.getByText('Tue 12 Jan · end of day')).toBeVisible();
});

test('the range survives a reload', async ({ app, page }) => {
  await openTrends(app, buildRide(-200));
  await selectOption(page, '1 year');
  await expect(app.getByText('Weekly TSS')).toBeVisible();
  await app.open();
  await app.openTab('Trends');
  await expect(page.getByRole('radio', { name: '1 year' })).toBeChecked();
});

test('activities older than the range lead to their period, and back', async ({ app }) => {
  await openTrends(app, { startAt: new Date(2014, 7, 14, 10).toISOString(), avgPowerW: 250 });
  await expect(app.getByText('Your last activity was on 14 Aug 2014.')).toBeVisible();
  await app.tapButton('Show that period');
  await expect(app.getByText('Thu 14 Aug 2014 · end of day')).toBeVisible();
  await app.tapButton('Show today');
  await expect(app.getByText('No activities in the last 3 months')).toBeVisible();
});

test('a tap on a week shows its TSS by sport', async ({ app, page }) => {
  const run = { startAt: getLocalInstant(RANGE_START_OFFSET + 1, 10), sport: 'run', rpe: 5 };
  await openTrends(app, buildRide(RANGE_START_OFFSET), run);
  await getChart(page, 'Weekly TSS').tap({ position: { x: 8, y: 60 } });
  await expect(app.getByLabel('Week of 12 Oct: 125 TSS')).toBeVisible();
  await expect(app.getByLabel('Run: 25')).toBeVisible();
});

test('the ramp rate is the change of fitness over 7 days', async ({ app }) => {
  await openTrends(app, buildRide(-1));
  await expect(app.getByLabel('This week: +2.3 CTL')).toBeVisible();
  await expect(app.getByText('Sustainable')).toBeVisible();
});

test('a recorded ride adds VO2max and time in zones', async ({ app }) => {
  await openTrends(app, {
    source: 'fit',
    externalKey: 'ride',
    stream: buildTestStream(600, { powerW: 280 }),
  });
  await expect(app.getByLabel('Ride: 50.2')).toBeVisible();
  await expect(app.getByLabel('Z5: 0:10')).toBeVisible();
});

test('manual entries alone explain the missing VO2max and show no zones or recovery', async ({
  app,
  page,
}) => {
  await openTrends(app, buildRide(-1));
  await expect(app.getByText(/^No estimate in this period/)).toBeVisible();
  await expect(getChart(page, 'Time in zones')).toBeHidden();
  await expect(page.getByRole('radiogroup', { name: 'Recovery metric' })).toBeHidden();
});

test('the recovery card switches between its metrics', async ({ app, page }) => {
  const hrvSamples = [52, 54, 54, 54, 55, 55, 57, 59, 66].map((hrvMs, index) =>
    buildPointSample(`hrv${index}`, index - 8, 'hrvSdnn', hrvMs),
  );
  const samples = [
    ...hrvSamples,
    buildSleepSample('sleep', 0, -2, 6),
    buildPointSample('hr', 0, 'restingHr', 48),
  ];
  await openTrends(app);
  await app.runAction('setHealthState', { healthState: 'granted', samples });
  await expect(app.getByLabel('SDNN normal range: 53–57 ms')).toBeVisible();
  await selectOption(page, 'Sleep');
  await expect(app.getByLabel('Tue 12 Jan: 8:00 h')).toBeVisible();
  await selectOption(page, 'Rest HR');
  await expect(app.getByLabel('Tue 12 Jan: 48 bpm')).toBeVisible();
  await selectOption(page, 'Score');
  await expect(app.getByLabel('Tue 12 Jan: 100')).toBeVisible();
});

test('the fitness chart continues to race day', async ({ app, page }) => {
  await openTrends(app, buildRide(-1));
  await planRace(app, 'Spring 10K', '2027-03-07');
  await expect(app.getByText('Edit race').last()).toBeVisible();
  await dragFinger(page, getChart(page, 'Fitness and form'), [160, 0]);
  await expect(app.getByText('Sun 7 Mar · race day · planned')).toBeVisible();
});
