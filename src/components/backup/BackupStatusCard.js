import { useLastBackupAt } from '../../hooks/useBackup';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { countDaysBetween, toLocalDate } from '../../utils/dates';
import { StatusCard } from '../StatusCard';
import { formatLastBackup } from './backupText';

const RECENT_DAY_COUNT = 30;

/** The date of the last backup, with a warning icon unless it is recent. `children` are the actions. */
export function BackupStatusCard({ message, children }) {
  const lastBackupAt = useLastBackupAt();
  const today = useCurrentDate();
  const isRecent =
    Boolean(lastBackupAt) && countDaysBetween(toLocalDate(lastBackupAt), today) <= RECENT_DAY_COUNT;
  return (
    <StatusCard
      icon={isRecent ? 'shield-checkmark' : 'alert-circle'}
      color={isRecent ? 'statusSuccess' : 'statusWarning'}
      title={formatLastBackup(lastBackupAt, today)}
      message={message}
    >
      {children}
    </StatusCard>
  );
}
