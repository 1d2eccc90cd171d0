import { buildRecording } from '../../test/buildRecording';
import { openActivity } from '../support/activitySteps';
import { captureState } from '../support/captureScreen';
import { test } from '../support/fixtures';

/** Returns a power column that falls from `peakW` towards `steadyW`. */
const createFadingPower = (peakW, steadyW) => (second) =>
  Math.round(steadyW + (peakW - steadyW) * Math.exp(-second / 40));
const buildRun = (speedMps, options) =>
  buildRecording({ speedMps, hr: 155, powerW: createFadingPower(450, 280) }, { sport: 'run', ...options });

test('new bests and the best efforts in Trends', async ({ app, page }) => {
  await app.openOnboarded({ profile: { sports: ['ride', 'run'] } });
  await app.addActivities(
    buildRecording({ powerW: createFadingPower(1050, 215) }, { date: '2025-06-14', movingSec: 7300 }),
    buildRun(3.6, { date: '2025-10-12', movingSec: 11_800 }),
    buildRecording({ powerW: createFadingPower(700, 220) }, { date: '2026-12-19' }),
    buildRun(3.9, { date: '2027-01-03' }),
    buildRecording({ powerW: createFadingPower(820, 262) }),
  );
  await openActivity(app);
  await captureState({ app, page }, 'detail-new-bests', 'New 90-day best');
  await app.tapButton('Back');
  await app.openTab('Trends');
  await page.getByRole('radio', { name: 'W/kg' }).tap();
  await captureState({ app, page }, 'trends-best-efforts', 'Best run times');
});
