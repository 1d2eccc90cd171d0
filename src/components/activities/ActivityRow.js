import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useUnits } from '../../hooks/useProfile';
import { isUnrated } from '../../metrics/tss';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/layout';
import { useStyles } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { ActivitySummary, describeActivity } from './ActivitySummary';
import { useActivityActions } from './useActivityActions';

export const ROW_MIN_HEIGHT = 78;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** A tap opens `activity`. A swipe to the left, or the screen reader's action, asks whether to delete it. */
export function ActivityRow({ activity }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const units = useUnits();
  const { confirmDelete, rateEffort } = useActivityActions();
  const swipeableRef = useRef(null);
  // The release of a swipe can also count as a press on the row.
  const isSwipingRef = useRef(false);

  function openActivity() {
    if (!isSwipingRef.current) navigation.navigate('ActivityDetail', { activityId: activity.id });
  }

  function openRating() {
    if (!isSwipingRef.current) rateEffort(activity);
  }

  async function requestDeletion() {
    await confirmDelete(activity);
    swipeableRef.current?.close();
  }

  function renderDeleteAction() {
    return (
      <View aria-hidden style={styles.deleteAction}>
        <Icon name="trash" color="onStatusError" />
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      childrenContainerStyle={styles.row}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableWillOpen={requestDeletion}
    >
      <Touchable
        aria-label={describeActivity(activity, units)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={requestDeletion}
        style={styles.summary}
        onPress={openActivity}
      >
        <ActivitySummary activity={activity} units={units} />
      </Touchable>
      {isUnrated(activity) && (
        <Touchable style={styles.rateButton} onPress={openRating}>
          <AppText variant="captionStrong" color="tint" align="center" maxFontSizeMultiplier={1.4}>
            Rate your effort
          </AppText>
        </Touchable>
      )}
    </Swipeable>
  );
}

const createStyles = (colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surfaceContainer },
  summary: {
    flex: 1,
    minHeight: ROW_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.md,
  },
  rateButton: {
    width: 76,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginRight: SPACING.md + 2,
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceContainerHigh,
  },
  deleteAction: {
    width: 96,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.statusError,
  },
});
