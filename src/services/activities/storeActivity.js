// The one path by which an activity from a file, the health store or the form enters the database.
import {
  findActivity,
  findActivityByKey,
  insertActivity,
  listActivities,
  updateActivityRow,
} from '../../database/activityRepository';
import { allocateId } from '../../database/appStateRepository';
import { writeBestEfforts } from '../../database/bestEffortRepository';
import { hasTombstone, writeTombstone } from '../../database/healthTombstoneRepository';
import { writeHistograms } from '../../database/histogramRepository';
import { insertLaps } from '../../database/lapRepository';
import { insertStream } from '../../database/streamRepository';
import { isRicherActivity, isSameActivity, mergeAthleteInput } from '../../metrics/duplicates';
import { estimateWorkKj, summarizeStream } from '../../metrics/streamSummary';
import { addDaysToDate, toLocalDate } from '../../utils/dates';
import { rescoreActivities } from '../derived/rescoreActivities';
import { markLoadStale } from '../derived/staleDates';
import { removeActivity } from './deleteActivity';

/** Returns the stored activities, other than `activity` itself, that describe the same training. */
export async function findMatchingActivities(connection, activity) {
  const date = toLocalDate(activity.startAt);
  const candidates = await listActivities(connection, addDaysToDate(date, -1), addDaysToDate(date, 1));
  return candidates.filter(
    (candidate) => candidate.id !== activity.id && isSameActivity(candidate, activity),
  );
}

/** Applies `changes` to the stored `activity`, scores it again and returns the result. */
export async function changeActivity(transaction, activity, changes) {
  const localDate = toLocalDate(changes.startAt ?? activity.startAt);
  await updateActivityRow(transaction, activity.id, { ...changes, localDate });
  await markLoadStale(transaction, activity.localDate);
  return scoreStoredActivity(transaction, { ...activity, ...changes, localDate });
}

async function scoreStoredActivity(transaction, activity) {
  await rescoreActivities(transaction, [activity]);
  await markLoadStale(transaction, activity.localDate);
  return findActivity(transaction, activity.id);
}

function roundMeasure(value) {
  return value ? Math.round(value) : null;
}

/** Power comes from the stream when there is one; heart rate comes from the source's summary first. */
function buildActivityRow(plainActivity, summary) {
  const { stream, laps, ...fields } = plainActivity;
  return {
    ...fields,
    localDate: toLocalDate(fields.startAt),
    avgHr: roundMeasure(fields.avgHr || summary?.avgHr),
    maxHr: roundMeasure(fields.maxHr || summary?.maxHr),
    avgPowerW: summary?.avgPowerW || fields.avgPowerW || null,
    normPowerW: summary?.normPowerW || fields.normPowerW || fields.avgPowerW || null,
    workKj: summary?.workKj ?? estimateWorkKj(fields),
    elevationGainM: summary?.elevationGainM ?? null,
    recordedRpe: fields.source === 'fit' ? fields.rpe : null,
    isPowerIgnored: false,
    isHrIgnored: false,
  };
}

async function insertScoredActivity(transaction, row, { stream, laps }, summary) {
  const activity = { ...row, id: row.id ?? (await allocateId(transaction)), tss: 0, tssSource: 'rpe' };
  await insertActivity(transaction, activity);
  await insertLaps(transaction, activity.id, laps);
  if (stream) {
    await insertStream(transaction, activity.id, stream);
    await writeHistograms(transaction, activity.id, summary);
    await writeBestEfforts(transaction, activity.id, summary.bestEfforts);
  }
  return scoreStoredActivity(transaction, activity);
}

/**
 * Analyses, deduplicates and stores `plainActivity`, and marks the load stale from its date.
 * An `id` is given only when a health workout is stored again with newer data. The activities of
 * `distinctIds` are never its duplicates.
 * Resolves `{ status, activity, match }`, where `activity` is the stored row that is kept:
 * - 'saved': it is new. A manual entry is always saved, because its form has asked about a match.
 * - 'replaced': it is richer than the stored `match`, which was removed.
 * - 'duplicate': the stored `match` has the same key or is richer.
 * - 'deleted': it is a health workout that was deleted or replaced before; `activity` is null.
 */
export async function storeActivity(transaction, plainActivity, distinctIds = []) {
  const { source, externalKey, stream, sport } = plainActivity;
  const sameKeyActivity = await findActivityByKey(transaction, externalKey);
  if (sameKeyActivity) return { status: 'duplicate', activity: sameKeyActivity, match: sameKeyActivity };
  if (await hasTombstone(transaction, externalKey)) return { status: 'deleted', activity: null, match: null };

  const summary = stream ? summarizeStream(stream, sport) : null;
  const row = buildActivityRow(plainActivity, summary);
  const candidates = source === 'manual' ? [] : await findMatchingActivities(transaction, row);
  const matches = candidates.filter(({ id }) => !distinctIds.includes(id));
  const richerMatch = matches.find((match) => isRicherActivity(match, row));
  if (richerMatch) {
    if (source === 'health') await writeTombstone(transaction, externalKey);
    const activity = await changeActivity(transaction, richerMatch, mergeAthleteInput([richerMatch, row]));
    return { status: 'duplicate', activity, match: richerMatch };
  }

  for (const match of matches) await removeActivity(transaction, match);
  const mergedRow = { ...row, ...mergeAthleteInput([...matches, row]) };
  const activity = await insertScoredActivity(transaction, mergedRow, plainActivity, summary);
  return { status: matches.length > 0 ? 'replaced' : 'saved', activity, match: matches[0] ?? null };
}
