import { createTestContext, readTable } from '../../../test/createTestContext';
import { createSyncedContext } from '../../../test/health/syncFixtures';
import { buildCalibratedSamples, READY_NIGHT } from '../../../test/todayFixtures';
import { loadCheckIn, saveCheckIn } from './checkIn';
import { loadToday } from './loadToday';

const TODAY = '2027-01-12';

const SAMPLES = buildCalibratedSamples(READY_NIGHT);

test('loadCheckIn keeps typed and synced values apart', async () => {
  const context = await createSyncedContext({ samples: SAMPLES });
  await saveCheckIn(context, { date: '2027-01-10', changes: { sleepMin: 300 } });
  expect(await loadCheckIn(context, '2027-01-10')).toMatchObject({
    typed: { hrvMs: null, sleepMin: 300 },
    synced: { hrvMs: 60, sleepMin: 480, weightKg: null },
  });
});

test('a typed value replaces the synced one in the score', async () => {
  const context = await createSyncedContext({ samples: SAMPLES });
  await saveCheckIn(context, { date: TODAY, changes: { sleepMin: 240 } });
  expect((await loadToday(context)).recovery).toMatchObject({ sleepMin: 240, score: 79 });
});

test('a cleared value returns to the synced one', async () => {
  const context = await createSyncedContext({ samples: SAMPLES });
  await saveCheckIn(context, { date: TODAY, changes: { sleepMin: 240 } });
  await saveCheckIn(context, { date: TODAY, changes: { sleepMin: null } });
  expect((await loadToday(context)).recovery.sleepMin).toBe(480);
});

test('a change leaves the other typed values as they are', async () => {
  const context = await createTestContext();
  await saveCheckIn(context, { date: TODAY, changes: { weightKg: 72.574 } });
  await saveCheckIn(context, { date: TODAY, changes: { restingHr: 48 } });
  expect(await readTable(context, 'CheckIn')).toMatchObject([{ weightKg: 72.574, restingHr: 48 }]);
});

test('HRV typed for past days builds the baseline of today', async () => {
  const context = await createTestContext();
  for (const [date, hrvMs] of [
    [TODAY, 51],
    ['2027-01-11', 50],
    ['2027-01-08', 60],
    ['2027-01-05', 70],
  ]) {
    await saveCheckIn(context, { date, changes: { hrvMs } });
  }
  expect((await loadToday(context)).recovery).toMatchObject({ hrvBaseline: { meanMs: 60 }, score: 50 });
});

test('a future date is refused', async () => {
  const saving = saveCheckIn(await createTestContext(), { date: '2027-01-13', changes: { hrvMs: 60 } });
  await expect(saving).rejects.toThrow('Date can’t be in the future');
});
