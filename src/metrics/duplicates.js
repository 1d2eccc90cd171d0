// Decides whether two records describe the same activity, and which of them to keep.
import { MS_PER_MIN, MS_PER_SEC } from '../constants/time';

const MAX_HEALTH_START_OFFSET_MS = 2 * MS_PER_MIN;
const SOURCE_RANKS = { manual: 0, health: 1, fit: 2 };

function getInterval({ startAt, durationSec }) {
  const startMs = Date.parse(startAt);
  return { startMs, endMs: startMs + durationSec * MS_PER_SEC };
}

/**
 * Two activities of one sport are the same when they overlap for more than half of the longer one,
 * or when a health workout and a FIT activity start within 2 minutes of each other.
 */
export function isSameActivity(first, second) {
  if (first.sport !== second.sport) return false;
  const firstInterval = getInterval(first);
  const secondInterval = getInterval(second);
  const sources = [first.source, second.source];
  const startOffsetMs = Math.abs(firstInterval.startMs - secondInterval.startMs);
  if (sources.includes('health') && sources.includes('fit') && startOffsetMs <= MAX_HEALTH_START_OFFSET_MS)
    return true;
  const overlapMs =
    Math.min(firstInterval.endMs, secondInterval.endMs) -
    Math.max(firstInterval.startMs, secondInterval.startMs);
  return overlapMs > (Math.max(first.durationSec, second.durationSec) * MS_PER_SEC) / 2;
}

function getRank({ source, avgPowerW }) {
  return SOURCE_RANKS[source] + (source === 'fit' && avgPowerW ? 1 : 0);
}

/** Orders by FIT with power, FIT, health, manual; then longer `movingSec`; then lower `externalKey`. */
export function isRicherActivity(first, second) {
  const difference = getRank(first) - getRank(second) || first.movingSec - second.movingSec;
  return difference === 0 ? first.externalKey < second.externalKey : difference > 0;
}

/**
 * Returns the `{ rpe, recordedRpe, notes }` that survive when `activities` merge. An `rpe` that differs from
 * the file's `recordedRpe` was entered by the athlete, and wins. Otherwise the highest recorded one does,
 * so that the order of arrival has no effect.
 */
export function mergeAthleteInput(activities) {
  const enteredRpe = activities.find(({ rpe, recordedRpe }) => rpe !== null && rpe !== recordedRpe)?.rpe;
  const recordedRpe = Math.max(...activities.map((activity) => activity.recordedRpe ?? 0)) || null;
  const distinctNotes = new Set(activities.map(({ notes }) => notes).filter(Boolean));
  return { rpe: enteredRpe ?? recordedRpe, recordedRpe, notes: [...distinctNotes].join('\n\n') };
}
