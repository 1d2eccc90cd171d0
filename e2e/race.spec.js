import { buildDailyRides } from '../test/todayFixtures';
import { expect, test } from './support/fixtures';
import { planRace } from './support/trends';

async function openWithRace(app, date) {
  await app.openOnboarded({ profile: { startingWeeklyHours: 8 } });
  await app.addActivities(...buildDailyRides(9));
  await app.openTab('Trends');
  await planRace(app, 'Spring 10K', date);
}

test('Today counts down to the race', async ({ app, page }) => {
  await openWithRace(app, '2027-02-11');
  await app.openTab('Today');
  await expect(page.getByRole('button', { name: /Spring 10K.*In 30 days/ })).toBeVisible();
});

test('a race that is too close says why the plan falls short', async ({ app }) => {
  await openWithRace(app, '2027-01-13');
  await expect(app.getByText(/^There isn’t time to shed your fatigue/)).toBeVisible();
});

test('a removed race leaves the invitation to plan one', async ({ app }) => {
  await openWithRace(app, '2027-02-11');
  await app.tapButton('Edit race');
  await app.tapButton('Remove race');
  await app.tapButton('Remove race');
  await expect(app.getByText('Plan for a race')).toBeVisible();
});

test('a database failure during a save keeps the typed race', async ({ app }) => {
  await openWithRace(app, '2027-02-11');
  await app.tapButton('Edit race');
  await app.fillFields({ 'Race name': 'Spring half' });
  await app.setDatabaseState('failing');
  await app.tapButton('Save');
  await app.getByText(/^Couldn’t save/).waitFor();
  await app.setDatabaseState('normal');
  await app.tapButton('Save');
  await expect(app.getByText('Spring half').last()).toBeVisible();
});
