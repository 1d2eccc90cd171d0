import { toLocalDate } from '../../utils/dates';
import { formatRelativeDate, formatTime } from '../../utils/formatDates';
import { StatusCard } from '../StatusCard';
import { getPermissionText } from './healthStatusText';

function formatLastSync(lastSyncAt, today) {
  if (lastSyncAt === null) return 'Never synced';

  return `Last synced ${formatRelativeDate(toLocalDate(lastSyncAt), today)} at ${formatTime(lastSyncAt)}`;
}

/** The permission and the last sync. `children` are the actions. */
export function HealthStatusCard({ status: { permission, lastSyncAt }, today, children }) {
  return (
    <StatusCard {...getPermissionText(permission)} caption={formatLastSync(lastSyncAt, today)}>
      {children}
    </StatusCard>
  );
}
