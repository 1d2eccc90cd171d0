import { memo } from 'react';
import { View } from 'react-native';
import { useListedActivity } from '../../hooks/useActivityList';
import { RADIUS, SPACING } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';
import { Button } from '../Button';
import { ActivityRow, ROW_MIN_HEIGHT } from './ActivityRow';

/** One row's part of its week's card. A placeholder holds the row's height until its month is read. */
export const ActivityListItem = memo(function ActivityListItem({ activityId, month, isFirst, isLast }) {
  const styles = useStyles(createStyles);
  const { data: activity, isError, refetch } = useListedActivity(activityId, month);
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <View style={styles.divider} />}
      {activity ? (
        <ActivityRow activity={activity} />
      ) : (
        <View style={styles.placeholder}>
          {isError ? (
            <Button variant="link" label="Couldn’t load this. Try again" onPress={() => refetch()} />
          ) : (
            <View style={styles.placeholderBlock} />
          )}
        </View>
      )}
    </View>
  );
});

const createStyles = (colors) => ({
  item: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceContainer,
  },
  firstItem: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastItem: {
    marginBottom: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  divider: { height: 1, marginHorizontal: SPACING.md + 2, backgroundColor: colors.outline },
  placeholder: { minHeight: ROW_MIN_HEIGHT, padding: SPACING.md + 2 },
  placeholderBlock: {
    flex: 1,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceContainerHigh,
    opacity: 0.6,
  },
});
