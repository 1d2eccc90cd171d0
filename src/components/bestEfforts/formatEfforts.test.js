import { formatEffortDuration, formatMarkedDurations } from './formatEfforts';

test.each([
  [45, '45\u00A0s'],
  [60, '1\u00A0min'],
  [5400, '90\u00A0min'],
  [7200, '2\u00A0h'],
])('formatEffortDuration formats %i s as %s', (durationSec, expectedText) => {
  expect(formatEffortDuration(durationSec)).toBe(expectedText);
});

test('formatMarkedDurations joins neighbouring durations into a range', () => {
  const comparison = [
    { target: 5, newBest: 'allTime' },
    { target: 10, newBest: 'allTime' },
    { target: 15, newBest: 'allTime' },
    { target: 30, newBest: 'recent' },
    { target: 45, newBest: 'allTime' },
  ];
  expect(formatMarkedDurations(comparison, 'allTime')).toBe('5\u00A0s to 15\u00A0s, 45\u00A0s');
});
