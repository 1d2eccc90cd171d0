import { Screen } from '../components/layout/Screen';
import { TabHeader } from '../components/layout/TabHeader';

export function TrendsScreen() {
  return (
    <Screen>
      <TabHeader title="Trends" />
    </Screen>
  );
}
