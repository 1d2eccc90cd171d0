import {
  classifyRampRate,
  computeNormalRange,
  computeRampRate,
  computeRollingMaximum,
  computeWeeklyMeans,
} from './trends';

const repeatValue = (value, count) => Array(count).fill(value);

describe('computeRollingMaximum', () => {
  test('holds a value for 28 days', () => {
    expect(computeRollingMaximum([null, 50, ...repeatValue(null, 28)])).toEqual([
      null,
      ...repeatValue(50, 28),
      null,
    ]);
  });

  test('rises with a higher value and ignores a lower one', () => {
    expect(computeRollingMaximum([50, 45, 52])).toEqual([50, 50, 52]);
  });

  test('falls to the next best value when the maximum expires', () => {
    expect(computeRollingMaximum([50, 45, ...repeatValue(null, 27)]).slice(-2)).toEqual([50, 45]);
  });
});

describe('computeWeeklyMeans', () => {
  test('skips a missing day and keeps it as a gap', () => {
    expect(computeWeeklyMeans([40, null, 60])).toEqual([40, null, 50]);
  });

  test('excludes a value from 7 days earlier', () => {
    expect(computeWeeklyMeans([120, ...repeatValue(50, 7)]).slice(-2)).toEqual([60, 50]);
  });
});

describe('computeNormalRange', () => {
  function getLastRange(values) {
    const { lowerValues, upperValues } = computeNormalRange(values);
    return [lowerValues.at(-1), upperValues.at(-1)];
  }

  test('is the mean of the earlier days, minus and plus one standard deviation', () => {
    expect(getLastRange([52, 54, 54, 54, 55, 55, 57, 59, 20])).toEqual([53, 57]);
  });

  test('is null with 6 earlier values', () => {
    expect(getLastRange([...repeatValue(60, 6), null, 60])).toEqual([null, null]);
  });

  test('exists with 7 earlier values', () => {
    expect(getLastRange([...repeatValue(60, 7), null, 40])).toEqual([60, 60]);
  });

  test('excludes a value from 29 days earlier', () => {
    expect(getLastRange([200, ...repeatValue(60, 29)])).toEqual([60, 60]);
  });
});

describe('computeRampRate', () => {
  test('is the change of CTL over 7 days', () => {
    expect(computeRampRate([40, 41, 42, 42, 43, 43, 44, 44.5], 7, 0)).toBe(4.5);
  });

  test('uses startingCtl in the first week', () => {
    expect(computeRampRate([...repeatValue(null, 7), 52], 7, 49)).toBe(3);
  });

  test('is null before the first activity', () => {
    expect(computeRampRate(repeatValue(null, 8), 7, 49)).toBeNull();
  });
});

test.each([
  [-0.1, 'falling'],
  [-0.04, 'sustainable'],
  [5.04, 'sustainable'],
  [5.1, 'fast'],
  [8, 'fast'],
  [8.1, 'steep'],
])('classifyRampRate classifies %p as %s', (rampRate, expectedClass) => {
  expect(classifyRampRate(rampRate)).toBe(expectedClass);
});
