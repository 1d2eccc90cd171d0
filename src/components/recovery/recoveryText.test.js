import { computeRecovery } from '../../metrics/recovery';
import { describeAdvice, describeRecovery } from './recoveryText';

function buildRecovery(hrvMs, sleepMin, tsb) {
  const hrvBaseline = { meanMs: hrvMs === null ? null : 60 };
  const result = computeRecovery({ hrvMs, hrvBaselineMs: hrvBaseline.meanMs, sleepMin, tsb });
  return { ...result, hrvMs, hrvBaseline, sleepMin, tsb };
}

test.each([
  [64, 450, -14, 'HRV is above your baseline and you slept well.'],
  [52, 420, 19, 'You slept well, but HRV is below your baseline.'],
  [60, 480, -35, 'HRV is near your baseline, but you’re carrying heavy fatigue.'],
  [52, 300, 10, 'HRV is below your baseline and you’re short of sleep.'],
  [40, 200, -20, 'HRV is well below your baseline, you’re short of sleep and you’re carrying fatigue.'],
  [null, null, -12, 'From form alone: you’re carrying fatigue.'],
  [null, null, null, 'A score needs sleep, an HRV baseline or an activity.'],
])('HRV %s of 60, sleep %s and TSB %s read "%s"', (hrvMs, sleepMin, tsb, expectedText) => {
  expect(describeRecovery(buildRecovery(hrvMs, sleepMin, tsb))).toBe(expectedText);
});

test.each([
  [64, 450, -14, 'A good day to go hard.'],
  [56, 415, 10, 'You can still go hard.'],
  [null, 400, null, 'You can still go hard.'],
  [52, 300, 10, 'Steady work suits today.'],
])('HRV %s of 60, sleep %s and TSB %s advise "%s"', (hrvMs, sleepMin, tsb, expectedText) => {
  expect(describeAdvice(buildRecovery(hrvMs, sleepMin, tsb))).toBe(expectedText);
});
