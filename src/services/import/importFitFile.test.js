import { buildRideFile, buildTriathlonFile, corruptBytes } from '../../../test/archive/importFixtures';
import { setUpTestContext } from '../../../test/setUpTestContext';
import { readTable } from '../../../test/createTestContext';
import { deleteActivityRow } from '../../database/activityRepository';
import { importFitFile } from './importFitFile';

const context = setUpTestContext();
const watchFile = buildRideFile(5, { durationSec: 3600, powerW: null, hr: 140 });
const headUnitFile = buildRideFile(5, { startAt: new Date(2027, 0, 5, 10, 4), durationSec: 3420 });

function deleteRow({ id }) {
  return context.database.runTransaction((transaction) => deleteActivityRow(transaction, id));
}

test('a one-hour ride at 200 W is saved with TSS 64', async () => {
  const result = await importFitFile(context, buildRideFile(5, { durationSec: 3600 }));
  expect(result).toMatchObject({ status: 'saved', activities: [{ sport: 'ride', tss: expect.closeTo(64) }] });
});

test('a corrupt file resolves as failed', async () => {
  const result = await importFitFile(context, corruptBytes(buildRideFile(5)));
  expect(result).toEqual({ status: 'failed', error: 'Could not read file' });
});

test('a repeated single-session file is a duplicate without a transaction', async () => {
  await importFitFile(context, watchFile);
  const runTransaction = jest.spyOn(context.database, 'runTransaction');
  expect(await importFitFile(context, watchFile)).toMatchObject({
    status: 'duplicate',
    duplicateKind: 'sameFile',
  });
  expect(runTransaction).not.toHaveBeenCalled();
});

test('a triathlon imported twice adds three activities, then none', async () => {
  const firstResult = await importFitFile(context, buildTriathlonFile());
  const secondResult = await importFitFile(context, buildTriathlonFile());
  expect(firstResult.activities.map(({ sport }) => sport)).toEqual(['swim', 'ride', 'run']);
  expect(secondResult).toMatchObject({ status: 'duplicate', duplicateKind: 'sameFile' });
  expect(await readTable(context, 'Activity')).toHaveLength(3);
});

test.each([
  ['swim', 0],
  ['run', 2],
])('the deleted %s of a triathlon is imported again', async (sport, legIndex) => {
  const { activities } = await importFitFile(context, buildTriathlonFile());
  await deleteRow(activities[legIndex]);
  expect(await importFitFile(context, buildTriathlonFile())).toMatchObject({
    status: 'saved',
    activities: [{ sport }],
  });
});

test.each([
  ['richer', [watchFile, headUnitFile]],
  ['poorer', [headUnitFile, watchFile]],
])('a %s second recording is a duplicate, and the one with power is kept', async (duplicateKind, files) => {
  await importFitFile(context, files[0]);
  const result = await importFitFile(context, files[1]);
  expect(result).toMatchObject({ status: 'duplicate', duplicateKind, activities: [{ avgPowerW: 200 }] });
  expect(await readTable(context, 'Activity')).toHaveLength(1);
});
