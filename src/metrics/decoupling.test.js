import { resampleTestRecords } from '../../test/fit/resampleTestRecords';
import { computeDecoupling } from './decoupling';

function buildHalves(firstRecord, secondRecord) {
  return resampleTestRecords(3600, (tSec) => (tSec < 1800 ? firstRecord : secondRecord));
}

describe('computeDecoupling', () => {
  test('returns 10 when heart rate rises from 135 to 150 at constant power', () => {
    expect(
      computeDecoupling(buildHalves({ powerW: 200, hr: 135 }, { powerW: 200, hr: 150 }), 'ride'),
    ).toBeCloseTo(10);
  });

  test('returns 5 when a run slows from 4 to 3.8 m/s at constant heart rate and power', () => {
    const stream = buildHalves(
      { speedMps: 4, powerW: 300, hr: 150 },
      { speedMps: 3.8, powerW: 300, hr: 150 },
    );
    expect(computeDecoupling(stream, 'run')).toBeCloseTo(5);
  });

  test.each([
    ['an effort under an hour', resampleTestRecords(3599, () => ({ powerW: 200, hr: 140 })), 'ride'],
    [
      'intervals',
      resampleTestRecords(3600, (tSec) => ({ powerW: tSec % 600 < 300 ? 300 : 100, hr: 140 })),
      'ride',
    ],
    [
      'halves of different intensity',
      buildHalves({ powerW: 200, hr: 140 }, { powerW: 170, hr: 130 }),
      'ride',
    ],
    ['a ride without power', resampleTestRecords(3600, () => ({ speedMps: 8, hr: 140 })), 'ride'],
    ['a ride without heart rate', resampleTestRecords(3600, () => ({ powerW: 200 })), 'ride'],
    ['a swim', resampleTestRecords(3600, () => ({ speedMps: 1, hr: 140 })), 'swim'],
    ['no stream', null, 'ride'],
  ])('returns null for %s', (_, stream, sport) => {
    expect(computeDecoupling(stream, sport)).toBeNull();
  });
});
