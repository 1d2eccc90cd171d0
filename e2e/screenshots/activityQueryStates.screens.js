// The loading and the failed state of each screen that shows activities.
import { buildRecording } from '../../test/buildRecording';
import { openActivity, openEditForm } from '../support/activitySteps';
import { captureScreen, captureState } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

async function openShareCard(app) {
  await openActivity(app);
  await app.tapButton('Share card');
}

const SCENES = {
  activities: { queryName: 'activityIndex', openScreen: (app) => app.openTab('Activities') },
  'activity-form': { queryName: 'activityForm', openScreen: openEditForm },
  detail: { queryName: 'activityDetail', openScreen: openActivity },
  'share-card': { queryName: 'shareCard', openScreen: openShareCard },
  trends: { queryName: 'trends', openScreen: (app) => app.openTab('Trends') },
};

for (const [name, { queryName, openScreen }] of Object.entries(SCENES)) {
  test(`${name}: loading, then failed`, async ({ app, page }) => {
    await app.openOnboarded();
    await app.addActivities(buildRecording({ powerW: 200, hr: 140 }));
    await openScreen(app);
    await expect(app.getByLabel('Loading')).toHaveCount(0);
    await app.setDatabaseState('slow', queryName);
    await expect(app.getByLabel('Loading')).toBeVisible();
    await captureScreen(page, `${name}-loading`);
    await app.setDatabaseState('failing');
    await captureState({ app, page }, `${name}-failed`, 'Couldn’t load this');
  });
}
