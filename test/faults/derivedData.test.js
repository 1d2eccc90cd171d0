/** @jest-environment ./test/faults/timeZoneEnvironment.js */
/* global setTimeZone */
import * as fc from 'fast-check';
import { syncHealthData } from '../../src/services/health/syncHealthData';
import { createTestContext, readTable } from '../createTestContext';
import { buildSleepSample, createSyncContext } from '../health/syncFixtures';
import { anyAction, runAction } from './athleteActions';
import { recomputeDerivedTables, roundFloats } from './inspectDatabase';
import { RUN_FACTOR, SEED } from './seed';

const RUN_COUNT = 3 * RUN_FACTOR;
const MS_PER_HOUR = 3_600_000;
const MS_PER_DAY = 24 * MS_PER_HOUR;

// A sequence starts on `date`. The offsets from UTC, in minutes, are those of then and of a week later.
const TIME_ZONES = [
  { name: 'Pacific/Pago_Pago', date: '2026-12-29', offsetsMin: [-660, -660] },
  { name: 'America/Los_Angeles', date: '2026-03-05', offsetsMin: [-480, -420] },
  { name: 'America/St_Johns', date: '2026-10-29', offsetsMin: [-150, -210] },
  // Santiago changes at midnight: 6 September has no 00:00, and 4 April has 23:00 twice.
  { name: 'America/Santiago', date: '2026-09-03', offsetsMin: [-240, -180] },
  { name: 'America/Santiago', date: '2026-04-02', offsetsMin: [-180, -240] },
  { name: 'Europe/London', date: '2026-10-22', offsetsMin: [60, 0] },
  { name: 'Asia/Kolkata', date: '2028-02-26', offsetsMin: [330, 330] },
  { name: 'Australia/Lord_Howe', date: '2026-10-01', offsetsMin: [630, 660] },
  { name: 'Pacific/Kiritimati', date: '2026-12-29', offsetsMin: [840, 840] },
];

/** Returns an arbitrary of steps. Each moves the clock, selects a time zone and runs an action. */
function createStepsArbitrary(anyTimeZone, anyElapsedHours) {
  const anyStep = fc.record({ elapsedHours: anyElapsedHours, timeZone: anyTimeZone, action: anyAction });
  return fc.array(anyStep, { minLength: 1, maxLength: 50, size: 'max' });
}

/** Computes DailyLoad from the formulas alone, with dates from Intl and none of the app's functions. */
function computeExpectedLoads({ activities, startingWeeklyHours, timeZone, now }) {
  const { format } = new Intl.DateTimeFormat('en-CA', { timeZone });
  const dates = activities.map(({ startAt }) => format(new Date(startAt)));
  const loads = [];
  let ctl = (startingWeeklyHours ?? 0) * 7;
  let atl = ctl;
  const firstMs = Math.min(...dates.map(Date.parse));
  for (let dayMs = firstMs; dayMs <= Date.parse(format(now)); dayMs += MS_PER_DAY) {
    const date = new Date(dayMs).toISOString().slice(0, 10);
    const tss = activities.reduce(
      (sum, activity, index) => sum + (dates[index] === date ? activity.tss : 0),
      0,
    );
    const tsb = ctl - atl;
    ctl += (tss - ctl) / 42;
    atl += (tss - atl) / 7;
    loads.push({ date, tss, ctl, atl, tsb });
  }
  return roundFloats(loads);
}

async function expectConsistentData(context, timeZone) {
  const { stored, recomputed } = await recomputeDerivedTables(context);
  expect(stored).toEqual(recomputed);
  const activities = await readTable(context, 'Activity');
  const [{ startingWeeklyHours }] = await readTable(context, 'Profile');
  const now = context.clock.getNow();
  expect(stored.DailyLoad).toEqual(computeExpectedLoads({ activities, startingWeeklyHours, timeZone, now }));
}

/** Asserts that the derived data is consistent after every step of any sequence of `anySteps`. */
function assertConsistentSequences(date, anySteps) {
  const property = fc.asyncProperty(anySteps, async (steps) => {
    setTimeZone(steps[0].timeZone);
    const context = await createTestContext({ now: date });
    // The first sync stores generated nights, so that recovery has an HRV baseline.
    context.healthSource.setState('granted');
    await syncHealthData(context);
    for (const { elapsedHours, timeZone, action } of steps) {
      context.clock.setNow(context.clock.getNow().getTime() + elapsedHours * MS_PER_HOUR);
      setTimeZone(timeZone);
      await runAction(context, action);
      await expectConsistentData(context, timeZone);
    }
    await context.database.close();
  });
  return fc.assert(property, { seed: SEED + Date.parse(date), numRuns: RUN_COUNT });
}

describe.each(TIME_ZONES)('in $name from $date', ({ name, date, offsetsMin }) => {
  test('the process has the UTC offsets of the time zone', () => {
    setTimeZone(name);
    const instants = [0, 7].map((dayCount) => new Date(Date.parse(date) + dayCount * MS_PER_DAY));
    expect(instants.map((instant) => 0 - instant.getTimezoneOffset())).toEqual(offsetsMin);
  });

  test('any sequence of actions gives the derived data of a computation from scratch', () => {
    const anySteps = createStepsArbitrary(fc.constant(name), fc.constantFrom(0, 0, 0.5, 5, 24, 60));
    return assertConsistentSequences(date, anySteps);
  });
});

test('the derived data stays consistent when the time zone changes between actions', () => {
  const anyTimeZone = fc.constantFrom(...TIME_ZONES.map(({ name }) => name));
  const anySteps = createStepsArbitrary(anyTimeZone, fc.constantFrom(0, 0.5, 5, 24));
  return assertConsistentSequences('2026-10-22', anySteps);
});

test('the derived data stays consistent when the clock is set back', () => {
  const anySteps = createStepsArbitrary(fc.constant('Europe/London'), fc.constantFrom(0, 5, 48, -5, -120));
  return assertConsistentSequences('2026-10-22', anySteps);
});

test('a late sample that extends a night past midnight moves the whole night to the wake date', async () => {
  setTimeZone('Europe/London');
  const context = await createSyncContext({ samples: [buildSleepSample('evening', -4, 20, 23)] });
  context.clock.setNow('2027-01-12T09:00:00Z');
  await syncHealthData(context);
  context.healthSource.addSamples([buildSleepSample('morning', -3, 1, 6)]);
  await syncHealthData(context);
  expect(await readTable(context, 'WellnessDay')).toMatchObject([
    { date: '2027-01-09', sleepMin: 480 },
    { date: '2027-01-12', sleepMin: null },
  ]);
});
