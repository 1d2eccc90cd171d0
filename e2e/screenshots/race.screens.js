import { buildTestStream } from '../../test/builders';
import { buildDailyRides } from '../../test/todayFixtures';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('the race form and an unreachable plan', async ({ app, page }) => {
  await app.openOnboarded({ profile: { startingWeeklyHours: 8 } });
  await app.addActivities(...buildDailyRides(9));
  await app.openTab('Trends');
  await app.tapButton(/Plan for a race/);
  await app.tapButton('Save');
  await captureScreen(page, 'race-form-error');
  await app.fillFields({ 'Race name': 'Lakeland Winter Cyclocross Championships, Round 4' });
  await app.getByLabel('Race date').fill('2027-01-13');
  await app.tapButton('Save');
  await captureScreen(page, 'race-too-close');
});

test('the FTP offer', async ({ app, page }) => {
  await app.openOnboarded({ profile: { startingWeeklyHours: 8 } });
  await app.addActivities({ stream: buildTestStream(1200, { powerW: 300 }) });
  await captureScreen(page, 'today-ftp-offer');
});
