// Builders for health sync tests. A day offset counts from TEST_NOW's date, 2027-01-12.
import { syncHealthData } from '../../src/services/health/syncHealthData';
import { createTestContext, readTable } from '../createTestContext';

/** Returns the ISO instant of a local time. `hour` can be fractional or negative. */
export function getLocalInstant(dayOffset, hour) {
  return new Date(2027, 0, 12 + dayOffset, 0, Math.round(hour * 60)).toISOString();
}

export function buildSleepSample(key, dayOffset, startHour, endHour, source = 'com.example.watch') {
  const [startAt, endAt] = [startHour, endHour].map((hour) => getLocalInstant(dayOffset, hour));
  return { key, metric: 'sleep', startAt, endAt, value: null, source };
}

/** Builds a sample at 03:00. */
export function buildPointSample(key, dayOffset, metric, value) {
  const startAt = getLocalInstant(dayOffset, 3);
  return { key, metric, startAt, endAt: startAt, value, source: 'com.example.watch' };
}

/** Builds series that hold each of `values` from 10:00 to 11:00. */
export function buildSeries(values, dayOffset = -1) {
  const [startMs, endMs] = [10, 11].map((hour) => Date.parse(getLocalInstant(dayOffset, hour)));
  return Object.fromEntries(
    Object.entries(values).map(([field, value]) => [field, [{ startMs, endMs, value }]]),
  );
}

/** Builds a ride from 10:00 to 11:00 at 200 W and 140 bpm, over 30 km. */
export function buildWorkout({ dayOffset = -1, ...overrides } = {}) {
  return {
    key: 'w1',
    sport: 'ride',
    startAt: getLocalInstant(dayOffset, 10),
    endAt: getLocalInstant(dayOffset, 11),
    series: buildSeries({ hr: 140, powerW: 200, distanceM: 30_000 }, dayOffset),
    ...overrides,
  };
}

/** Opens a context whose health store is granted and holds exactly `samples` and `workouts`. */
export async function createSyncContext({ samples = [], workouts = [] } = {}) {
  const context = await createTestContext();
  context.healthSource.setState('granted');
  context.healthSource.setSamples(samples);
  context.healthSource.addWorkouts(workouts);
  return context;
}

/** Opens a context like createSyncContext, and runs its first sync. */
export async function createSyncedContext(storeContents) {
  const context = await createSyncContext(storeContents);
  await syncHealthData(context);
  return context;
}

export async function findWellnessDay(context, date = '2027-01-12') {
  return (await readTable(context, 'WellnessDay')).find((day) => day.date === date) ?? null;
}
