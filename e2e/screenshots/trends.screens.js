import { captureScreen, captureState } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getChart, planRace, selectOption } from '../support/trends';

async function openTrends(app, text) {
  await app.openTab('Trends');
  await expect(app.getByText(text)).toBeVisible();
}

test('trends of the sample athlete', async ({ app, page }) => {
  await app.openSampleAthlete({ dayCount: 365 });
  await openTrends(app, 'Fitness and form');
  await getChart(page, 'Fitness and form').tap({ position: { x: 220, y: 60 } });
  await captureScreen(page, 'trends');

  await selectOption(page, '1 year');
  await selectOption(page, 'Sleep');
  await captureScreen(page, 'trends-year');

  await selectOption(page, '6 weeks');
  await selectOption(page, 'Score');
  await planRace(app, 'Winter Duathlon', '2027-02-14');
  await getChart(page, 'Fitness and form').tap({ position: { x: 240, y: 60 } });
  await captureState({ app, page }, 'trends-race', 'Edit race');
});

test('trends with little data', async ({ app, page }) => {
  await app.openOnboarded();
  await openTrends(app, 'No trends yet');
  await captureScreen(page, 'trends-empty');

  await app.addActivities({ startAt: new Date(2014, 7, 14, 10).toISOString(), avgPowerW: 250 });
  await captureState({ app, page }, 'trends-older', 'Show that period');
  await app.tapButton('Show that period');
  await captureState({ app, page }, 'trends-one-activity', 'Show today');
});

test('trends after a break', async ({ app, page }) => {
  await app.openSampleAthlete({ dayCount: 30 });
  await app.runAction('setNow', new Date(2027, 2, 1, 8).toISOString());
  await openTrends(app, 'Fitness and form');
  await selectOption(page, '6 weeks');
  await captureState({ app, page }, 'trends-break', /^No activities in the last 6/);
});
