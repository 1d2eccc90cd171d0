import { buildTestStream, buildThreshold } from '../../test/builders';
import { addActivity } from '../../test/createTestContext';
import { setUpTestContext } from '../../test/setUpTestContext';
import { changeActivity } from './activities/storeActivity';
import { runEdit } from './derived/updateDerivedData';
import { acceptFtpOffer, dismissFtpOffer, loadFtpOffer } from './ftpOffer';
import { loadThresholds, saveThreshold } from './thresholds';

const context = setUpTestContext();

async function addEffort(date, powerW, sport = 'ride') {
  const startAt = new Date(`${date}T06:00`).toISOString();
  return (await addActivity(context, { sport, startAt, stream: buildTestStream(1200, { powerW }) })).activity;
}

async function listFtpHistory() {
  return (await loadThresholds(context)).map(({ effectiveFrom, ftpW }) => `${effectiveFrom} ${ftpW}`);
}

test('a strong ride is offered from the next day', async () => {
  await addEffort('2027-01-09', 300);
  expect(await loadFtpOffer(context)).toMatchObject({
    ftpW: 285,
    currentFtpW: 250,
    effectiveFrom: '2027-01-10',
  });
});

test.each([
  ['2026-12-02', true],
  ['2026-12-01', false],
])('a ride on %s is within the last 42 days: %p', async (date, isExpected) => {
  await addEffort(date, 300);
  expect((await loadFtpOffer(context)) !== null).toBe(isExpected);
});

test('a run’s power is not offered', async () => {
  await addEffort('2027-01-09', 300, 'run');
  expect(await loadFtpOffer(context)).toBeNull();
});

test('a switched-off power stream is not offered', async () => {
  const activity = await addEffort('2027-01-09', 300);
  await runEdit(context, (transaction) => changeActivity(transaction, activity, { isPowerIgnored: true }));
  expect(await loadFtpOffer(context)).toBeNull();
});

test('accepting adds a dated threshold', async () => {
  await addEffort('2027-01-09', 300);
  await acceptFtpOffer(context, await loadFtpOffer(context));
  expect(await listFtpHistory()).toEqual(['2000-01-01 250', '2027-01-10 285']);
});

test('accepting the offer of a ride from today ends the offer', async () => {
  await addEffort('2027-01-12', 300);
  await acceptFtpOffer(context, await loadFtpOffer(context));
  expect(await loadFtpOffer(context)).toBeNull();
});

test('accepting keeps a later threshold and applies again from today', async () => {
  await addEffort('2027-01-02', 300);
  await saveThreshold(context, buildThreshold({ effectiveFrom: '2027-01-06', ftpW: 255 }));
  await acceptFtpOffer(context, await loadFtpOffer(context));
  expect(await listFtpHistory()).toEqual([
    '2000-01-01 250',
    '2027-01-03 285',
    '2027-01-06 255',
    '2027-01-12 285',
  ]);
});

test('a dismissed offer does not return with the second-best ride', async () => {
  await addEffort('2026-12-02', 300);
  await addEffort('2027-01-09', 290);
  await dismissFtpOffer(context, await loadFtpOffer(context));
  context.clock.setNow(new Date(2027, 0, 13, 8));
  expect(await loadFtpOffer(context)).toBeNull();
});

test('a stronger ride after a dismissal is offered', async () => {
  await addEffort('2027-01-09', 300);
  await dismissFtpOffer(context, await loadFtpOffer(context));
  await addEffort('2027-01-12', 320);
  expect((await loadFtpOffer(context)).ftpW).toBe(304);
});

test('an accepted offer does not return when its threshold is lowered', async () => {
  await addEffort('2027-01-12', 300);
  await acceptFtpOffer(context, await loadFtpOffer(context));
  const [, acceptedThreshold] = await loadThresholds(context);
  await saveThreshold(context, { ...acceptedThreshold, ftpW: 275 });
  expect(await loadFtpOffer(context)).toBeNull();
});
