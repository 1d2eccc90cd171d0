import { buildActivity, buildThreshold } from '../../test/builders';
import { computeTrainingStress } from './tss';

const threshold = buildThreshold({ runThresholdPaceSecPerKm: 300, swimThresholdPaceSecPer100m: 90 });

test.each([
  ['a ride at FTP', { normPowerW: 250, avgHr: 140 }, 'power', 100],
  ['a two-hour ride at 200 W', { movingSec: 7200, normPowerW: 200 }, 'power', 128],
  [
    'a run with power but no run FTP',
    { sport: 'run', movingSec: 2400, normPowerW: 350, avgHr: 140 },
    'hr',
    45.2,
  ],
  ['a run without heart rate', { sport: 'run', distanceM: 10000 }, 'pace', 69.4],
  ['a swim without heart rate, with IF cubed', { sport: 'swim', distanceM: 3200 }, 'pace', 51.2],
  ['a ride with only distance and RPE', { distanceM: 30000, rpe: 7 }, 'rpe', 49],
  ['an activity with no source', {}, 'rpe', 0],
])('scores %s', (_, overrides, tssSource, expectedTss) => {
  expect(computeTrainingStress(buildActivity(overrides), threshold)).toMatchObject({
    tssSource,
    tss: expect.closeTo(expectedTss, 1),
  });
});

test('a run FTP scores a run by power', () => {
  const run = buildActivity({ sport: 'run', normPowerW: 350, avgHr: 140 });
  expect(computeTrainingStress(run, { ...threshold, runFtpW: 350 })).toMatchObject({
    tssSource: 'power',
    tss: 100,
  });
});

test.each([
  [1799, 'hr'],
  [1800, 'power'],
])('a power stream of %i s in a one-hour ride gives tssSource %s', (powerSampleCount, expectedSource) => {
  const ride = buildActivity({ normPowerW: 250, avgHr: 140 });
  expect(computeTrainingStress(ride, threshold, powerSampleCount).tssSource).toBe(expectedSource);
});
