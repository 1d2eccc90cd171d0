import { readFile } from 'node:fs/promises';
import { Decoder, Stream } from '@garmin/fitsdk';
import {
  buildCalibratedSamples,
  buildDailyRides,
  buildRide,
  READY_NIGHT,
  REST_NIGHT,
} from '../test/todayFixtures';
import { expect, test } from './support/fixtures';

async function openAfterNight(app, night, options) {
  await app.openOnboarded(options);
  await app.runAction('setHealthState', { healthState: 'granted', samples: buildCalibratedSamples(night) });
}

test('acceptance check 3: the day after a 100 TSS ride shows CTL 2.4, ATL 14.3 and TSB −11.9', async ({
  app,
}) => {
  await app.openOnboarded();
  await app.tapButton('Add manually');
  await app.fillFields({ 'Duration, hours': '1', 'Average power': '250' });
  await app.tapButton(/^Save/);
  await expect(app.getByText('Done for today')).toBeVisible();

  await app.runAction('setNow', new Date(2027, 0, 13, 7).toISOString());

  await expect(app.getByLabel(/^Fitness CTL: 2\.4,/)).toBeVisible();
  await expect(app.getByLabel(/^Fatigue ATL: 14\.3,/)).toBeVisible();
  await expect(app.getByLabel(/^Form TSB: −11\.9,/)).toBeVisible();
});

test('acceptance check 7: denied permission shows the banner and a band from TSB only', async ({ app }) => {
  await openAfterNight(app, READY_NIGHT);
  await app.addActivities(buildRide(1));
  await expect(app.getByText('Ready')).toBeVisible();

  await app.runAction('setHealthState', { healthState: 'denied' });

  await expect(app.getByText('HRV and sleep unavailable')).toBeVisible();
  // (−11.9 + 30) / 40 is 45%.
  await expect(app.getByText('45')).toBeVisible();
  await expect(app.getByText('Easy')).toBeVisible();
  await expect(app.getByText(/^From form alone/)).toBeVisible();
});

test('the unavailable banner opens the health settings', async ({ app, page }) => {
  await app.openOnboarded();
  await app.tapButton('Settings');
  await expect(page.getByRole('heading', { name: /Health/ }).first()).toBeVisible();
});

test('a failed sync is reported until a retry succeeds', async ({ app, page }) => {
  await openAfterNight(app, READY_NIGHT);
  await app.runAction('setHealthState', { healthState: 'failing' });
  await app.tapButton('Refresh health data');
  await expect(app.getByText('Health sync failed')).toBeVisible();

  await page.evaluate(() => globalThis.formline.context.healthSource.setState('granted'));
  await app.tapButton('Retry');

  await expect(app.getByText('Health sync failed')).toBeHidden();
});

test('a check-in gives an athlete without data a score and a workout', async ({ app }) => {
  await app.openOnboarded();
  await app.tapButton(/^Morning check-in/);
  await app.fillFields({ 'Sleep, hours': '5', 'Sleep, minutes': '36' });
  await app.tapButton('Save');

  await expect(app.getByText('70')).toBeVisible();
  await expect(app.getByText(/^Z3 tempo/)).toBeVisible();
});

test('clearing a typed value returns to the synced one', async ({ app }) => {
  await openAfterNight(app, READY_NIGHT);
  await app.tapButton(/^Recovery/);
  await app.tapButton(/^Morning check-in/);
  await expect(app.getByText('Synced: 8 h 00 min')).toBeVisible();
  await app.fillFields({ 'Sleep, hours': '4' });
  await app.tapButton('Save');
  await expect(app.getByText('21.4 of 42.9 points')).toBeVisible();

  await app.tapButton(/^Morning check-in/);
  await app.fillFields({ 'Sleep, hours': '', 'Sleep, minutes': '' });
  await app.tapButton('Save');

  await expect(app.getByText('42.9 of 42.9 points')).toBeVisible();
});

test('a day off survives a reload and can be withdrawn', async ({ app }) => {
  await app.openOnboarded();
  await app.addActivities(...buildDailyRides(5));
  await app.tapButton('Take the day off');
  await expect(app.getByText('Day off')).toBeVisible();

  await app.open();
  await app.tapButton('Train gently instead');

  await expect(app.getByText('Z1 30 min or a day off')).toBeVisible();
});

test('a new night regenerates the workout', async ({ app }) => {
  await openAfterNight(app, READY_NIGHT);
  await expect(app.getByText(/^Z4 intervals/)).toBeVisible();
  await app.runAction('setHealthState', { samples: buildCalibratedSamples(REST_NIGHT) });
  await expect(app.getByText(/^Ride · up to 20\sTSS/)).toBeVisible();
});

test('an unrated activity can be rated from Today', async ({ app, page }) => {
  await app.openOnboarded();
  await app.addActivities(buildRide(1, null));
  await app.tapButton('Rate');
  await page.getByRole('radio', { name: /^10/ }).tap();

  await expect(app.getByLabel(/^Fatigue ATL: 14\.3,/)).toBeVisible();
  await expect(app.getByText('1 unrated activity')).toBeHidden();
});

test('the exported workout decodes to the steps and watts on the screen', async ({ app, page }) => {
  await openAfterNight(app, READY_NIGHT, { profile: { startingWeeklyHours: 8 } });
  await app.tapButton(/^Today’s workout/);
  await expect(app.getByText(/^232–258\sW$/)).toHaveCount(3);

  const downloadPromise = page.waitForEvent('download');
  await app.tapButton('Send to watch or head unit');
  const bytes = await readFile(await (await downloadPromise).path());
  const { messages, errors } = new Decoder(Stream.fromByteArray([...bytes])).read();

  expect(errors).toEqual([]);
  expect(messages.workoutStepMesgs.map(({ durationTime }) => durationTime / 60)).toEqual([
    10, 5, 10, 4, 10, 4, 10, 7,
  ]);
  // A custom power target is stored as watts plus 1000.
  expect(messages.workoutStepMesgs[2]).toMatchObject({
    wktStepName: 'Threshold 1 of 3',
    targetType: 'power',
    customTargetValueLow: 1232,
    customTargetValueHigh: 1258,
  });
});

test.describe('with motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('the ring fills to the score', async ({ app, page }) => {
    await openAfterNight(app, { hrvMs: 51, sleepMin: 240 });
    // A score of 50 leaves half of the circumference, 295.3, empty.
    await expect(page.locator('circle[stroke-dashoffset]')).toHaveAttribute('stroke-dashoffset', /^147\.6/);
  });
});
