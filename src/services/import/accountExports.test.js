import { buildGarminExport, buildHistory, buildStravaExport } from '../../../test/archive/buildExports';
import { importBytes } from '../../../test/archive/importFixtures';
import { setUpTestContext } from '../../../test/setUpTestContext';
import { createTestContext, readTable } from '../../../test/createTestContext';

const ACTIVITY_COUNT = 365;
const context = setUpTestContext();
const history = buildHistory({
  count: ACTIVITY_COUNT,
  firstStart: new Date(2022, 0, 12, 9),
  intervalDays: 5,
});
// 101 and ACTIVITY_COUNT are coprime, so this is a permutation.
const shuffledHistory = history.map((_, index) => history[(index * 101) % ACTIVITY_COUNT]);
let expectedDailyLoad;

function nameFiles(fitFiles) {
  return Object.fromEntries(fitFiles.map((bytes, index) => [`${index}.fit`, bytes]));
}

beforeAll(async () => {
  const referenceContext = await createTestContext();
  await importBytes(referenceContext, nameFiles(history));
  expectedDailyLoad = await readTable(referenceContext, 'DailyLoad');
  await referenceContext.fileAccess.deleteAllFiles();
});

test('five years of loose files give a DailyLoad row for every day', () => {
  expect(expectedDailyLoad).toHaveLength(1827);
  expect(expectedDailyLoad.filter(({ tss }) => tss > 0)).toHaveLength(ACTIVITY_COUNT);
});

test.each([
  ['the shuffled loose files', () => nameFiles(shuffledHistory), 0],
  ['a Garmin export', () => ({ 'garmin.zip': buildGarminExport(shuffledHistory) }), 731],
  ['a Strava export', () => ({ 'strava.zip': buildStravaExport([...history].reverse()) }), 5],
])('importing %s gives the same DailyLoad', async (_, buildFiles, skipped) => {
  const report = await importBytes(context, buildFiles());
  expect(report.counts).toEqual({ saved: ACTIVITY_COUNT, duplicate: 0, failed: 0, skipped });
  expect(await readTable(context, 'DailyLoad')).toEqual(expectedDailyLoad);
});

test('a Strava export after the Garmin export of the same history adds nothing', async () => {
  await importBytes(context, { 'garmin.zip': buildGarminExport(history) });
  const report = await importBytes(context, { 'strava.zip': buildStravaExport(history) });
  expect(report.counts).toMatchObject({ saved: 0, duplicate: ACTIVITY_COUNT });
});
