import * as fc from 'fast-check';
import { resampleTestRecords } from '../../test/fit/resampleTestRecords';
import { computeMean, sumValues } from '../utils/numbers';
import { findBestEfforts, POWER_DURATIONS_SEC } from './bestEfforts';

const PROPERTY_OPTIONS = { seed: 20240502, numRuns: 40 };

function findEffortValue(stream, kind, target) {
  return findBestEfforts(stream, 'run').find((effort) => effort.kind === kind && effort.target === target)
    ?.value;
}

function buildPausedStream(pauseSec) {
  const tSec = Array.from({ length: 300 }, (_, index) => (index < 150 ? index : index + pauseSec));
  return { tSec, powerW: Array(300).fill(250) };
}

function buildRunStream(getDistanceM) {
  return resampleTestRecords(900, (tSec) => ({ distanceM: getDistanceM(tSec) }));
}

function listWindows(values, windowLength) {
  return values.slice(windowLength - 1).map((_, index) => values.slice(index, index + windowLength));
}

describe('findBestEfforts', () => {
  test('finds the best 5 min of power', () => {
    const stream = resampleTestRecords(900, (tSec) => ({ powerW: tSec >= 400 && tSec < 550 ? 400 : 200 }));
    expect(findEffortValue(stream, 'power', 300)).toBe(300);
  });

  test('bridges a pause of 30 s', () => {
    expect(findEffortValue(buildPausedStream(30), 'power', 300)).toBe(250);
  });

  test('does not bridge a pause of 31 s', () => {
    expect(findEffortValue(buildPausedStream(31), 'power', 300)).toBeUndefined();
  });

  test('does not bridge 31 s of missing power', () => {
    const stream = resampleTestRecords(400, (tSec) => ({ powerW: tSec >= 150 && tSec < 181 ? NaN : 250 }));
    expect(findEffortValue(stream, 'power', 300)).toBeUndefined();
  });

  test('returns the 12 min distance and the times that a run reaches', () => {
    expect(
      findBestEfforts(
        resampleTestRecords(1250, () => ({ speedMps: 4 })),
        'run',
      ),
    ).toEqual([
      { kind: 'distance', target: 720, value: 2880 },
      { kind: 'time', target: 1000, value: 250 },
      { kind: 'time', target: 5000, value: 1250 },
    ]);
  });

  test('returns no distance efforts for a ride', () => {
    expect(
      findBestEfforts(
        buildRunStream((tSec) => tSec * 4),
        'ride',
      ),
    ).toEqual([]);
  });

  test.each([
    ['a position jump of 800 m', (tSec) => tSec * 4 + (tSec >= 400 ? 800 : 0)],
    ['a distance reset', (tSec) => (tSec % 400) * 4],
    ['one record with distance 0', (tSec) => (tSec === 400 ? 0 : tSec * 4)],
  ])('keeps the best 1 km at 250 s despite %s', (_, getDistanceM) => {
    expect(findEffortValue(buildRunStream(getDistanceM), 'time', 1000)).toBe(250);
  });

  test('counts a step of 12 m that follows steps of 2 m', () => {
    const stream = buildRunStream((tSec) => 20 * Math.floor(tSec / 5) + 2 * (tSec % 5));
    expect(findEffortValue(stream, 'distance', 720)).toBe(2880);
  });

  test('counts distance that updates only every 5 s', () => {
    expect(
      findEffortValue(
        buildRunStream((tSec) => Math.floor(tSec / 5) * 20),
        'distance',
        720,
      ),
    ).toBe(2880);
  });

  test('agrees with a brute-force search on power with pauses and missing samples', () => {
    const sampleArbitrary = fc.record({
      powerW: fc.option(fc.integer({ min: 1, max: 1500 }), { freq: 40 }),
      stepSec: fc.oneof({ arbitrary: fc.constant(1), weight: 80 }, fc.integer({ min: 25, max: 40 })),
    });
    const property = fc.property(fc.array(sampleArbitrary, { maxLength: 400, size: 'max' }), (steps) => {
      let second = 0;
      const samples = steps.map(({ powerW, stepSec }) => ({ powerW, tSec: (second += stepSec) }));
      const presentSamples = samples.filter(({ powerW }) => powerW !== null);
      const expectedEfforts = POWER_DURATIONS_SEC.flatMap((target) => {
        const means = listWindows(presentSamples, target)
          .filter((window) => listWindows(window, 2).every(([first, next]) => next.tSec - first.tSec <= 31))
          .map((window) => computeMean(window.map(({ powerW }) => powerW)));
        return means.length === 0 ? [] : [{ kind: 'power', target, value: Math.max(...means) }];
      });
      const stream = { tSec: samples.map(({ tSec }) => tSec), powerW: samples.map(({ powerW }) => powerW) };
      expect(findBestEfforts(stream, 'ride')).toEqual(expectedEfforts);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('agrees with a brute-force search on distance and time', () => {
    const speedsArbitrary = fc.array(fc.integer({ min: 2, max: 9 }), { minLength: 720, maxLength: 800 });
    const property = fc.property(speedsArbitrary, (randomSpeeds) => {
      const speeds = [...randomSpeeds, randomSpeeds.at(-1)];
      const stream = resampleTestRecords(speeds.length, (tSec) => ({ speedMps: speeds[tSec] }));
      const findMaxDistance = (windowSec) => Math.max(...listWindows(speeds, windowSec).map(sumValues));
      const bestTimeSec = findEffortValue(stream, 'time', 1000);
      expect(findEffortValue(stream, 'distance', 720)).toBe(findMaxDistance(720));
      expect(findMaxDistance(bestTimeSec)).toBeGreaterThanOrEqual(1000);
      expect(findMaxDistance(bestTimeSec - 1)).toBeLessThan(1000);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
