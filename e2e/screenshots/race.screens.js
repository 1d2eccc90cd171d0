import { buildTestStream } from '../../test/builders';
import { buildDailyRides } from '../../test/todayFixtures';
import { captureState } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { planRace } from '../support/trends';

test('the race form and an unreachable plan', async ({ app, page }) => {
  await app.openOnboarded({ profile: { startingWeeklyHours: 8 } });
  await app.addActivities(...buildDailyRides(9));
  await app.openTab('Trends');
  await app.tapButton(/Plan for a race/);
  await app.tapButton('Save');
  await captureState({ app, page }, 'race-form-error', 'Give your race a name');
  await app.fillFields({ 'Race name': 'Lakeland Winter Cyclocross Championships, Round 4' });
  await app.getByLabel('Race date').fill('2027-01-13');
  await app.tapButton('Save');
  await captureState({ app, page }, 'race-too-close', /^There isn’t time to shed your fatigue/);
});

test('a race plan on target', async ({ app, page }) => {
  await app.openSampleAthlete();
  await app.openTab('Trends');
  await planRace(app, 'Spring Gran Fondo', '2027-02-21');
  await captureState({ app, page }, 'race-on-target', /^Follow the plan/);
  await app.tapButton('Edit race');
  await captureState({ app, page }, 'race-form', 'Remove race');
});

test('the FTP offer', async ({ app, page }) => {
  await app.openOnboarded({ profile: { startingWeeklyHours: 8 } });
  await app.addActivities({ stream: buildTestStream(1200, { powerW: 300 }) });
  await captureState({ app, page }, 'today-ftp-offer', 'New FTP');
});
