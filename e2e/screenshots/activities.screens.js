import { writeFile } from 'node:fs/promises';
import {
  openActivity,
  openEditForm,
  openManualForm,
  scrollToActivity,
  shareCardImage,
  swipeLeft,
} from '../support/activitySteps';
import { captureScreen, captureState } from '../support/captureScreen';
import { test } from '../support/fixtures';

const UNRATED_WORKOUT = { sport: 'other', movingSec: 2700, startAt: new Date(2027, 0, 12, 6).toISOString() };

/** Returns activity `index` of 1,500, counted back over five years. */
function buildPastActivity(index) {
  const startAt = new Date(2027, 0, 11 - Math.floor(index * 1.211), 9).toISOString();
  const movingSec = 2400 + ((index * 1373) % 4000);
  return index % 2 === 0
    ? { startAt, movingSec, sport: 'run', distanceM: movingSec * 3.2, avgHr: 140 + (index % 15) }
    : { startAt, movingSec, distanceM: movingSec * 8.4, avgPowerW: 180 + (index % 45) };
}

test('activity list', async ({ app, page }) => {
  await app.openSampleAthlete({ dayCount: 14 });
  await app.openTab('Activities');
  await page.getByRole('radio', { name: 'Other' }).tap();
  await captureState({ app, page }, 'activities-no-match', 'No other workouts yet');
  await app.tapButton('Show all activities');
  await app.addActivities(UNRATED_WORKOUT);
  await captureState({ app, page }, 'activities', 'Rate your effort');
  await app.tapButton('Rate your effort');
  await captureState({ app, page }, 'activities-rating', 'How hard was it?');
  await app.tapButton('Cancel');
  await swipeLeft(page, app.getByLabel(/^Evening ride/).first());
  await captureState({ app, page }, 'activities-delete', 'Delete this activity?');
  await app.tapButton('Cancel');
  await openEditForm(app, /^Evening ride/);
  await captureState({ app, page }, 'activity-form-imported', 'Use power');
});

test('manual entry', async ({ app, page }) => {
  await app.openOnboarded();
  await app.openTab('Activities');
  await captureState({ app, page }, 'activities-empty', 'No activities yet');
  await app.tapButton('Add activity');
  await captureState({ app, page }, 'activities-menu', 'Sync from health store');
  await app.tapButton('Cancel');
  await app.addActivities({ avgHr: 140, startAt: new Date(2027, 0, 12, 6).toISOString() });
  await openManualForm(app);
  await captureState({ app, page }, 'activity-form', 'TSS needs a duration');
  await app.fillFields({ Distance: '5000', 'Average HR': '15', 'Average power': '2500' });
  await app.tapButton('Save');
  await captureState({ app, page }, 'activity-form-invalid', 'Duration is required');
  await app.fillFields({
    'Duration, hours': '1',
    Distance: '32.5',
    'Average HR': '146',
    'Average power': '215',
  });
  await page.getByRole('radio', { name: '6 of 10' }).tap();
  await captureScreen(page, 'activity-form-filled');
  await app.tapButton('Save');
  await captureState({ app, page }, 'activity-form-match', 'Already in your activities?');
});

test('five years of activities', async ({ app, page }) => {
  await app.openOnboarded();
  await app.addActivities(...Array.from({ length: 1500 }, (_, index) => buildPastActivity(index)));
  await app.openTab('Activities');
  await scrollToActivity(app, page, /^Morning ride, Saturday 22 January/);
  await captureScreen(page, 'activities-five-years');
  await app.openTab('Trends');
  await captureState({ app, page }, 'trends-five-years', 'Fitness and form');
});

test('saving an activity', async ({ app, page }) => {
  await app.openOnboarded();
  await openManualForm(app);
  await app.fillFields({ 'Duration, hours': '1', 'Average power': '215' });
  await app.setDatabaseState('slow');
  await app.tapButton('Save');
  await captureScreen(page, 'activity-form-saving');
  await app.setDatabaseState('full');
  await captureState({ app, page }, 'activity-form-save-failed', /^Couldn’t save/);
});

test('share cards', async ({ app, page }) => {
  await app.openSampleAthlete({ dayCount: 6 });
  await app.addActivities(
    { ...UNRATED_WORKOUT, rpe: 7 },
    { avgPowerW: 215, distanceM: 32_500, rpe: 6, startAt: new Date(2027, 0, 11, 12).toISOString() },
    { ...UNRATED_WORKOUT, startAt: new Date(2027, 0, 11, 23).toISOString() },
  );
  const rowNames = {
    ride: /^Evening ride/,
    run: /^Morning run/,
    swim: /^\w+ swim/,
    manual: /^Lunch ride/,
    effort: /^Morning workout/,
    unrated: /^Night workout/,
  };
  for (const [name, rowName] of Object.entries(rowNames)) {
    await openActivity(app, rowName);
    await app.tapButton('Share card');
    if (name === 'ride') await captureScreen(page, 'share-card');
    for (const themeName of ['Dark', 'Light']) {
      await page.getByRole('radio', { name: themeName }).tap();
      const { bytes } = await shareCardImage(app, page);
      await writeFile(`build/screenshots/share-image-${name}-${themeName.toLowerCase()}.png`, bytes);
    }
    await app.tapButton('Back');
    await app.tapButton('Back');
  }
});
