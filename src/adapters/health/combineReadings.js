// Store-independent steps that both health adapters apply to what they have read.
import { groupItems } from '../../utils/collections';

/**
 * Merges one page of each type into the result of `readSince`. A type's page is
 * `{ type, state, hasMore }` with optional `samples`, `workouts` and `deletedRecordIds`.
 */
export function mergeTypePages(typePages, { seriesTypes, hasRecoveryAccess }) {
  const collect = (field) => typePages.flatMap((page) => page[field] ?? []);
  return {
    samples: collect('samples'),
    workouts: collect('workouts'),
    deletedRecordIds: collect('deletedRecordIds'),
    cursor: { seriesTypes, states: Object.fromEntries(typePages.map(({ type, state }) => [type, state])) },
    hasMore: typePages.some((page) => page.hasMore),
    hasRecoveryAccess,
  };
}

/**
 * Returns the per-type states of `cursor`. When one of `seriesTypes` has become readable, the state of
 * `workoutType` is dropped, so that workouts are listed again and can gain that series.
 */
export function getTypeStates(cursor, { workoutType, seriesTypes }) {
  if (!cursor) return {};
  const hasNewSeriesType = seriesTypes.some((type) => !cursor.seriesTypes.includes(type));
  return hasNewSeriesType ? { ...cursor.states, [workoutType]: undefined } : cursor.states;
}

/**
 * Returns the points of one writing app, since two apps' readings must not be interleaved or summed.
 * That is the workout's own app. Without it, heart rate and power come from the app with the most
 * points, while distance is empty: another app's distance is usually a phone's step estimate.
 */
export function selectSourcePoints(points, field, workoutSource) {
  const pointsBySource = groupItems(points, (point) => point.source);
  if (pointsBySource.has(workoutSource)) return pointsBySource.get(workoutSource);
  if (field === 'distanceM') return [];
  return [...pointsBySource.values()].sort((first, second) => second.length - first.length)[0] ?? [];
}
