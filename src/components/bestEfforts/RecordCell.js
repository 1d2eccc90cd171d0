import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/layout';
import { formatRecentDate } from '../../utils/formatDates';
import { AppText } from '../AppText';
import { Figure } from '../Figure';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { describeRecord, measureRecord } from './formatEfforts';
import { NEW_BEST_STYLES } from './newBestStyles';

/**
 * One `record`, which can be null, spoken as "label: value". With `isLinked`, it shows its date and opens its
 * activity; otherwise it shows `caption` and any `newBest` mark.
 */
export function RecordCell({ label, record, measure, isLinked, caption, newBest, variant, color }) {
  const navigation = useNavigation();
  const today = useCurrentDate();
  const mark = NEW_BEST_STYLES[newBest];
  const date = isLinked && record ? formatRecentDate(record.localDate, today, 'dayMonth') : null;
  const spokenParts = [describeRecord(record, measure), date, mark?.label].filter(Boolean);
  const Container = date ? Touchable : View;
  const linkProps = date && {
    accessibilityHint: 'Opens the activity',
    onPress: () =>
      navigation.dispatch(StackActions.push('ActivityDetail', { activityId: record.activityId })),
  };

  return (
    <Container
      accessible
      aria-label={`${label}: ${spokenParts.join(', ')}`}
      style={styles.cell}
      {...linkProps}
    >
      <View style={styles.line}>
        <Figure variant={variant} color={color} {...measureRecord(record, measure)} />
        {mark && <Icon name={mark.icon} size={14} color={mark.color} />}
      </View>
      <View style={styles.line}>
        <AppText variant="caption" color={date ? 'tint' : 'onSurfaceTertiary'} style={styles.caption}>
          {record ? (date ?? caption) : 'No effort'}
        </AppText>
        {Boolean(date) && <Icon name="chevron-forward" size={12} color="tint" />}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  caption: { flexShrink: 1 },
});
