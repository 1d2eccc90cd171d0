import { buildTestStream } from '../../../test/builders';
import { addActivity, createTestContext } from '../../../test/createTestContext';
import { saveActivity } from './saveActivity';
import { loadShareCard } from './shareCard';

const RIDE = { source: 'fit', externalKey: 'ride', stream: buildTestStream(600, { powerW: 300, hr: 145 }) };

async function addActivityAndLoadCard(overrides, changes) {
  const context = await createTestContext();
  const activityId = (await addActivity(context, overrides)).activity.id;
  if (changes) await saveActivity(context, { activityId, changes });
  return loadShareCard(context, activityId);
}

test('the card of a ride with power has its power trace and zones', async () => {
  expect(await addActivityAndLoadCard(RIDE)).toMatchObject({
    trace: Array(150).fill(300),
    zoneSec: [0, 0, 0, 0, 600],
  });
});

test('the card takes nothing from power that is switched off', async () => {
  expect(await addActivityAndLoadCard(RIDE, { isPowerIgnored: true })).toMatchObject({
    activity: { avgPowerW: null },
    trace: Array(150).fill(145),
    zoneSec: [0, 600, 0, 0, 0],
    averageZone: 2,
  });
});

test('the card has no trace or zones when both sensors are switched off', async () => {
  const card = await addActivityAndLoadCard(RIDE, { isPowerIgnored: true, isHrIgnored: true });
  expect(card).toMatchObject({ trace: null, zoneSec: null, averageZone: null });
});

test('the card of a manual entry has the zone of its average power', async () => {
  expect(await addActivityAndLoadCard({ avgPowerW: 250 })).toMatchObject({ trace: null, averageZone: 4 });
});

test('the card never receives the notes', async () => {
  expect(JSON.stringify(await addActivityAndLoadCard({ notes: 'Knee pain' }))).not.toContain('Knee');
});
