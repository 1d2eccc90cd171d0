import { buildStream } from '../../src/metrics/stream';

/** Returns a stream without pauses from `getRecord(tSec)`, which returns a record's fields. */
export function resampleTestRecords(durationSec, getRecord) {
  const records = Array.from({ length: durationSec }, (_, tSec) => ({ tSec, ...getRecord(tSec) }));
  return buildStream({ records, timerIntervals: [{ startSec: 0, endSec: durationSec }] });
}
