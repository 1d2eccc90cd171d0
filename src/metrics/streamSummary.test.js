import { resampleTestRecords } from '../../test/fit/resampleTestRecords';
import { summarizeStream } from './streamSummary';

function summarizeColumn(field, values) {
  return summarizeStream(
    resampleTestRecords(values.length, (tSec) => ({ [field]: values[tSec] })),
    'ride',
  );
}

describe('summarizeStream', () => {
  test('counts 0 W in average power and skips missing samples', () => {
    expect(summarizeColumn('powerW', [300, 0, 30_000]).avgPowerW).toBe(150);
  });

  test('returns 720 kJ for 1 h at 200 W', () => {
    expect(summarizeColumn('powerW', Array(3600).fill(200)).workKj).toBe(720);
  });

  test('returns a dense histogram of seconds by value', () => {
    expect(summarizeColumn('powerW', [3, 0, 3]).powerHistogram).toEqual([1, 0, 0, 2]);
  });

  test('returns the unrounded mean and the maximum of heart rate', () => {
    expect(summarizeColumn('hr', [120, 141])).toMatchObject({ avgHr: 130.5, maxHr: 141 });
  });

  test('returns null for the values of absent columns', () => {
    expect(summarizeColumn('speedMps', [5, 5])).toEqual({
      avgPowerW: null,
      normPowerW: null,
      avgHr: null,
      maxHr: null,
      workKj: null,
      elevationGainM: null,
      powerHistogram: null,
      hrHistogram: null,
      bestEfforts: [],
    });
  });

  test.each([
    ['sums climbs', [100, 110, 105, 120], 25],
    ['ignores noise under 3 m', [100, 102, 100, 102], 0],
    ['ignores a calibration jump', [0, 2800, 2810], 10],
  ])('elevationGainM %s', (_, altM, expectedGainM) => {
    expect(summarizeColumn('altM', altM).elevationGainM).toBe(expectedGainM);
  });
});
