import { buildLaps, buildRecording } from '../../../test/buildRecording';
import { addActivity } from '../../../test/createTestContext';
import { setUpTestContext } from '../../../test/setUpTestContext';
import { applyFtpChanges } from '../thresholds';
import { loadActivityDetail, loadActivityStream } from './activityDetail';
import { saveActivity } from './saveActivity';

const context = setUpTestContext();

async function addRide(columns, changes) {
  const { activity } = await addActivity(context, buildRecording(columns, { laps: buildLaps(2) }));
  if (changes) await saveActivity(context, { activityId: activity.id, changes });
  return activity.id;
}

describe('loadActivityDetail', () => {
  test('resolves the zone seconds of both kinds', async () => {
    const { zoneSec } = await loadActivityDetail(context, await addRide({ powerW: 200, hr: 140 }));
    expect(zoneSec).toEqual({ power: [0, 0, 3600, 0, 0], hr: [0, 3600, 0, 0, 0] });
  });

  test('resolves the threshold in effect on the date of the activity', async () => {
    const activityId = await addRide({ powerW: 200 });
    await applyFtpChanges(context, [{ effectiveFrom: '2027-01-12', ftpW: 300 }]);
    expect((await loadActivityDetail(context, activityId)).threshold.ftpW).toBe(250);
  });

  test('reports which sensors have samples', async () => {
    expect((await loadActivityDetail(context, await addRide({ hr: 140 }))).hasSamples).toEqual({
      power: false,
      hr: true,
    });
  });

  test('masks switched-off power in the summary and the laps', async () => {
    const activityId = await addRide({ powerW: 200, hr: 140 }, { isPowerIgnored: true });
    const { activity, laps } = await loadActivityDetail(context, activityId);
    expect([activity.avgPowerW, laps[0].avgPowerW, laps[0].avgHr]).toEqual([null, null, 140]);
  });

  test('resolves null for an unknown activityId', async () => {
    expect(await loadActivityDetail(context, 'unknown')).toBeNull();
  });
});

describe('loadActivityStream', () => {
  const getDriftingHr = (second) => (second < 1800 ? 144 : 150);

  test('computes 4% decoupling when heart rate rises from 144 to 150 at constant power', async () => {
    const activityId = await addRide({ powerW: 200, hr: getDriftingHr });
    expect((await loadActivityStream(context, activityId)).decouplingPercent).toBeCloseTo(4);
  });

  test('drops switched-off heart rate and the decoupling that needs it', async () => {
    const activityId = await addRide({ powerW: 200, hr: getDriftingHr }, { isHrIgnored: true });
    expect(await loadActivityStream(context, activityId)).toMatchObject({
      stream: { hr: null },
      decouplingPercent: null,
    });
  });

  test('keeps a missing sample as null', async () => {
    const activityId = await addRide({ powerW: (second) => (second === 1 ? null : 200) });
    expect((await loadActivityStream(context, activityId)).stream.powerW.slice(0, 3)).toEqual([
      200,
      null,
      200,
    ]);
  });

  test('resolves null for a manual entry', async () => {
    const { activity } = await addActivity(context, { avgPowerW: 250 });
    expect(await loadActivityStream(context, activity.id)).toBeNull();
  });
});
