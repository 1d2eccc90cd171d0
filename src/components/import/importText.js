import { SPORTS } from '../../constants/sports';
import { SEC_PER_MIN } from '../../constants/time';
import { formatRecentDate, formatTime } from '../../utils/formatDates';
import {
  formatDuration,
  formatHoursAndMinutes,
  formatMeasure,
  formatNumber,
  joinDetails,
} from '../../utils/formatNumbers';
import { sumValues } from '../../utils/numbers';

const DUPLICATE_NOTES = {
  sameFile: 'Already imported',
  poorer: 'Kept the richer recording you had',
  richer: 'This file is richer, so it was kept',
};
const ENDED_TITLES = { stopping: 'Stopping…', stopped: 'Import stopped', storageFailed: 'Import stopped' };

/** Joins the distinct sports as "swim, ride and run". */
function joinSportNames(activities) {
  const names = activities.map(({ sport }) =>
    sport === 'other' ? 'workout' : SPORTS[sport].label.toLowerCase(),
  );
  const distinctNames = [...new Set(names)];
  const lastName = distinctNames.pop();
  return distinctNames.length > 0 ? `${distinctNames.join(', ')} and ${lastName}` : lastName;
}

function describeSavedActivities(activities, dateText) {
  const sportNames = joinSportNames(activities);
  const tss = sumValues(activities.map((activity) => activity.tss));
  return joinDetails(
    sportNames[0].toUpperCase() + sportNames.slice(1),
    dateText,
    activities.length === 1 && formatDuration(activities[0].movingSec),
    tss > 0 && formatMeasure({ value: formatNumber(tss), unit: 'TSS' }),
  );
}

/** Returns the reason under a result's file name. `activities` are those of its own that still exist. */
export function describeResult({ status, error, duplicateKind }, activities, today) {
  if (status === 'failed') return error;
  if (activities.length === 0) return 'Since deleted, or replaced by a richer recording';
  const [{ localDate, startAt }] = activities;
  const dateText = formatRecentDate(localDate, today, 'dayMonth');
  if (status === 'saved') return describeSavedActivities(activities, dateText);
  const matchText = `Same ${joinSportNames(activities)} as ${dateText}, ${formatTime(startAt)}`;
  return `${matchText}\n${DUPLICATE_NOTES[duplicateKind]}`;
}

export function formatImportTitle({ status, counts, finishedFileCount, fileCount }) {
  if (status === 'finished') return counts.saved > 0 ? 'Import finished' : 'Nothing new imported';
  if (status !== 'running') return ENDED_TITLES[status];
  if (finishedFileCount >= fileCount) return 'Updating your training load…';
  return `Importing ${formatNumber(finishedFileCount + 1)} of ${formatNumber(fileCount)}`;
}

export function formatTimeLeft(remainingSec) {
  return remainingSec < SEC_PER_MIN
    ? 'Under a minute left'
    : `About ${formatHoursAndMinutes(remainingSec)} left`;
}
