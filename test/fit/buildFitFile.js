// Generates FIT files for tests, browser tests and benchmarks.
import { FitEncoder } from 'fit-file-parser/encoder';
import { getFitSportId, getFitSubSportId } from 'fit-file-parser/profile';
import {
  DEVELOPMENT_MANUFACTURER,
  FILE_ID_PROFILE,
  FIT_SPORTS,
  writeMessage,
} from '../../src/fit/writeMessage';
import { computeMean } from '../../src/utils/numbers';
import {
  EVENT_PROFILE,
  LAP_PROFILE,
  RECORD_PROFILE,
  SESSION_PROFILE,
  ZONES_TARGET_PROFILE,
} from './messageProfiles';

export const DEFAULT_START_AT = '2024-05-02T08:00:00.000Z';

const FILE_TYPES = { settings: 2, activity: 4, workout: 5, course: 6, monitoring: 32, sleep: 49 };
const TIMER_EVENT = 0;
const EVENT_TYPES = { start: 0, stop: 1, stop_all: 4, stop_disable: 8, stop_disable_all: 9 };
const DEVICE_VALUES = { speedMps: 8, altM: (timerSec) => 100 + 20 * Math.sin(timerSec / 300), hr: 140 };

function evaluateValue(value, timerSec) {
  return (typeof value === 'function' ? value(timerSec) : value) ?? null;
}

/** Returns one sample per timer second, with its clock time in Unix seconds. */
function listSamples(leg, startSec) {
  const samples = [];
  let unixSec = startSec;
  let distanceM = 0;
  for (let timerSec = 0; timerSec < leg.durationSec; timerSec += 1) {
    unixSec += leg.pauses.find(({ atSec }) => atSec === timerSec)?.durationSec ?? 0;
    const speedMps = evaluateValue(leg.speedMps, timerSec);
    samples.push({
      unixSec,
      hr: evaluateValue(leg.hr, timerSec),
      powerW: evaluateValue(leg.powerW, timerSec),
      altM: evaluateValue(leg.altM, timerSec),
      speedMps,
      distanceM: speedMps === null ? null : distanceM,
    });
    distanceM += speedMps ?? 0;
    unixSec += 1;
  }
  return samples;
}

function createDate(unixSec) {
  return new Date(unixSec * 1000);
}

function summarizeSamples(samples) {
  const listValues = (field) => samples.map((sample) => sample[field]).filter((value) => value !== null);
  const startSec = samples[0].unixSec;
  const endSec = samples.at(-1).unixSec + 1;
  return {
    timestamp: createDate(endSec),
    startTime: createDate(startSec),
    elapsedSec: endSec - startSec,
    timerSec: samples.length,
    distanceM: computeMean(listValues('speedMps')) * samples.length || null,
    avgHr: computeMean(listValues('hr')),
    avgPowerW: computeMean(listValues('powerW')),
  };
}

function writeTimerEvent(encoder, leg, eventType, unixSec) {
  if (!leg.hasTimerEvents) return;
  const values = { timestamp: createDate(unixSec), event: TIMER_EVENT, eventType: EVENT_TYPES[eventType] };
  writeMessage(encoder, EVENT_PROFILE, values);
}

function createDeviceFields(timerSec) {
  return {
    latitude: 560_000_000 + timerSec * 600,
    longitude: 100_000_000 + timerSec * 400,
    cadence: 85 + (timerSec % 7),
    temperature: 18,
    fractionalCadence: 0,
  };
}

function writeRecords(encoder, leg, samples) {
  writeTimerEvent(encoder, leg, 'start', samples[0].unixSec);
  samples.forEach(({ unixSec, ...values }, timerSec) => {
    const pause = leg.pauses.find(({ atSec }) => atSec === timerSec);
    if (pause) {
      writeTimerEvent(encoder, leg, pause.eventType ?? 'stop_all', unixSec - pause.durationSec);
      writeTimerEvent(encoder, leg, 'start', unixSec);
    }
    if (timerSec % leg.recordIntervalSec !== 0) return;
    const deviceFields = leg.isDeviceLike ? createDeviceFields(timerSec) : null;
    const record = leg.mapRecord({ timestamp: createDate(unixSec), ...values, ...deviceFields }, timerSec);
    if (record) writeMessage(encoder, RECORD_PROFILE, record);
  });
  writeTimerEvent(encoder, leg, 'stop_all', samples.at(-1).unixSec + 1);
}

