import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { RefreshControl } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { usePullToSync } from '../../hooks/usePullToSync';
import { useContentStyle } from '../layout/ScrollContent';
import { ActivityListItem } from './ActivityListItem';
import { WeekHeader } from './WeekHeader';

const COLLAPSE_ANIMATION = LinearTransition.duration(180);
// Measured in viewport heights.
const WINDOW_SIZE = 7;
// Rows and week headers that fill a large phone in the first render.
const INITIAL_ITEM_COUNT = 12;

/** The virtualised list of `items` from useActivityIndex. Pulling it down syncs the health store. */
export function ActivityList({ sport, items, placeholder }) {
  const today = useCurrentDate();
  const pullToSync = usePullToSync();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  // A change of filter starts again at the latest activity.
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [sport]);

  function renderItem({ item: { key, week, ...row } }) {
    return week ? <WeekHeader {...week} today={today} /> : <ActivityListItem {...row} />;
  }

  return (
    <Animated.FlatList
      ref={listRef}
      testID="activity-list"
      data={items}
      renderItem={renderItem}
      initialNumToRender={INITIAL_ITEM_COUNT}
      windowSize={WINDOW_SIZE}
      itemLayoutAnimation={COLLAPSE_ANIMATION}
      ListEmptyComponent={placeholder}
      contentContainerStyle={useContentStyle()}
      refreshControl={<RefreshControl {...pullToSync} />}
    />
  );
}
