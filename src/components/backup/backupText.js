import { toLocalDate } from '../../utils/dates';
import { formatDate, formatRelativeDate } from '../../utils/formatDates';

/** Describes the result of useLastBackupAt. It is empty until that has been read. */
export function formatLastBackup(lastBackupAt, today) {
  if (lastBackupAt === undefined) return '';
  if (lastBackupAt === null) return 'No backup yet';
  return `Last backup ${formatRelativeDate(toLocalDate(lastBackupAt), today)}`;
}

export function formatActivityRange({ firstActivityDate, lastActivityDate }) {
  const [firstText, lastText] = [firstActivityDate, lastActivityDate].map((date) =>
    formatDate(date, 'dayMonthYear'),
  );
  return firstText === lastText ? `Training on ${firstText}` : `Training from ${firstText} to ${lastText}`;
}
