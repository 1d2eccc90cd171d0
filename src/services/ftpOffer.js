import { getAppState, setAppState } from '../database/appStateRepository';
import { findBestRideEffort } from '../database/bestEffortRepository';
import { listThresholds } from '../database/thresholdRepository';
import { detectFtp, FTP_EFFORT_SEC, FTP_WINDOW_DAY_COUNT } from '../metrics/ftpDetection';
import { findThresholdForDate } from '../metrics/thresholds';
import { addDaysToDate, findLatestDate, toLocalDate } from '../utils/dates';
import { runEdit } from './derived/updateDerivedData';
import { writeFtpChanges } from './thresholds';

const STATE_KEY = 'dismissedFtpOffer';

/** Resolves `{ ftpW, currentFtpW, effectiveFrom, effort }` when a recent ride shows a higher FTP, else null. */
export function loadFtpOffer({ database, clock }) {
  const today = toLocalDate(clock.getNow());
  return database.runRead(async (connection) => {
    const effort = await findBestRideEffort(
      connection,
      addDaysToDate(today, 1 - FTP_WINDOW_DAY_COUNT),
      FTP_EFFORT_SEC,
    );
    if (!effort) return null;
    const effectiveFrom = addDaysToDate(effort.date, 1);
    const thresholds = await listThresholds(connection);
    const currentFtpW = findThresholdForDate(thresholds, findLatestDate(today, effectiveFrom)).ftpW;
    const ftpW = detectFtp(effort.powerW, currentFtpW);
    // A dismissal also covers the weaker rides before it, which lead once the best one leaves the window.
    const dismissal = await getAppState(connection, STATE_KEY);
    const isDismissed = dismissal !== null && effort.date <= dismissal.date && ftpW <= dismissal.ftpW;
    return ftpW === null || isDismissed ? null : { ftpW, currentFtpW, effectiveFrom, effort };
  });
}

/**
 * Adds the offered FTP. When a later threshold would hide it, that one is kept and the FTP also starts today.
 * The offer is dismissed too, so that it does not return if the athlete lowers the accepted value.
 */
export function acceptFtpOffer(context, { ftpW, effectiveFrom }) {
  const today = toLocalDate(context.clock.getNow());
  return runEdit(context, async (transaction) => {
    const isHidden =
      findThresholdForDate(await listThresholds(transaction), today).effectiveFrom > effectiveFrom;
    const dates = isHidden ? [effectiveFrom, today] : [effectiveFrom];
    await writeFtpChanges(
      transaction,
      dates.map((date) => ({ effectiveFrom: date, ftpW })),
    );
    await setAppState(transaction, STATE_KEY, { ftpW, date: today });
  });
}

export function dismissFtpOffer({ database, clock }, { ftpW }) {
  const dismissal = { ftpW, date: toLocalDate(clock.getNow()) };
  return database.runTransaction((transaction) => setAppState(transaction, STATE_KEY, dismissal));
}
