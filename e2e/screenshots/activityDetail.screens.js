import { buildLaps, buildRecording } from '../../test/buildRecording';
import { openActivity } from '../support/activitySteps';
import { captureScreen, captureState } from '../support/captureScreen';
import { test } from '../support/fixtures';

const getPower = (second) => Math.round(205 + 45 * Math.sin(second / 170) + 18 * Math.sin(second / 11));
const getHr = (second) => Math.round(146 + 12 * Math.sin((second - 40) / 170));
const getSpeed = (second) => Math.round(35 + 3 * Math.sin(second / 140)) / 10;
const getAltitude = (second) => Math.round(180 + 60 * Math.sin(second / 500));

const SCENES = {
  manual: {
    activity: { avgPowerW: 250, distanceM: 32_400, rpe: 7, notes: 'Club ride. Windy on the way back.' },
  },
  unrated: { activity: buildRecording({ speedMps: 7, altM: getAltitude }) },
  'no-ftp': { activity: buildRecording({ powerW: getPower, hr: getHr }), threshold: { ftpW: null } },
  'partial-data': {
    activity: buildRecording({
      powerW: (second) => (second > 1500 && second < 2300 ? null : getPower(second)),
      hr: (second) => (second > 2900 ? null : getHr(second)),
    }),
  },
  'long-ride': {
    activity: buildRecording(
      {
        powerW: (second) => (second % 97 < 4 ? 0 : getPower(second / 8)),
        hr: (second) => getHr(second / 8),
        speedMps: 8,
      },
      { movingSec: 36_500, durationSec: 40_100 },
    ),
  },
  imperial: {
    activity: buildRecording(
      { speedMps: getSpeed, distanceM: (second) => Math.round(second * 3.5), hr: getHr, altM: getAltitude },
      { sport: 'run', distanceM: 12_600, laps: buildLaps(7, { movingSec: 460, distanceM: 1609.3 }) },
    ),
    profile: { units: 'imperial' },
  },
};

test('activity detail of each sport', async ({ app, page }) => {
  await app.openSampleAthlete();
  for (const sport of ['ride', 'run', 'swim']) {
    await openActivity(app, new RegExp(`^\\w+ ${sport}`));
    await captureScreen(page, `detail-${sport}`);
    await app.tapButton('Back');
  }
});

for (const [name, { activity, ...athlete }] of Object.entries(SCENES)) {
  test(`activity detail: ${name}`, async ({ app, page }) => {
    await app.openOnboarded(athlete);
    await app.addActivities(activity);
    await openActivity(app);
    await captureScreen(page, `detail-${name}`);
  });
}

test('activity detail: all laps, then replaced by a richer recording', async ({ app, page }) => {
  await app.openOnboarded();
  await app.addActivities(
    buildRecording({ hr: getHr }, { laps: buildLaps(240, { movingSec: 15, distanceM: 120 }) }),
  );
  await openActivity(app);
  await app.tapButton('Show all 240 laps');
  await captureScreen(page, 'detail-laps');
  await app.tapButton('Back');
  await app.addActivities(buildRecording({ powerW: getPower }, { externalKey: 'head-unit' }));
  await captureState({ app, page }, 'detail-deleted', 'This activity is no longer here');
});
