// Converts the record messages of one session to the plain records that `buildStream` takes.
import { sortRecords } from '../metrics/stream';
import { isInRange, readUnixSec } from './fieldValues';

// The developer fields of Stryd and of Garmin's running power app.
const DEVELOPER_POWER_FIELDS = ['Power', 'RP_Power'];
// A foot pod that is worn on the bike writes 0 W with a few stray values, which is not a power stream.
const MIN_DEVELOPER_POWER_SHARE = 0.25;
// After this many consecutive records with power, a record without it is a dropout and is not held.
const MIN_DENSE_POWER_COUNT = 3;

function convertRecords(messages, sessionRange, powerField) {
  const records = [];
  let densePowerCount = 0;
  for (let index = 0; index < messages.length; index += 1) {
    const message = messages[index];
    const unixSec = readUnixSec(message.timestamp);
    if (!isInRange(unixSec, sessionRange)) continue;
    const powerW = message[powerField];
    records.push({
      tSec: unixSec - sessionRange.startSec,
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

function findPowerField(messages, sessionRange) {
  const isInSession = (message) => isInRange(readUnixSec(message.timestamp), sessionRange);
  if (messages.some((message) => message.power > 0 && isInSession(message))) return 'power';
  const developerField = DEVELOPER_POWER_FIELDS.find((field) => {
    const readings = messages.filter((message) => message[field] >= 0 && isInSession(message));
    return (
      readings.filter((message) => message[field] > 0).length > readings.length * MIN_DEVELOPER_POWER_SHARE
    );
  });
  return developerField ?? 'power';
}

/** Returns the records in `sessionRange` (Unix seconds, `endSec` exclusive), in time order. */
export function readSessionRecords(messages, sessionRange) {
  return sortRecords(convertRecords(messages, sessionRange, findPowerField(messages, sessionRange)));
}

/** Replaces wrist heart rate with the strap's, and adds a record for each second that has only the strap's. */
export function mergeStrapHeartRate(records, hrBySecond, sessionRange) {
  if (hrBySecond.size === 0) return records;
  const recordedSeconds = new Set();
  for (const record of records) {
    record.hr = hrBySecond.get(sessionRange.startSec + record.tSec) ?? record.hr;
    recordedSeconds.add(record.tSec);
  }
  hrBySecond.forEach((hr, unixSec) => {
    const tSec = unixSec - sessionRange.startSec;
    if (isInRange(unixSec, sessionRange) && !recordedSeconds.has(tSec)) records.push({ tSec, hr });
  });
  return sortRecords(records);
}