function writeSummaries(encoder, leg, samples) {
  const lapSec = leg.lapSec ?? samples.length;
  for (let timerSec = 0; timerSec < samples.length; timerSec += lapSec) {
    writeMessage(encoder, LAP_PROFILE, summarizeSamples(samples.slice(timerSec, timerSec + lapSec)));
  }
  if (leg.session === null) return;
  writeMessage(encoder, SESSION_PROFILE, {
    ...summarizeSamples(samples),
    sport: FIT_SPORTS[leg.sport] ?? getFitSportId(leg.sport),
    subSport: leg.subSport && getFitSubSportId(leg.subSport),
    ftpW: leg.ftpW,
    rpe: leg.rpe,
    ...leg.session,
  });
}

function applyLegDefaults(leg) {
  return {
    sport: 'ride',
    durationSec: 3600,
    pauses: [],
    recordIntervalSec: 1,
    hasTimerEvents: true,
    mapRecord: (record) => record,
    ...(leg.isDeviceLike ? DEVICE_VALUES : null),
    ...leg,
  };
}

/** Returns a FitEncoder that holds a file_id message. `fileType` is a key of FILE_TYPES. */
function createFitEncoder(fileType, serialNumber = 1) {
  const encoder = new FitEncoder();
  const fileId = { type: FILE_TYPES[fileType], manufacturer: DEVELOPMENT_MANUFACTURER, serialNumber };
  writeMessage(encoder, FILE_ID_PROFILE, fileId);
  return encoder;
}

/**
 * Returns a FIT file as a Uint8Array. By default it is a one-hour ride with no sensors.
 *
 * File options:
 * - `startAt`: an ISO string or a Date.
 * - `fileType`: any other type than 'activity' ('monitoring', 'settings', ...) has only a file_id.
 * - `serialNumber`: changes the hash and nothing else.
 * - `zonesTargetFtpW`: adds a zones_target message.
 * - `legs`: consecutive sessions of a multisport file, each with its own session options.
 *
 * Session options:
 * - `sport`: 'ride', 'run', 'swim', 'other', or a FIT name such as 'transition'. `subSport`: a FIT name.
 * - `durationSec`: timer time.
 * - `powerW`, `hr`, `speedMps`, `altM`: a number, or a function of the timer second. Distance follows speed.
 * - `pauses`: `{ atSec, durationSec, eventType }`, where `atSec` is a timer second.
 * - `recordIntervalSec`, `lapSec`, `ftpW`, `rpe` (1–10), `hasTimerEvents`.
 * - `isDeviceLike`: records of ten or more fields, with position, cadence, speed, altitude and heart rate.
 * - `mapRecord(record, timerSec)`: returns the RECORD_PROFILE values to write, or null for none.
 * - `session`: overrides SESSION_PROFILE values (a null value omits the field); null omits the message.
 */
export function buildFitFile(options = {}) {
  const {
    startAt = DEFAULT_START_AT,
    fileType = 'activity',
    serialNumber,
    zonesTargetFtpW,
    legs = [{}],
  } = options;
  const encoder = createFitEncoder(fileType, serialNumber);
  if (fileType !== 'activity') return encoder.close();
  if (zonesTargetFtpW) writeMessage(encoder, ZONES_TARGET_PROFILE, { ftpW: zonesTargetFtpW });

  let startSec = Math.floor(new Date(startAt).getTime() / 1000);
  for (const legOptions of legs) {
    const leg = applyLegDefaults({ ...options, ...legOptions });
    const samples = listSamples(leg, startSec);
    writeRecords(encoder, leg, samples);
    writeSummaries(encoder, leg, samples);
    startSec = samples.at(-1).unixSec + 1;
  }
  return encoder.close();
}
