import {
  buildCalibratedSamples,
  buildDailyRides,
  buildNightSamples,
  buildRide,
  READY_NIGHT,
  REST_NIGHT,
} from '../../test/todayFixtures';
import { captureScreen, captureState } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { planRace } from '../support/trends';

const WEEKLY_POWERS_W = [215, 150, 235, 0, 190, 260, 170];
const STEADY_RIDES = Array.from({ length: 56 }, (_, index) =>
  buildRide(index + 1, WEEKLY_POWERS_W[index % 7]),
).filter(({ avgPowerW }) => avgPowerW > 0);

function syncLastNight(app, night) {
  return app.runAction('setHealthState', { healthState: 'granted', samples: buildCalibratedSamples(night) });
}

async function capturePushedScreen({ app, page }, buttonName, name, text) {
  await app.tapButton(buttonName);
  await captureState({ app, page }, name, text);
  await app.tapButton('Back');
}

test('today for a newcomer', async ({ app, page }) => {
  await app.openOnboarded({ profile: { sports: ['run'] }, threshold: { runThresholdPaceSecPerKm: 270 } });
  await captureState({ app, page }, 'today-no-data', 'HRV and sleep unavailable');

  const samples = buildNightSamples([READY_NIGHT, READY_NIGHT, { hrvMs: 58, sleepMin: 431 }]);
  await app.runAction('setHealthState', { healthState: 'granted', samples });
  await captureState({ app, page }, 'today-calibrating', /2 of 3 nights/);
  await capturePushedScreen({ app, page }, /^Today’s workout/, 'workout-optional-time', 'Optional easy time');

  await app.tapButton(/^Recovery/);
  await captureState({ app, page }, 'recovery-calibrating', /^Calibrating: /);
  await app.tapButton(/^Morning check-in/);
  await captureState({ app, page }, 'check-in', 'Morning of');
  await app.fillFields({ HRV: '900', 'Resting HR': '12', 'Sleep, hours': '30', Weight: 'heavy' });
  await app.tapButton('Save');
  await captureState({ app, page }, 'check-in-errors', 'HRV must be 5–300 ms');
});

test('today in each band', async ({ app, page }) => {
  await app.openOnboarded();
  await app.addActivities(...STEADY_RIDES);
  await syncLastNight(app, { hrvMs: 64, sleepMin: 444 });
  await captureState({ app, page }, 'today-ready', 'Ready');
  await capturePushedScreen({ app, page }, /^Recovery/, 'recovery-breakdown', 'How it adds up');
  await capturePushedScreen({ app, page }, /^Today’s workout/, 'workout-steps', 'Steps');
  await syncLastNight(app, { hrvMs: 54, sleepMin: 425 });
  await captureState({ app, page }, 'today-moderate', 'Moderate');
  await syncLastNight(app, { hrvMs: 47, sleepMin: 350 });
  await captureState({ app, page }, 'today-easy', 'Easy');
  await syncLastNight(app, REST_NIGHT);
  await captureState({ app, page }, 'today-rest', 'Rest');
  await app.tapButton('Take the day off');
  await captureState({ app, page }, 'today-day-off', 'Day off');
});

test('today with notices', async ({ app, page }) => {
  await app.openOnboarded();
  await app.addActivities(buildRide(3), buildRide(2, null), buildRide(1, 200));
  await captureState({ app, page }, 'today-tsb-only-overtraining', 'Risk of overtraining');

  await app.addActivities(...buildDailyRides(9).slice(0, 6));
  await syncLastNight(app, READY_NIGHT);
  await captureState({ app, page }, 'today-high-fatigue', 'High fatigue');
});

test('today after a break', async ({ app, page }) => {
  await app.openOnboarded();
  await app.addActivities(buildRide(40));
  await captureState({ app, page }, 'today-after-break', /^No activities since/);
});

test('today after training', async ({ app, page }) => {
  await app.openOnboarded();
  await app.addActivities(...STEADY_RIDES, buildRide(0, 210));
  await syncLastNight(app, READY_NIGHT);
  await captureState({ app, page }, 'today-done', 'Done for today');

  await app.runAction('setHealthState', { healthState: 'failing' });
  await app.open();
  await captureState({ app, page }, 'today-sync-failed', 'Health sync failed');
});

test('today before a race', async ({ app, page }) => {
  await app.openOnboarded();
  await app.addActivities(...STEADY_RIDES);
  await syncLastNight(app, READY_NIGHT);
  await app.openTab('Trends');
  await planRace(app, 'Winter Gran Fondo', '2027-01-19');
  await app.openTab('Today');
  await captureState({ app, page }, 'today-taper', /Tapering/);

  await app.runAction('setNow', new Date(2027, 0, 19, 7).toISOString());
  await captureState({ app, page }, 'today-race-day', 'Race day');
});

test('today while the database is slow or failing', async ({ app, page }) => {
  await app.openOnboarded();
  await app.getByText('Training load').waitFor();
  await app.setDatabaseState('slow', 'today');
  await app.getByLabel('Loading').waitFor();
  await captureScreen(page, 'today-loading');
  await app.setDatabaseState('failing');
  await captureState({ app, page }, 'today-failed', 'Couldn’t load this');
});

test('a check-in that is slow to save and then fails', async ({ app, page }) => {
  await app.openOnboarded();
  await app.tapButton(/^Morning check-in/);
  await app.fillFields({ HRV: '62', 'Sleep, hours': '7', 'Sleep, minutes': '30' });
  await app.setDatabaseState('slow');
  await app.tapButton('Save');
  await expect(app.getByLabel('Save')).toHaveAttribute('aria-busy', 'true');
  await captureScreen(page, 'check-in-saving');
  await app.setDatabaseState('full');
  await captureState({ app, page }, 'check-in-save-failed', /^Couldn’t save/);
});
