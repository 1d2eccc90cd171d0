import { openActivity, scrollToActivity, swipeLeft } from './support/activitySteps';
import { expect, test } from './support/fixtures';

const RIDE = { avgPowerW: 250 };
const RUN = { sport: 'run', avgHr: 170, movingSec: 1800, startAt: new Date(2027, 0, 10, 18).toISOString() };

async function openList(app, ...activities) {
  await app.openOnboarded();
  await app.addActivities(...activities);
  await app.openTab('Activities');
}

test('acceptance check 9: deleting the only activity resets the load and empties Trends', async ({
  app,
  page,
}) => {
  await app.openOnboarded();
  await app.addActivities(RIDE);
  await expect(app.getByLabel(/^Fatigue ATL: 14\.3/)).toBeVisible();

  await app.openTab('Activities');
  await swipeLeft(page, app.getByLabel(/^Morning ride/));
  await app.tapButton('Delete');
  await expect(app.getByText('No activities yet')).toBeVisible();

  await app.openTab('Today');
  for (const metric of ['Fitness CTL', 'Fatigue ATL', 'Form TSB']) {
    await expect(app.getByLabel(new RegExp(`^${metric}: 0\\.0`))).toBeVisible();
  }
  await app.openTab('Trends');
  await expect(app.getByText('No trends yet')).toBeVisible();
});

test('the filter keeps the rows and totals of one sport', async ({ app, page }) => {
  await openList(app, RIDE, RUN);
  await page.getByRole('radio', { name: 'Run' }).tap();
  await expect(app.getByText('30 min · 50 TSS')).toBeVisible();
  await expect(app.getByLabel(/^Morning ride/)).toHaveCount(0);
});

test('a cancelled swipe keeps the activity, and its row opens again', async ({ app, page }) => {
  await openList(app, RIDE);
  await swipeLeft(page, app.getByLabel(/^Morning ride/));
  await app.tapButton('Cancel');
  await openActivity(app, /^Morning ride/);
  await expect(app.getByLabel('Moving time: 1:00:00')).toBeVisible();
});

test('a swipe with a mouse does not also open the row', async ({ app, page }) => {
  await openList(app, RIDE);
  const { y } = await app.getByLabel(/^Morning ride/).boundingBox();
  await page.mouse.move(300, y + 30);
  await page.mouse.down();
  await page.mouse.move(150, y + 30, { steps: 8 });
  await page.mouse.up();
  await app.tapButton('Cancel');
  await expect(page.getByRole('heading', { name: 'This week' })).toBeVisible();
});

test('rating an unrated row scores it', async ({ app, page }) => {
  await openList(app, {});
  await app.tapButton('Rate your effort');
  await page.getByRole('radio', { name: '7 of 10' }).tap();
  await expect(app.getByText('1 h 00 min · 49 TSS')).toBeVisible();
});

test('scrolling reaches the earliest activity while few rows are rendered', async ({ app, page }) => {
  const rides = Array.from({ length: 300 }, (_, dayIndex) => ({
    ...RIDE,
    startAt: new Date(2027, 0, 11 - dayIndex, 10).toISOString(),
  }));
  await openList(app, ...rides);
  await scrollToActivity(app, page, /^Morning ride, Wednesday 18 March/);
  expect(await app.getByLabel(/^Morning ride/).count()).toBeLessThan(80);
});
