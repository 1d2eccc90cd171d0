import { resampleTestRecords } from '../../test/fit/resampleTestRecords';
import { buildStream } from './stream';

function resampleRecords(records, endSec) {
  return buildStream({ records, timerIntervals: [{ startSec: 0, endSec }] });
}

describe('buildStream', () => {
  test('has samples only for timer-running seconds', () => {
    const timerIntervals = [
      { startSec: 0, endSec: 2 },
      { startSec: 10, endSec: 12 },
    ];
    expect(buildStream({ records: [{ tSec: 0, hr: 120 }], timerIntervals }).tSec).toEqual([0, 1, 10, 11]);
  });

  test('keeps tSec strictly increasing when timerIntervals overlap', () => {
    const timerIntervals = [
      { startSec: 0, endSec: 3 },
      { startSec: 1, endSec: 4 },
    ];
    expect(buildStream({ records: [{ tSec: 0, hr: 120 }], timerIntervals }).tSec).toEqual([0, 1, 2, 3]);
  });

  test('merges records of the same second', () => {
    const stream = resampleRecords(
      [
        { tSec: 0, powerW: 200 },
        { tSec: 0, hr: 130, powerW: NaN },
      ],
      1,
    );
    expect(stream).toMatchObject({ hr: [130], powerW: [200] });
  });

  test('holds each column on its own, whatever the order of records', () => {
    const records = [
      { tSec: 2, hr: 130 },
      { tSec: 0, hr: 120 },
      { tSec: 1, powerW: 200 },
    ];
    expect(resampleRecords(records, 4)).toMatchObject({
      hr: [120, 120, 130, 130],
      powerW: [null, 200, 200, 200],
    });
  });

  test('holds a reading for 30 s and leaves the rest of a gap missing', () => {
    const { hr } = resampleRecords(
      [
        { tSec: 0, hr: 120 },
        { tSec: 32, hr: 130 },
      ],
      33,
    );
    expect(hr.slice(29)).toEqual([120, null, null, 130]);
  });

  test('treats power above 2500 W as missing and 0 W as a sample', () => {
    expect(resampleTestRecords(3, (tSec) => ({ powerW: [2500, 2501, 0][tSec] })).powerW).toEqual([
      2500,
      null,
      0,
    ]);
  });

  test('treats a heart rate of 0 as missing', () => {
    expect(resampleTestRecords(2, (tSec) => ({ hr: [120, 0][tSec] })).hr).toEqual([120, null]);
  });

  test('omits an all-zero column', () => {
    expect(resampleTestRecords(5, () => ({ hr: 120, powerW: 0 })).powerW).toBeNull();
  });

  test('returns null when no column has data', () => {
    expect(resampleTestRecords(5, () => ({ powerW: 0, hr: null }))).toBeNull();
  });

  test('rounds each column to its precision', () => {
    const stream = resampleTestRecords(1, () => ({
      hr: 120.6,
      powerW: 199.5,
      speedMps: 3.33333,
      altM: 12.34,
      distanceM: 7.7,
    }));
    expect(stream).toEqual({
      tSec: [0],
      hr: [121],
      powerW: [200],
      speedMps: [3.333],
      altM: [12.3],
      distanceM: [8],
    });
  });

  test('interpolates distance between records', () => {
    const records = [
      { tSec: 0, distanceM: 0 },
      { tSec: 4, distanceM: 12 },
    ];
    expect(resampleRecords(records, 5).distanceM).toEqual([0, 3, 6, 9, 12]);
  });

  test('derives distance from speed', () => {
    expect(resampleTestRecords(4, () => ({ speedMps: 4 })).distanceM).toEqual([0, 4, 8, 12]);
  });

  test('derives speed from distance', () => {
    expect(resampleTestRecords(3, (tSec) => ({ distanceM: tSec * 3 })).speedMps).toEqual([null, 3, 3]);
  });

  test('stops at 25 h of samples when a timer interval spans years', () => {
    expect(resampleRecords([{ tSec: 0, hr: 120 }], 1e9).tSec).toHaveLength(90_000);
  });
});
