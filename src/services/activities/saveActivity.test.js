import { buildTestStream } from '../../../test/builders';
import { addActivity, readTable } from '../../../test/createTestContext';
import { setUpTestContext } from '../../../test/setUpTestContext';
import { saveActivity } from './saveActivity';

const ENTRY = {
  sport: 'ride',
  startAt: new Date(2027, 0, 11, 10, 10).toISOString(),
  durationSec: 3600,
  movingSec: 3600,
  distanceM: null,
  avgHr: null,
  avgPowerW: 250,
  normPowerW: 250,
  rpe: null,
  notes: '',
};

const context = setUpTestContext();

async function addAndEditActivity(overrides, changes) {
  const { activity } = await addActivity(context, overrides);
  return (await saveActivity(context, { activityId: activity.id, changes })).activity;
}

test('a new entry is stored as a scored manual activity', async () => {
  const { activity } = await saveActivity(context, { changes: ENTRY });
  expect(activity).toMatchObject({ source: 'manual', tss: 100, tssSource: 'power', workKj: 900 });
});

test('an entry that matches a stored activity is not saved', async () => {
  const { activity } = await addActivity(context, { rpe: 5 });
  expect(await saveActivity(context, { changes: ENTRY })).toEqual({ match: activity });
  expect(await readTable(context, 'Activity')).toHaveLength(1);
});

test('allowsMatch saves an entry beside its match', async () => {
  await addActivity(context, { rpe: 5 });
  await saveActivity(context, { changes: ENTRY, allowsMatch: true });
  expect(await readTable(context, 'Activity')).toHaveLength(2);
});

test('an edit of the RPE ignores an existing match', async () => {
  await addActivity(context, { rpe: 5 });
  expect(await addAndEditActivity({}, { rpe: 7 })).toMatchObject({ tss: expect.closeTo(49) });
});

test('a changed start moves the load to its new date', async () => {
  await addAndEditActivity({ avgPowerW: 250 }, { startAt: new Date(2027, 0, 10, 10).toISOString() });
  expect((await readTable(context, 'DailyLoad')).slice(0, 2)).toMatchObject([
    { date: '2027-01-10', tss: 100 },
    { date: '2027-01-11', tss: 0 },
  ]);
});

test('a changed duration recomputes the work', async () => {
  const activity = await addAndEditActivity({ avgPowerW: 250 }, { durationSec: 1800, movingSec: 1800 });
  expect(activity.workKj).toBe(450);
});

test('a change of sport to run estimates VO2max from the stored stream', async () => {
  const stream = buildTestStream(1800, { speedMps: 4, distanceM: (second) => second * 4 });
  const activity = await addAndEditActivity({ source: 'fit', externalKey: 'file', stream }, { sport: 'run' });
  expect(activity.vo2maxEst).toBeCloseTo(53.1, 1);
});

test('an edit of a removed activity is rejected', async () => {
  await expect(saveActivity(context, { activityId: 'missing', changes: { rpe: 5 } })).rejects.toThrow(
    'This activity was deleted or replaced.',
  );
});
