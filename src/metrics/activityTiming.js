// Plausibility rules for the times that a file or the health store reports.
import { ACTIVITY_DURATION_SEC } from '../constants/limits';
import { EARLIEST_DATE } from '../constants/time';
import { toLocalDate } from '../utils/dates';

const MAX_TIMER_TO_ELAPSED_RATIO = 1.05;

export function isValidDuration(durationSec) {
  return durationSec >= ACTIVITY_DURATION_SEC.min && durationSec <= ACTIVITY_DURATION_SEC.max;
}

/** A timer time is valid when it is positive and at most 5% above `elapsedSec`, which may be null. */
export function isValidTimerTime(timerSec, elapsedSec) {
  return timerSec > 0 && (elapsedSec === null || timerSec <= elapsedSec * MAX_TIMER_TO_ELAPSED_RATIO);
}

/** Returns an activity's `durationSec`: the elapsed time, or `movingSec` when that is absent or invalid. */
export function chooseDurationSec(elapsedSec, movingSec) {
  return isValidDuration(elapsedSec) ? Math.round(elapsedSec) : movingSec;
}

/** A start is valid from the year 2000 until `now`. Both parameters are Dates. */
export function isValidStart(start, now) {
  return start <= now && toLocalDate(start) >= EARLIEST_DATE;
}
