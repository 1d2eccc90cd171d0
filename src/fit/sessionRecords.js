// Converts the record messages of one session to the plain records that `buildStream` takes.
import { sortRecords } from '../metrics/stream';
import { readUnixSec } from './fieldValues';

// Native power, then the developer fields of Stryd and of Garmin's running power app.
const POWER_FIELDS = ['power', 'Power', 'RP_Power'];
// After this many consecutive records with power, a record without it is a dropout and is not held.
const MIN_DENSE_POWER_COUNT = 3;

function convertRecords(messages, { startSec, endSec }, powerField) {
  const records = [];
  let densePowerCount = 0;
  for (let index = 0; index < messages.length; index += 1) {
    const message = messages[index];
    const unixSec = readUnixSec(message.timestamp);
    if (!(unixSec >= startSec && unixSec < endSec)) continue;
    const powerW = message[powerField];
    records.push({
      tSec: unixSec - startSec,
      hr: message.heart_rate,
      powerW: powerW ?? (densePowerCount >= MIN_DENSE_POWER_COUNT ? NaN : null),
      speedMps: message.enhanced_speed ?? message.speed,
      altM: message.enhanced_altitude ?? message.altitude,
      distanceM: message.distance,
    });
    densePowerCount = powerW === undefined ? 0 : densePowerCount + 1;
  }
  return records;
}

function findPowerField(messages, { startSec, endSec }) {
  const isInSession = (unixSec) => unixSec >= startSec && unixSec < endSec;
  return POWER_FIELDS.find((field) =>
    messages.some((message) => message[field] > 0 && isInSession(readUnixSec(message.timestamp))),
  );
}

/** Returns the records in `sessionRange` (Unix seconds, `endSec` exclusive), in time order. */
export function readSessionRecords(messages, sessionRange) {
  return sortRecords(
    convertRecords(messages, sessionRange, findPowerField(messages, sessionRange) ?? 'power'),
  );
}

/** Replaces wrist heart rate with the strap's, and adds a record for each second that has only the strap's. */
export function mergeStrapHeartRate(records, hrBySecond, { startSec, endSec }) {
  if (hrBySecond.size === 0) return records;
  const recordedSeconds = new Set();
  for (const record of records) {
    record.hr = hrBySecond.get(startSec + record.tSec) ?? record.hr;
    recordedSeconds.add(record.tSec);
  }
  hrBySecond.forEach((hr, unixSec) => {
    const tSec = unixSec - startSec;
    if (tSec >= 0 && unixSec < endSec && !recordedSeconds.has(tSec)) records.push({ tSec, hr });
  });
  return sortRecords(records);
}
