import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { useContext, useRef } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '../../theme/layout';

/** Returns the content style of a screen's scroll view or list: gutters, and room for the home bar. */
export function useContentStyle() {
  const { bottom } = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg + (hasTabBar ? 0 : bottom),
  };
}

/** The scrolling body of a screen, which spaces its cards. A tap on the active tab scrolls it to the top. */
export function ScrollContent(scrollViewProps) {
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);
  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={[useContentStyle(), { gap: SPACING.md }]}
      {...scrollViewProps}
    />
  );
}
