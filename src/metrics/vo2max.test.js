import { estimateVo2max, findWeightForDate } from './vo2max';

function estimateFromEffort(sport, kind, target, value) {
  return estimateVo2max({ sport, bestEfforts: [{ kind, target, value }], weightKg: 72 });
}

test('a ride uses its best 5-minute power', () => {
  expect(estimateFromEffort('ride', 'power', 300, 300)).toBeCloseTo(52);
});

test('a run uses its best 12-minute distance', () => {
  expect(estimateFromEffort('run', 'distance', 720, 3000)).toBeCloseTo(55.78);
});

test('the power of a run gives no estimate', () => {
  expect(estimateFromEffort('run', 'power', 300, 300)).toBeNull();
});

test.each([80, 560])('an estimate outside 20–90 is discarded (%i W)', (powerW) => {
  expect(estimateFromEffort('ride', 'power', 300, powerW)).toBeNull();
});

test.each([
  ['2027-01-04', 70],
  ['2027-01-05', 71],
  ['2027-02-01', 72],
])('the weight on %s is %i kg', (date, expectedWeightKg) => {
  const weights = [
    { date: '2027-01-05', weightKg: 71 },
    { date: '2027-01-09', weightKg: 72 },
  ];
  expect(findWeightForDate(weights, date, 70)).toBe(expectedWeightKg);
});
