import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const selectOption = (page, name) => page.getByRole('radio', { name, exact: true }).tap();

async function openTrends(app, text) {
  await app.openTab('Trends');
  await expect(app.getByText(text)).toBeVisible();
}

test('trends of the sample athlete', async ({ app, page }) => {
  await app.openSampleAthlete({ dayCount: 365 });
  await openTrends(app, 'Fitness and form');
  await page.getByRole('slider', { name: /^Fitness and form/ }).tap({ position: { x: 220, y: 60 } });
  await captureScreen(page, 'trends');

  await selectOption(page, '1 year');
  await selectOption(page, 'Sleep');
  await captureScreen(page, 'trends-year');

  await selectOption(page, '6 weeks');
  await selectOption(page, 'Score');
  await app.runAction('saveRace', { name: 'Winter Duathlon', date: '2027-02-14' });
  await page.getByRole('slider', { name: /^Fitness and form/ }).tap({ position: { x: 240, y: 60 } });
  await captureScreen(page, 'trends-race');
});

test('trends with little data', async ({ app, page }) => {
  await app.openOnboarded();
  await openTrends(app, 'No trends yet');
  await captureScreen(page, 'trends-empty');

  await app.addActivities({ startAt: new Date(2014, 7, 14, 10).toISOString(), avgPowerW: 250 });
  await captureScreen(page, 'trends-older');
  await app.tapButton('Show that period');
  await captureScreen(page, 'trends-one-activity');
});
