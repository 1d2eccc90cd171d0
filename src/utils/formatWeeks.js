import { format } from 'date-fns';
import { DAYS_PER_WEEK } from '../constants/time';
import { addDaysToDate, getStartOfDate, getWeekStartDate } from './dates';
import { formatDate, formatRecentDate } from './formatDates';

/** Names a week: "This week", "4–10 January", or "28 Dec – 3 Jan", with the year unless it is that of `today`. */
export function formatWeekTitle(weekStartDate, today) {
  if (weekStartDate === getWeekStartDate(today)) return 'This week';
  const endDate = addDaysToDate(weekStartDate, DAYS_PER_WEEK - 1);
  const [start, end] = [weekStartDate, endDate].map(getStartOfDate);
  if (start.getMonth() !== end.getMonth()) {
    return `${formatDate(weekStartDate, 'dayMonth')} – ${formatRecentDate(endDate, today, 'dayMonth')}`;
  }
  const isCurrentYear = end.getFullYear() === getStartOfDate(today).getFullYear();
  return `${start.getDate()}–${format(end, isCurrentYear ? 'd MMMM' : 'd MMMM yyyy')}`;
}

/** Names a week where formatWeekTitle is too long: "This week" or "Week of 4 Jan". */
export function formatWeekLabel(weekStartDate, today) {
  if (weekStartDate === getWeekStartDate(today)) return 'This week';
  return `Week of ${formatDate(weekStartDate, 'dayMonth')}`;
}
