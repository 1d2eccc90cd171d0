import { addActivity, createTestContext } from '../../../test/createTestContext';
import { loadRacePlan, saveRace } from './race';

async function createContextWithRace(date) {
  const context = await createTestContext();
  await saveRace(context, { name: 'Spring 10K', date });
  return context;
}

test('the plan runs from today to race day', async () => {
  const context = await createContextWithRace('2027-01-14');
  await addActivity(context, { avgPowerW: 250 });
  const { days } = await loadRacePlan(context);
  expect(days.map(({ date }) => date)).toEqual(['2027-01-12', '2027-01-13', '2027-01-14']);
});

test('a race without any activity has a countdown but no plan', async () => {
  const plan = await loadRacePlan(await createContextWithRace('2027-02-11'));
  expect(plan).toMatchObject({ daysLeft: 30, days: [], obstacle: 'noHistory' });
});

test('a race that is over has no plan', async () => {
  expect(await loadRacePlan(await createContextWithRace('2027-01-11'))).toBeNull();
});

test('a removed race has no plan', async () => {
  const context = await createContextWithRace('2027-02-11');
  await saveRace(context, null);
  expect(await loadRacePlan(context)).toBeNull();
});
