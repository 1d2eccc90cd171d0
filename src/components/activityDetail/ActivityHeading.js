import { StyleSheet, View } from 'react-native';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { SPACING } from '../../theme/layout';
import { formatActivityTitle, formatRecentDate, formatTime } from '../../utils/formatDates';
import { joinDetails } from '../../utils/formatNumbers';
import { AppText } from '../AppText';
import { IconBadge } from '../IconBadge';

export function ActivityHeading({ activity }) {
  const today = useCurrentDate();
  return (
    <View style={styles.heading}>
      <IconBadge name={activity.sport} color={activity.sport} size={48} />
      <View style={styles.text}>
        <AppText role="heading" variant="subtitle">
          {formatActivityTitle(activity)}
        </AppText>
        <AppText color="onSurfaceSecondary">
          {joinDetails(formatRecentDate(activity.localDate, today, 'long'), formatTime(activity.startAt))}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
