import * as fc from 'fast-check';
import { sumValues } from '../utils/numbers';
import { computeZoneSeconds, findZone, scaleToTotal } from './zones';

function computePowerZones(secondsByPower, movingSec) {
  const histogram = Array.from({ length: 400 }, (_, powerW) => secondsByPower[powerW] ?? 0);
  return computeZoneSeconds({ kind: 'power', histogram, thresholdValue: 200, movingSec });
}

test.each([
  [111, 1],
  [112, 2],
  [151, 2],
  [152, 3],
  [182, 4],
  [210, 4],
  [211, 5],
])('%i W at FTP 200 is zone %i', (powerW, expectedZone) => {
  expect(findZone('power', powerW, 200)).toBe(expectedZone);
});

test('189 W at FTP 250 is zone 2, because the percentage is not rounded', () => {
  expect(findZone('power', 189, 250)).toBe(2);
});

test.each([
  [137, 1],
  [138, 2],
  [152, 2],
  [153, 3],
  [160, 4],
  [170, 5],
])('%i bpm at threshold HR 170 is zone %i', (hr, expectedZone) => {
  expect(findZone('hr', hr, 170)).toBe(expectedZone);
});

test('zone seconds are scaled to movingSec at 95% coverage', () => {
  expect(computePowerZones({ 0: 475, 300: 475 }, 1000)).toEqual([500, 0, 0, 0, 500]);
});

test('zone seconds are not scaled below 95% coverage', () => {
  expect(computePowerZones({ 0: 475, 300: 474 }, 1000)).toEqual([475, 0, 0, 0, 474]);
});

test('scaleToTotal always sums to the total', () => {
  const values = fc.array(fc.integer({ min: 1, max: 86400 }), { minLength: 5, maxLength: 5 });
  fc.assert(
    fc.property(values, fc.integer({ min: 60, max: 86400 }), (zoneSec, total) => {
      expect(sumValues(scaleToTotal(zoneSec, total))).toBe(total);
    }),
    { seed: 1 },
  );
});
