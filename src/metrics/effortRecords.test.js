import * as fc from 'fast-check';
import { compareRecords, markNewBests } from './effortRecords';

function buildEntry(activityId, valuesByTarget, weightKg = 70) {
  const targets = Object.keys(valuesByTarget).map(Number);
  return { activityId, localDate: '2027-01-11', weightKg, targets, values: Object.values(valuesByTarget) };
}

function findMark({ value, recent = [], older = [], measure = 'watts' }) {
  const buildHistory = (values) => values.map((pastValue) => buildEntry('past', { 300: pastValue }));
  const comparison = compareRecords([buildEntry('new', { 300: value })], buildHistory(recent), measure);
  return markNewBests(comparison, buildHistory([...older, ...recent]), measure)[0].newBest;
}

describe('compareRecords', () => {
  test('takes each target from the activity that holds it', () => {
    const history = [buildEntry('a', { 5: 900, 300: 280 }), buildEntry('b', { 5: 700, 300: 310 })];
    expect(compareRecords(history, [], 'watts')).toMatchObject([
      { target: 5, current: { value: 900, activityId: 'a' } },
      { target: 300, current: { value: 310, activityId: 'b' } },
    ]);
  });

  test('ranks wattsPerKg by the weight of each activity', () => {
    const history = [buildEntry('heavy', { 300: 320 }, 80), buildEntry('light', { 300: 300 }, 60)];
    expect(compareRecords(history, [], 'wattsPerKg')[0].current).toMatchObject({
      value: 5,
      activityId: 'light',
    });
  });

  test('takes the lowest value in seconds', () => {
    const history = [buildEntry('slow', { 5000: 1500 }), buildEntry('fast', { 5000: 1320 })];
    expect(compareRecords(history, [], 'seconds')[0].current.value).toBe(1320);
  });

  test('gives a tie to the earliest activity', () => {
    const history = [buildEntry('first', { 300: 300 }), buildEntry('second', { 300: 300 })];
    expect(compareRecords(history, [], 'watts')[0].current.activityId).toBe('first');
  });

  test('lists a target that only the reference has, in ascending order', () => {
    expect(
      compareRecords([buildEntry('a', { 60: 300 })], [buildEntry('b', { 5: 600 })], 'watts'),
    ).toMatchObject([
      { target: 5, current: null, reference: { value: 600 } },
      { target: 60, current: { value: 300 }, reference: null },
    ]);
  });

  test('agrees with Math.max on any history', () => {
    const property = fc.property(fc.array(fc.integer({ min: 1, max: 2500 }), { minLength: 1 }), (values) => {
      const history = values.map((value, index) => buildEntry(String(index), { 300: value }));
      expect(compareRecords(history, [], 'watts')[0].current.value).toBe(Math.max(...values));
    });
    fc.assert(property, { seed: 20270112 });
  });
});

describe('markNewBests', () => {
  test.each([
    ['allTime', 'beats every earlier effort', { value: 320, recent: [300], older: [310] }],
    ['allTime', 'beats older efforts and has no recent one', { value: 320, older: [310] }],
    ['allTime', 'is a shorter time', { value: 1300, recent: [1320], measure: 'seconds' }],
    ['recent', 'beats only the recent efforts', { value: 305, recent: [300], older: [310] }],
    [null, 'is the first of its target', { value: 320 }],
    [null, 'is lower than an older one and has no recent one', { value: 300, older: [310] }],
    [null, 'rounds to the same watts', { value: 300.4, recent: [300] }],
    [null, 'is a longer time', { value: 1340, recent: [1320], measure: 'seconds' }],
  ])('marks %s when the effort %s', (expectedMark, _, efforts) => {
    expect(findMark(efforts)).toBe(expectedMark);
  });
});
