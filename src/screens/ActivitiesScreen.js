import { useState } from 'react';
import { ActivityList } from '../components/activities/ActivityList';
import { AddActivityMenuButton } from '../components/activities/AddActivityMenuButton';
import { SportFilter } from '../components/activities/SportFilter';
import { AddActivityButtons } from '../components/AddActivityButtons';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/layout/Screen';
import { TabHeader } from '../components/layout/TabHeader';
import { QueryContent } from '../components/QueryContent';
import { useActivityIndex } from '../hooks/useActivityList';

const NO_MATCH_TITLES = {
  ride: 'No rides yet',
  run: 'No runs yet',
  swim: 'No swims yet',
  other: 'No other workouts yet',
};

export function ActivitiesScreen() {
  const [sport, setSport] = useState(null);
  const indexQuery = useActivityIndex(sport);
  const items = indexQuery.isSuccess ? indexQuery.data.items : [];

  function renderEmptyState({ hasActivities }) {
    if (hasActivities && indexQuery.isPlaceholderData) return null;
    return hasActivities ? (
      <EmptyState
        icon={sport}
        iconColor={sport}
        title={NO_MATCH_TITLES[sport]}
        message="None of your activities match this filter."
      >
        <Button label="Show all activities" variant="secondary" onPress={() => setSport(null)} />
      </EmptyState>
    ) : (
      <EmptyState
        title="No activities yet"
        message="Import files from your watch or bike computer, or add a workout yourself."
      >
        <AddActivityButtons />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <TabHeader title="Activities">
        <AddActivityMenuButton />
      </TabHeader>
      {indexQuery.data?.hasActivities !== false && <SportFilter value={sport} onChange={setSport} />}
      <ActivityList
        sport={sport}
        items={items}
        placeholder={
          <QueryContent query={indexQuery} skeletonHeights={[110, 320]}>
            {renderEmptyState}
          </QueryContent>
        }
      />
    </Screen>
  );
}
