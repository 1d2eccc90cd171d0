import * as fc from 'fast-check';
import { computeTarget } from './workoutScale';
import { findZone } from './zones';

const THRESHOLD = {
  ftpW: 250,
  runFtpW: 300,
  thresholdHr: 170,
  runThresholdPaceSecPerKm: 250,
  swimThresholdPaceSecPer100m: 100,
};

test.each([
  ['ride', 'power', 4, { kind: 'power', low: 232, high: 258 }],
  ['run', 'power', 2, { kind: 'power', low: 180, high: 210 }],
  ['ride', 'hr', 3, { kind: 'hr', low: 153, high: 159 }],
  ['run', 'pace', 4, { kind: 'speed', low: 3.76, high: 3.96 }],
  ['swim', 'pace', 2, { kind: 'speed', low: 0.81, high: 0.89 }],
])('the target of a %s by %s in Z%i is %j', (sport, scale, zone, expectedTarget) => {
  expect(computeTarget({ scale, zone, threshold: THRESHOLD, sport })).toEqual(expectedTarget);
});

test.each([
  ['power', 'ftpW', 50, 600],
  ['hr', 'thresholdHr', 100, 220],
])('a %s target lies inside its zone for every valid %s', (scale, field, min, max) => {
  const property = fc.property(fc.integer({ min, max }), fc.integer({ min: 1, max: 4 }), (value, zone) => {
    const { low, high } = computeTarget({ scale, zone, threshold: { [field]: value }, sport: 'ride' });
    expect(low).toBeLessThan(high);
    expect([findZone(scale, low, value), findZone(scale, high, value)]).toEqual([zone, zone]);
  });
  fc.assert(property, { seed: 2027, numRuns: 2000 });
});
