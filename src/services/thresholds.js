import { EARLIEST_DATE } from '../constants/time';
import { allocateId } from '../database/appStateRepository';
import { deleteThresholdRow, listThresholds, writeThreshold } from '../database/thresholdRepository';
import { findThresholdForDate } from '../metrics/thresholds';
import { findEarliestDate } from '../utils/dates';
import { UserFacingError } from '../utils/UserFacingError';
import { markScoresStale } from './derived/staleDates';
import { runEdit } from './derived/updateDerivedData';

/** Resolves all thresholds, earliest first. */
export function loadThresholds({ database }) {
  return database.runRead(listThresholds);
}

/** Marks the scores stale from `changeDate`, or from the start when the earliest threshold is affected. */
function markThresholdChange(transaction, oldThresholds, changeDate) {
  const affectsEarliest = changeDate <= oldThresholds[0].effectiveFrom;
  return markScoresStale(transaction, affectsEarliest ? EARLIEST_DATE : changeDate);
}

/** Edits the threshold that has `threshold.id`, or adds `threshold` when it has no id. */
export function saveThreshold(context, threshold) {
  return runEdit(context, async (transaction) => {
    const thresholds = await listThresholds(transaction);
    if (
      thresholds.some(
        ({ id, effectiveFrom }) => effectiveFrom === threshold.effectiveFrom && id !== threshold.id,
      )
    ) {
      throw new UserFacingError(
        'A threshold already starts on this date. Edit that one, or pick another date.',
      );
    }
    const oldThreshold = thresholds.find(({ id }) => id === threshold.id);
    await writeThreshold(transaction, { ...threshold, id: threshold.id ?? (await allocateId(transaction)) });
    await markThresholdChange(
      transaction,
      thresholds,
      findEarliestDate(threshold.effectiveFrom, oldThreshold?.effectiveFrom),
    );
  });
}

/** Sets each `{ effectiveFrom, ftpW }`, in date order, and keeps the other values in effect on that date. */
export async function writeFtpChanges(transaction, ftpChanges) {
  for (const { effectiveFrom, ftpW } of ftpChanges) {
    const thresholds = await listThresholds(transaction);
    const base = findThresholdForDate(thresholds, effectiveFrom);
    const id = base.effectiveFrom === effectiveFrom ? base.id : await allocateId(transaction);
    await writeThreshold(transaction, { ...base, id, effectiveFrom, ftpW });
    await markThresholdChange(transaction, thresholds, effectiveFrom);
  }
}

export function applyFtpChanges(context, ftpChanges) {
  return runEdit(context, (transaction) => writeFtpChanges(transaction, ftpChanges));
}

export function deleteThreshold(context, thresholdId) {
  return runEdit(context, async (transaction) => {
    const thresholds = await listThresholds(transaction);
    const threshold = thresholds.find(({ id }) => id === thresholdId);
    if (!threshold) return;
    if (thresholds.length === 1) throw new UserFacingError('Your only threshold can’t be deleted.');
    await deleteThresholdRow(transaction, thresholdId);
    await markThresholdChange(transaction, thresholds, threshold.effectiveFrom);
  });
}
