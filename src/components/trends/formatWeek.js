import { getWeekStartDate } from '../../utils/dates';
import { formatDate } from '../../utils/formatDates';

export function formatWeek(weekStartDate, today) {
  return weekStartDate === getWeekStartDate(today)
    ? 'This week'
    : `Week of ${formatDate(weekStartDate, 'dayMonth')}`;
}
