import {
  buildCalibratedSamples,
  buildDailyRides,
  buildNightSamples,
  buildRide,
  READY_NIGHT,
  REST_NIGHT,
} from '../../test/todayFixtures';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { planRace } from '../support/trends';

const WEEKLY_POWERS_W = [215, 150, 235, 0, 190, 260, 170];
const STEADY_RIDES = Array.from({ length: 56 }, (_, index) =>
  buildRide(index + 1, WEEKLY_POWERS_W[index % 7]),
).filter(({ avgPowerW }) => avgPowerW > 0);

function syncLastNight(app, night) {
  return app.runAction('setHealthState', { healthState: 'granted', samples: buildCalibratedSamples(night) });
}

async function capturePushedScreen({ app, page }, buttonName, name) {
  await app.tapButton(buttonName);
  await captureScreen(page, name);
  await app.tapButton('Back');
}

test('today for a newcomer', async ({ app, page }) => {
  await app.openOnboarded({ profile: { sports: ['run'] }, threshold: { runThresholdPaceSecPerKm: 270 } });
  await captureScreen(page, 'today-no-data');

  const samples = buildNightSamples([READY_NIGHT, READY_NIGHT, { hrvMs: 58, sleepMin: 431 }]);
  await app.runAction('setHealthState', { healthState: 'granted', samples });
  await captureScreen(page, 'today-calibrating');
  await capturePushedScreen({ app, page }, /^Today’s workout/, 'workout-optional-time');

  await app.tapButton(/^Recovery/);
  await captureScreen(page, 'recovery-calibrating');
  await app.tapButton(/^Morning check-in/);
  await captureScreen(page, 'check-in');
  await app.fillFields({ HRV: '900', 'Resting HR': '12', 'Sleep, hours': '30', Weight: 'heavy' });
  await app.tapButton('Save');
  await captureScreen(page, 'check-in-errors');
});

test('today in each band', async ({ app, page }) => {
  await app.openOnboarded();
  await app.addActivities(...STEADY_RIDES);
  await syncLastNight(app, { hrvMs: 64, sleepMin: 444 });
  await captureScreen(page, 'today-ready');
  await capturePushedScreen({ app, page }, /^Recovery/, 'recovery-breakdown');
  await capturePushedScreen({ app, page }, /^Today’s workout/, 'workout-steps');
  await syncLastNight(app, { hrvMs: 54, sleepMin: 425 });
  await captureScreen(page, 'today-moderate');
  await syncLastNight(app, { hrvMs: 47, sleepMin: 350 });
  await captureScreen(page, 'today-easy');
  await syncLastNight(app, REST_NIGHT);
  await captureScreen(page, 'today-rest');
  await app.tapButton('Take the day off');
  await captureScreen(page, 'today-day-off');
});

test('today with notices', async ({ app, page }) => {
  await app.openOnboarded();
  await app.addActivities(buildRide(3), buildRide(2, null), buildRide(1, 200));
  await captureScreen(page, 'today-tsb-only-overtraining');

  await app.addActivities(...buildDailyRides(9).slice(0, 6));
  await syncLastNight(app, READY_NIGHT);
  await captureScreen(page, 'today-high-fatigue');
});

test('today after training', async ({ app, page }) => {
  await app.openOnboarded();
  await app.addActivities(...STEADY_RIDES, buildRide(0, 210));
  await syncLastNight(app, READY_NIGHT);
  await captureScreen(page, 'today-done');

  await app.runAction('setHealthState', { healthState: 'failing' });
  await app.open();
  await expect(app.getByText('Health sync failed')).toBeVisible();
  await captureScreen(page, 'today-sync-failed');
});

test('today before a race', async ({ app, page }) => {
  await app.openOnboarded();
  await app.addActivities(...STEADY_RIDES);
  await syncLastNight(app, READY_NIGHT);
  await app.openTab('Trends');
  await planRace(app, 'Winter Gran Fondo', '2027-01-19');
  await app.openTab('Today');
  await captureScreen(page, 'today-taper');

  await app.runAction('setNow', new Date(2027, 0, 19, 7).toISOString());
  await captureScreen(page, 'today-race-day');
});
