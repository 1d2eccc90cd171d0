// The list loads in two parts: an index of every activity, and the rows of one calendar month at a time.
// Only the months that are on screen are read again after a write, however far the list is scrolled.
import { findFirstActivityDate, listActivities } from '../../database/activityRepository';
import { listActivityWeeks } from '../../database/weeklyTotalsRepository';
import { getZoneTimes } from '../../database/zoneTimeRepository';
import { maskIgnoredSensors } from '../../metrics/activityScore';
import { selectZoneSeconds } from '../../metrics/zones';

function buildWeekItems({ activities, ...week }) {
  const rows = activities.map(([activityId, localDate], rowIndex) => ({
    key: activityId,
    activityId,
    month: localDate.slice(0, 7),
    isFirst: rowIndex === 0,
    isLast: rowIndex === activities.length - 1,
  }));
  return [{ key: `week-${week.weekStartDate}`, week }, ...rows];
}

/**
 * Resolves `{ items, hasActivities }` for `sport`, or for every sport when it is null. An item is a week's
 * totals, `{ key, week }`, or one of its rows, `{ key, activityId, month, isFirst, isLast }`.
 */
export function loadActivityIndex({ database }, sport) {
  return database.runRead(async (connection) => ({
    items: (await listActivityWeeks(connection, sport)).flatMap(buildWeekItems),
    hasActivities: (await findFirstActivityDate(connection)) !== null,
  }));
}

/** Resolves the activities of `month` ('yyyy-MM') by id, each with `zoneSec`, which is null without zones. */
export function loadActivityMonth({ database }, month) {
  return database.runRead(async (connection) => {
    const activities = await listActivities(connection, `${month}-01`, `${month}-31`);
    const zoneTimes = await getZoneTimes(
      connection,
      activities.map(({ id }) => id),
    );
    return Object.fromEntries(
      activities.map((activity) => [
        activity.id,
        {
          ...maskIgnoredSensors(activity),
          zoneSec: selectZoneSeconds(zoneTimes.get(activity.id), activity.tssSource),
        },
      ]),
    );
  });
}
