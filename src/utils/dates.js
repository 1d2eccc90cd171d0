// A "date" is a local calendar day as a 'yyyy-MM-dd' string, which sorts chronologically.
// An instant is a Date in memory and a UTC ISO string in a field whose name ends with "At".
import { addDays, differenceInCalendarDays, startOfWeek } from 'date-fns';

/** Returns the local date of `instant` (a Date, an ISO string or epoch milliseconds). */
export function toLocalDate(instant) {
  const localTime = new Date(instant);
  const month = String(localTime.getMonth() + 1).padStart(2, '0');
  const day = String(localTime.getDate()).padStart(2, '0');
  return `${localTime.getFullYear()}-${month}-${day}`;
}

/** Returns the first instant of `date` in the device's time zone. */
export function getStartOfDate(date) {
  return new Date(`${date}T00:00:00`);
}

export function addDaysToDate(date, dayCount) {
  return toLocalDate(addDays(getStartOfDate(date), dayCount));
}

/** Returns `toDate` minus `fromDate` in calendar days. */
export function countDaysBetween(fromDate, toDate) {
  return differenceInCalendarDays(getStartOfDate(toDate), getStartOfDate(fromDate));
}

/** Lists every date from `fromDate` to `toDate`, both included. */
export function listDates(fromDate, toDate) {
  const dates = [];
  // UTC has no daylight saving and no skipped day, so each step advances exactly one date.
  const cursor = new Date(`${fromDate}T00:00:00Z`);
  const end = new Date(`${toDate}T00:00:00Z`);
  for (; cursor <= end; cursor.setUTCDate(cursor.getUTCDate() + 1)) {
    dates.push(cursor.toISOString().slice(0, 10));
  }
  return dates;
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStartDate(date) {
  return toLocalDate(startOfWeek(getStartOfDate(date), { weekStartsOn: 1 }));
}

/** Returns the earliest of `dates`, ignoring null and undefined, or null when none remains. */
export function findEarliestDate(...dates) {
  return dates.filter(Boolean).sort()[0] ?? null;
}

export function findLatestDate(...dates) {
  return dates.filter(Boolean).sort().at(-1) ?? null;
}
