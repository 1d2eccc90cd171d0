// Finds dated FTP changes in the FTP settings that devices wrote into ride files.
import { FTP_W } from '../constants/limits';
import { countDaysBetween } from '../utils/dates';
import { findThresholdForDate } from './thresholds';

// A value counts once 3 of 4 consecutive rides record it, which two alternating devices never reach.
const WINDOW_RIDE_COUNT = 4;
const MIN_AGREEMENT = 0.75;
// A value that gives way to the previous one within this time came from a second device.
const MIN_HOLD_DAYS = 28;
const MIN_CHANGE_RATIO = 0.02;

function isDifferentFtp(ftpW, previousFtpW) {
  return !previousFtpW || Math.abs(ftpW - previousFtpW) / previousFtpW >= MIN_CHANGE_RATIO;
}

function listRidesWithFtp(activities) {
  const rides = activities.filter(
    ({ sport, recordedFtpW }) => sport === 'ride' && recordedFtpW >= FTP_W.min && recordedFtpW <= FTP_W.max,
  );
  const distinctRides = [...new Map(rides.map((ride) => [ride.id, ride])).values()];
  return distinctRides.sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt));
}

function isConfirmed(rides, rideIndex) {
  const windowRides = rides.slice(rideIndex, rideIndex + WINDOW_RIDE_COUNT);
  const agreeingCount = windowRides.filter(
    (ride) => ride.recordedFtpW === windowRides[0].recordedFtpW,
  ).length;
  return agreeingCount >= Math.max(Math.min(2, rides.length), MIN_AGREEMENT * windowRides.length);
}

/** Returns `{ effectiveFrom, ftpW }` for each date on which the recorded FTP settled on another value. */
function listDeviceChanges(rides) {
  const changes = [];
  for (const [rideIndex, { localDate, recordedFtpW }] of rides.entries()) {
    const lastChange = changes.at(-1);
    if (!isDifferentFtp(recordedFtpW, lastChange?.ftpW) || !isConfirmed(rides, rideIndex)) continue;
    const isReversal =
      changes.at(-2)?.ftpW === recordedFtpW &&
      countDaysBetween(lastChange.effectiveFrom, localDate) < MIN_HOLD_DAYS;
    if (isReversal || lastChange?.effectiveFrom === localDate) changes.pop();
    if (!isReversal) changes.push({ effectiveFrom: localDate, ftpW: recordedFtpW });
  }
  return changes;
}

/**
 * Returns the `{ effectiveFrom, ftpW, previousFtpW, isEnteredValue }` to offer for `activities`, in date
 * order. A date that has a threshold is left alone. The FTP that was entered on `profileDate` applies
 * from the start, so an older change would override it; an `isEnteredValue` change restores it there.
 */
export function listRecordedFtpChanges(activities, thresholds, profileDate) {
  const deviceChanges = listDeviceChanges(listRidesWithFtp(activities));
  const enteredThreshold = findThresholdForDate(thresholds, profileDate);
  const candidates = [
    ...deviceChanges.filter(({ effectiveFrom }) => effectiveFrom < profileDate),
    { effectiveFrom: profileDate, ftpW: enteredThreshold.ftpW, isEnteredValue: true },
    ...deviceChanges.filter(({ effectiveFrom }) => effectiveFrom >= profileDate),
  ];
  const offers = [];
  for (const { effectiveFrom, ftpW, isEnteredValue = false } of candidates) {
    const threshold = findThresholdForDate(thresholds, effectiveFrom);
    const lastOffer = offers.at(-1);
    const previousFtpW = lastOffer?.effectiveFrom > threshold.effectiveFrom ? lastOffer.ftpW : threshold.ftpW;
    const isTaken = [threshold, lastOffer].some((entry) => entry?.effectiveFrom === effectiveFrom);
    if (ftpW && !isTaken && isDifferentFtp(ftpW, previousFtpW)) {
      offers.push({ effectiveFrom, ftpW, previousFtpW, isEnteredValue });
    }
  }
  return offers;
}
