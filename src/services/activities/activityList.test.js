import { buildTestStream } from '../../../test/builders';
import { addActivity } from '../../../test/createTestContext';
import { setUpTestContext } from '../../../test/setUpTestContext';
import { loadActivityIndex, loadActivityMonth } from './activityList';
import { saveActivity } from './saveActivity';

const context = setUpTestContext();

async function addActivityAt(localTime, overrides) {
  const startAt = new Date(localTime).toISOString();
  return (await addActivity(context, { startAt, rpe: 10, ...overrides })).activity.id;
}

async function listWeeks(sport) {
  return (await loadActivityIndex(context, sport)).items.flatMap(({ week }) => week ?? []);
}

test('a week runs from Monday to Sunday, and its totals span two months', async () => {
  for (const localTime of ['2026-12-27T23:30', '2026-12-28T00:30', '2027-01-03T23:30'])
    await addActivityAt(localTime);
  expect(await listWeeks(null)).toEqual([
    { weekStartDate: '2026-12-28', movingSec: 7200, tss: 200 },
    { weekStartDate: '2026-12-21', movingSec: 3600, tss: 100 },
  ]);
});

test('the rows of a week follow its totals, latest first', async () => {
  const laterId = await addActivityAt('2027-01-02T10:00');
  const earlierId = await addActivityAt('2026-12-31T10:00');
  expect((await loadActivityIndex(context, null)).items.slice(1)).toMatchObject([
    { activityId: laterId, month: '2027-01', isFirst: true, isLast: false },
    { activityId: earlierId, month: '2026-12', isFirst: false, isLast: true },
  ]);
});

test('the totals of a filtered index count only that sport', async () => {
  await addActivityAt('2027-01-04T10:00');
  await addActivityAt('2027-01-05T10:00', { sport: 'run', movingSec: 1800 });
  expect(await listWeeks('run')).toEqual([{ weekStartDate: '2027-01-04', movingSec: 1800, tss: 50 }]);
});

test('a filter without a match differs from an empty database', async () => {
  await addActivityAt('2027-01-04T10:00');
  expect(await loadActivityIndex(context, 'swim')).toEqual({ items: [], hasActivities: true });
});

test('a row has the heart-rate zones and no power once power is switched off', async () => {
  const stream = buildTestStream(600, { powerW: 300, hr: 145 });
  const activityId = await addActivityAt('2026-12-31T10:00', { source: 'fit', externalKey: 'ride', stream });
  await saveActivity(context, { activityId, changes: { isPowerIgnored: true } });
  expect((await loadActivityMonth(context, '2026-12'))[activityId]).toMatchObject({
    normPowerW: null,
    zoneSec: [0, 600, 0, 0, 0],
  });
});
