import { buildTestStream } from '../../../test/builders';
import { addActivity, createTestContext, readTable } from '../../../test/createTestContext';
import { findStream } from '../../database/streamRepository';
import { deleteActivity } from './deleteActivity';
import { saveActivity } from './saveActivity';

function buildSourcedRide(source, externalKey, { hour = 10, minute = 0, ...overrides } = {}) {
  return { source, externalKey, startAt: new Date(2027, 0, 11, hour, minute).toISOString(), ...overrides };
}

async function listStoredKeys(activities) {
  const context = await createTestContext();
  for (const activity of activities) await addActivity(context, activity);
  return (await readTable(context, 'Activity')).map(({ externalKey }) => externalKey);
}

describe('analysis', () => {
  test('a manual ride uses its average power as NP', async () => {
    const { activity } = await addActivity(await createTestContext(), { avgPowerW: 250 });
    expect(activity).toMatchObject({ normPowerW: 250, intensityFactor: 1, tss: 100, tssSource: 'power' });
  });

  test('the power stream wins over the summary power', async () => {
    const stream = buildTestStream(3600, { powerW: 200 });
    const { activity } = await addActivity(await createTestContext(), {
      stream,
      avgPowerW: 300,
      normPowerW: 310,
    });
    expect(activity).toMatchObject({ avgPowerW: 200, normPowerW: 200 });
  });

  test('the summary heart rate wins over the stream', async () => {
    const stream = buildTestStream(600, { hr: 150 });
    const { activity } = await addActivity(await createTestContext(), { stream, avgHr: 140 });
    expect(activity.avgHr).toBe(140);
  });

  test('zone times are stored for each zone', async () => {
    const context = await createTestContext();
    await addActivity(context, { stream: buildTestStream(3600, { powerW: 200 }) });
    expect((await readTable(context, 'ZoneTime')).map(({ seconds }) => seconds)).toEqual([0, 0, 3600, 0, 0]);
  });

  test('a stored stream reads back unchanged', async () => {
    const context = await createTestContext();
    const stream = buildTestStream(90, {
      hr: (second) => (second === 5 ? null : 140),
      speedMps: 8.125,
      altM: -3.5,
    });
    const { activity } = await addActivity(context, { stream });
    expect(await context.database.runRead((connection) => findStream(connection, activity.id))).toEqual(
      stream,
    );
  });

  test('notes that contain SQL are stored as text', async () => {
    const notes = `'); DROP TABLE Activity; -- "🚴"`;
    const { activity } = await addActivity(await createTestContext(), { notes });
    expect(activity.notes).toBe(notes);
  });
});

describe('duplicates', () => {
  const watchFile = buildSourcedRide('fit', 'watch');
  const headUnitFile = buildSourcedRide('fit', 'headUnit', { minute: 4, movingSec: 3420, avgPowerW: 200 });
  const healthWorkout = buildSourcedRide('health', 'uuid');

  test('an existing externalKey is a duplicate', async () => {
    const context = await createTestContext();
    await addActivity(context, watchFile);
    expect((await addActivity(context, watchFile)).status).toBe('duplicate');
  });

  test.each([
    ['first', [headUnitFile, watchFile]],
    ['second', [watchFile, headUnitFile]],
  ])('the file with power is kept when it arrives %s', async (_, activities) => {
    expect(await listStoredKeys(activities)).toEqual(['headUnit']);
  });

  test('a fragment with power does not replace a whole ride', async () => {
    const wholeRide = buildSourcedRide('fit', 'watch', { movingSec: 14400 });
    const fragment = buildSourcedRide('fit', 'fragment', { movingSec: 600, avgPowerW: 200 });
    expect(await listStoredKeys([wholeRide, fragment])).toContain('watch');
  });

  test('a replacement keeps the notes and RPE of the replaced activity', async () => {
    const context = await createTestContext();
    await addActivity(context, { rpe: 7, notes: 'Windy' });
    const result = await addActivity(context, { ...watchFile, rpe: 4 });
    expect(result).toMatchObject({ status: 'replaced', activity: { source: 'fit', rpe: 7, notes: 'Windy' } });
  });

  test.each([
    ['first', headUnitFile, 6, watchFile, 4],
    ['second', watchFile, 4, headUnitFile, 6],
  ])(
    'the higher RPE of two files is kept when it arrives %s',
    async (_, first, firstRpe, second, secondRpe) => {
      const context = await createTestContext();
      await addActivity(context, { ...first, rpe: firstRpe });
      expect((await addActivity(context, { ...second, rpe: secondRpe })).activity.rpe).toBe(6);
    },
  );

  test('an edited RPE wins over the higher RPE of a richer file', async () => {
    const context = await createTestContext();
    const { activity } = await addActivity(context, { ...watchFile, rpe: 4 });
    await saveActivity(context, { activityId: activity.id, changes: { rpe: 3 } });
    expect((await addActivity(context, { ...headUnitFile, rpe: 6 })).activity.rpe).toBe(3);
  });

  test.each([
    ['replaced by', [healthWorkout, watchFile]],
    ['a duplicate of', [watchFile, healthWorkout]],
  ])('a health workout that was %s a deleted file does not return', async (_, [first, second]) => {
    const context = await createTestContext();
    await addActivity(context, first);
    const { activity } = await addActivity(context, second);
    await deleteActivity(context, activity.id);
    expect((await addActivity(context, healthWorkout)).status).toBe('deleted');
  });

  test('a deleted file can be stored again', async () => {
    const context = await createTestContext();
    const { activity } = await addActivity(context, watchFile);
    await deleteActivity(context, activity.id);
    expect((await addActivity(context, watchFile)).status).toBe('saved');
  });
});
