import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../components/layout/Screen';
import { ScrollContent } from '../components/layout/ScrollContent';
import { TabHeader } from '../components/layout/TabHeader';
import { QueryContent } from '../components/QueryContent';
import { SegmentedControl } from '../components/SegmentedControl';
import { TrendCards } from '../components/trends/TrendCards';
import { TrendsNotice } from '../components/trends/TrendsNotice';
import { TREND_RANGES } from '../constants/trendRanges';
import { useFlag } from '../hooks/useFlag';
import { useTrends } from '../hooks/useTrends';
import { GUTTER, SPACING } from '../theme/layout';

const RANGE_OPTIONS = Object.entries(TREND_RANGES).map(([value, { label }]) => ({ value, label }));
const SKELETON_HEIGHTS = [410, 74, 250];

export function TrendsScreen() {
  const [rangeName, setRangeName] = useFlag('trendsRange');
  const [followsLastActivity, setFollowsLastActivity] = useState(false);
  const query = useTrends(rangeName, followsLastActivity);
  return (
    <Screen>
      <TabHeader title="Trends" />
      <View style={styles.rangeSelector}>
        <SegmentedControl label="Range" options={RANGE_OPTIONS} value={rangeName} onChange={setRangeName} />
      </View>
      <ScrollContent>
        <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
          {(trends) => (
            <>
              <TrendsNotice
                trends={trends}
                onShowLastActivity={() => setFollowsLastActivity(true)}
                onShowToday={() => setFollowsLastActivity(false)}
              />
              <TrendCards trends={trends} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rangeSelector: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
});
