import { buildWorkoutActivity, isValidWorkout } from './buildWorkoutActivity';

const START_MS = Date.parse('2026-06-10T10:00:00Z');
const getInstant = (offsetSec) => new Date(START_MS + offsetSec * 1000).toISOString();
const buildPause = (startSec, endSec) => ({ startAt: getInstant(startSec), endAt: getInstant(endSec) });
const buildPoint = (startSec, endSec, value) => ({
  startMs: START_MS + startSec * 1000,
  endMs: START_MS + endSec * 1000,
  value,
});

function buildWorkout(overrides) {
  const defaults = { key: 'w1', sport: 'run', isIndoor: false, movingSec: null, distanceM: null, pauses: [] };
  return { ...defaults, startAt: getInstant(0), endAt: getInstant(3600), ...overrides };
}

function convertWorkout(workoutOverrides, series) {
  return buildWorkoutActivity(buildWorkout(workoutOverrides), {
    hr: [],
    powerW: [],
    distanceM: [],
    ...series,
  });
}

describe('buildWorkoutActivity', () => {
  test('a workout without samples has no stream and no distance', () => {
    expect(convertWorkout()).toMatchObject({
      externalKey: 'w1',
      movingSec: 3600,
      distanceM: null,
      stream: null,
    });
  });

  test('overlapping pauses are subtracted from movingSec once', () => {
    const activity = convertWorkout({ pauses: [buildPause(900, 1500), buildPause(600, 1200)] });
    expect(activity).toMatchObject({ durationSec: 3600, movingSec: 2700 });
  });

  test('the stream has no samples during a pause', () => {
    const { stream } = convertWorkout(
      { pauses: [buildPause(600, 1200)] },
      { hr: [buildPoint(0, 3600, 140)] },
    );
    expect(stream.tSec.slice(599, 601)).toEqual([599, 1200]);
  });

  test('the timer time of the store is used when it is plausible', () => {
    expect(convertWorkout({ movingSec: 3300.4 }).movingSec).toBe(3300);
  });

  test('a timer time more than 5% above elapsed time is ignored', () => {
    expect(convertWorkout({ movingSec: 4000 }).movingSec).toBe(3600);
  });

  test('a condensed sample fills every second of its interval', () => {
    const { stream } = convertWorkout(
      {},
      { powerW: [buildPoint(0, 2700, 200), buildPoint(2700, 3600, 300)] },
    );
    expect(stream.powerW.filter((powerW) => powerW === 200)).toHaveLength(2700);
  });

  test('an instantaneous sample is held for 30 s', () => {
    const { stream } = convertWorkout({}, { hr: [buildPoint(10, 10, 150)] });
    expect(stream.hr.filter((hr) => hr === 150)).toHaveLength(30);
  });

  test('distance samples in any order accumulate into the stream and the total', () => {
    const activity = convertWorkout({}, { distanceM: [buildPoint(100, 200, 400), buildPoint(0, 100, 300)] });
    expect([activity.distanceM, activity.stream.distanceM[150]]).toEqual([700, 500]);
  });

  test('a sample that holds the total distance is not added to the detailed samples', () => {
    const distanceM = [buildPoint(0, 3600, 10_000), buildPoint(0, 60, 170)];
    expect(convertWorkout({}, { distanceM }).distanceM).toBe(10_000);
  });

  test('a total distance alone produces no pace stream', () => {
    expect(convertWorkout({}, { distanceM: [buildPoint(0, 3600, 10_000)] }).stream).toBeNull();
  });

  test('a whole-day distance sample is ignored', () => {
    expect(convertWorkout({}, { distanceM: [buildPoint(-3600, 80_000, 15_000)] }).distanceM).toBeNull();
  });

  test('a distance sample that crosses the start counts pro rata', () => {
    expect(convertWorkout({}, { distanceM: [buildPoint(-15, 45, 200)] }).distanceM).toBe(150);
  });
});

describe('isValidWorkout', () => {
  test.each([
    ['lasts 60 s', { endAt: getInstant(60) }, true],
    ['lasts 59 s', { endAt: getInstant(59) }, false],
    ['lasts over 24 h', { endAt: getInstant(86_401) }, false],
    ['ends before it starts', { endAt: getInstant(-600) }, false],
    ['starts before 2000', { startAt: '1999-06-16T10:00:00.000Z', endAt: '1999-06-16T11:00:00.000Z' }, false],
  ])('classifies a workout that %s', (_, overrides, expected) => {
    expect(isValidWorkout(buildWorkout(overrides))).toBe(expected);
  });
});
