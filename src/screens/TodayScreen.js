import { Screen } from '../components/layout/Screen';
import { TabHeader } from '../components/layout/TabHeader';

export function TodayScreen() {
  return (
    <Screen>
      <TabHeader title="Today" />
    </Screen>
  );
}
