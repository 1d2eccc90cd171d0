import { estimateMaxHr, estimateThresholdHr } from './heartRateEstimates';

test('estimateMaxHr returns 180 at age 40', () => {
  expect(estimateMaxHr(40)).toBe(180);
});

test('estimateThresholdHr rounds 90% of 188 to 169', () => {
  expect(estimateThresholdHr(188)).toBe(169);
});
