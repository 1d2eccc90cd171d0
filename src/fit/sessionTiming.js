// Decides a session's durations and stream. Timer time, elapsed time and timer events can each be wrong.
import { ACTIVITY_DURATION_SEC } from '../constants/limits';
import { SEC_PER_HOUR } from '../constants/time';
import { chooseDurationSec, isValidTimerTime } from '../metrics/activityTiming';
import { buildStream, MAX_HOLD_SEC } from '../metrics/stream';
import { UserFacingError } from '../utils/UserFacingError';
import { FIT_ERROR_MESSAGES } from './errorMessages';
import { readPositiveNumber } from './fieldValues';
import { mergeStrapHeartRate, readSessionRecords } from './sessionRecords';
import {
  countIntervalSeconds,
  intersectIntervals,
  listRecordedIntervals,
  listRunningIntervals,
  readTimerEvents,
} from './timerIntervals';

// A longer gap between records is an unrecorded pause or a clock jump, and has no samples.
const MAX_RECORD_GAP_SEC = SEC_PER_HOUR;

function readDeclaredDurations(session) {
  const elapsedSec = readPositiveNumber(session.total_elapsed_time);
  const timerSec = readPositiveNumber(session.total_timer_time);
  return { elapsedSec, timerSec: isValidTimerTime(timerSec, elapsedSec) ? timerSec : null };
}

/** Some apps write timer time as elapsed time, so the last record may be later than `declaredEndSec`. */
function extendToLastRecord(declaredEndSec, records) {
  const lastRecordSec = records.at(-1)?.tSec ?? 0;
  return lastRecordSec > declaredEndSec ? lastRecordSec + 1 : declaredEndSec;
}

/** Events that cover less than half of `timerSec` lack a start event, and are ignored. */
function chooseRunningIntervals(timerEvents, endSec, timerSec) {
  const intervals = listRunningIntervals(timerEvents, endSec);
  return countIntervalSeconds(intervals) < timerSec / 2 ? [{ startSec: 0, endSec }] : intervals;
}

function countRecordedSeconds(records, runningIntervals) {
  if (records.length < 2) return 0;
  return countIntervalSeconds(
    intersectIntervals(runningIntervals, listRecordedIntervals(records, MAX_HOLD_SEC)),
  );
}

/** Returns `{ movingSec, durationSec, stream }`. Throws when `movingSec` is outside 1 min–24 h. */
export function readSessionTiming({ session, part, range }, strapHrBySecond) {
  const { elapsedSec, timerSec } = readDeclaredDurations(session);
  const deviceRecords = readSessionRecords(part.records, range);
  const timerEvents = readTimerEvents(part.events, range);
  const declaredEndSec = Math.round(elapsedSec ?? timerSec ?? timerEvents.at(-1)?.tSec ?? 0);
  const endSec = Math.min(extendToLastRecord(declaredEndSec, deviceRecords), range.endSec - range.startSec);
  const runningIntervals = chooseRunningIntervals(timerEvents, endSec, timerSec);
  const strapRange = { startSec: range.startSec, endSec: range.startSec + endSec };
  const records = mergeStrapHeartRate(deviceRecords, strapHrBySecond, strapRange);

  const movingSec = Math.round(timerSec ?? (countRecordedSeconds(records, runningIntervals) || elapsedSec));
  if (movingSec < ACTIVITY_DURATION_SEC.min) throw new UserFacingError(FIT_ERROR_MESSAGES.tooShort);
  if (movingSec > ACTIVITY_DURATION_SEC.max) throw new UserFacingError(FIT_ERROR_MESSAGES.tooLong);

  const timerIntervals = intersectIntervals(
    runningIntervals,
    listRecordedIntervals(records, MAX_RECORD_GAP_SEC),
  );
  return {
    movingSec,
    durationSec: chooseDurationSec(elapsedSec, movingSec),
    stream: buildStream({ records, timerIntervals }),
  };
}
