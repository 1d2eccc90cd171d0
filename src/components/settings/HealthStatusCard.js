import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/layout';
import { toLocalDate } from '../../utils/dates';
import { formatRecentDate, formatTime } from '../../utils/formatDates';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconBadge } from '../IconBadge';
import { getPermissionText } from './healthStatusText';

function formatLastSync(lastSyncAt, today) {
  if (lastSyncAt === null) return 'Never synced';
  const date = toLocalDate(lastSyncAt);
  const dateText = date === today ? 'today' : formatRecentDate(date, today, 'dayMonth');
  return `Last synced ${dateText} at ${formatTime(lastSyncAt)}`;
}

/** The permission and the last sync. `children` are the actions. */
export function HealthStatusCard({ status: { permission, lastSyncAt }, today, children }) {
  const { title, icon, color, message } = getPermissionText(permission);
  return (
    <Card>
      <View style={styles.header}>
        <IconBadge name={icon} color={color} size={48} />
        <View accessible style={styles.titles}>
          <AppText variant="subtitle">{title}</AppText>
          <AppText variant="caption" color="onSurfaceTertiary">
            {formatLastSync(lastSyncAt, today)}
          </AppText>
        </View>
      </View>
      <AppText color="onSurfaceSecondary">{message}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
