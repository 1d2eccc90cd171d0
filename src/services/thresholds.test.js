import { buildThreshold } from '../../test/builders';
import { addActivity, createTestContext, readTable } from '../../test/createTestContext';
import { applyFtpChanges, deleteThreshold, loadThresholds, saveThreshold } from './thresholds';

let context;

beforeEach(async () => {
  context = await createTestContext();
  await addActivity(context, { avgPowerW: 250 });
});

async function readFirstDayTss() {
  return (await readTable(context, 'DailyLoad'))[0].tss;
}

test('editing a threshold recomputes the load', async () => {
  const [threshold] = await loadThresholds(context);
  await saveThreshold(context, { ...threshold, ftpW: 200 });
  expect(await readFirstDayTss()).toBe(156.25);
});

test('a threshold added before an activity scores it', async () => {
  await saveThreshold(context, buildThreshold({ effectiveFrom: '2027-01-11', ftpW: 200 }));
  expect(await readFirstDayTss()).toBe(156.25);
});

test('a threshold added after an activity does not score it', async () => {
  await saveThreshold(context, buildThreshold({ effectiveFrom: '2027-01-12', ftpW: 200 }));
  expect(await readFirstDayTss()).toBe(100);
});

test('the next threshold covers earlier dates once the earliest is deleted', async () => {
  await saveThreshold(context, buildThreshold({ effectiveFrom: '2027-01-12', ftpW: 200 }));
  const [earliest] = await loadThresholds(context);
  await deleteThreshold(context, earliest.id);
  expect(await readFirstDayTss()).toBe(156.25);
});

test('the only threshold cannot be deleted', async () => {
  const [threshold] = await loadThresholds(context);
  await expect(deleteThreshold(context, threshold.id)).rejects.toThrow(
    'Your only threshold can’t be deleted.',
  );
});

test('a second threshold on the same date is rejected', async () => {
  const threshold = buildThreshold({ effectiveFrom: '2027-01-05' });
  await saveThreshold(context, threshold);
  await expect(saveThreshold(context, threshold)).rejects.toThrow('A threshold already starts on this date.');
});

test('applyFtpChanges keeps the other values in effect', async () => {
  await applyFtpChanges(context, [{ effectiveFrom: '2027-01-05', ftpW: 265 }]);
  expect((await loadThresholds(context))[1]).toMatchObject({
    effectiveFrom: '2027-01-05',
    ftpW: 265,
    thresholdHr: 170,
  });
});
