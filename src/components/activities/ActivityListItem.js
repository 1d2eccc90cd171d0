import { memo } from 'react';
import { View } from 'react-native';
import { useListedActivity } from '../../hooks/useActivityList';
import { RADIUS, SPACING } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';
import { Button } from '../Button';
import { CardSegment } from '../CardSegment';
import { ActivityRow, ROW_MIN_HEIGHT } from './ActivityRow';

/** One row of a week's card. A placeholder holds the row's height until its month is read. */
export const ActivityListItem = memo(function ActivityListItem({ activityId, month, isFirst, isLast }) {
  const styles = useStyles(createStyles);
  const { data: activity, isError, refetch } = useListedActivity(activityId, month);
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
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
    </CardSegment>
  );
});

const createStyles = (colors) => ({
  placeholder: { minHeight: ROW_MIN_HEIGHT, padding: SPACING.md + 2 },
  placeholderBlock: {
    flex: 1,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceContainerHigh,
    opacity: 0.6,
  },
});
