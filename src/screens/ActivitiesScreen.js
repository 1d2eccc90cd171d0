import { Screen } from '../components/layout/Screen';
import { TabHeader } from '../components/layout/TabHeader';

export function ActivitiesScreen() {
  return (
    <Screen>
      <TabHeader title="Activities" />
    </Screen>
  );
}
