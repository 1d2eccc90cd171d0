import { StyleSheet, View } from 'react-native';
import { useLastBackupAt } from '../../hooks/useBackup';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { SPACING } from '../../theme/layout';
import { countDaysBetween, toLocalDate } from '../../utils/dates';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconBadge } from '../IconBadge';
import { formatLastBackup } from './backupText';

const RECENT_DAY_COUNT = 30;

/** The date of the last backup, with a warning icon unless it is recent. `children` are the actions. */
export function BackupStatusCard({ message, children }) {
  const lastBackupAt = useLastBackupAt();
  const today = useCurrentDate();
  const isRecent =
    Boolean(lastBackupAt) && countDaysBetween(toLocalDate(lastBackupAt), today) <= RECENT_DAY_COUNT;
  return (
    <Card>
      <View style={styles.header}>
        <IconBadge
          name={isRecent ? 'shield-checkmark' : 'alert-circle'}
          color={isRecent ? 'statusSuccess' : 'statusWarning'}
          size={48}
        />
        <AppText variant="subtitle" style={styles.title}>
          {formatLastBackup(lastBackupAt, today)}
        </AppText>
      </View>
      <AppText color="onSurfaceSecondary">{message}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
