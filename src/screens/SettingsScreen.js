import { Screen } from '../components/layout/Screen';
import { TabHeader } from '../components/layout/TabHeader';

export function SettingsScreen() {
  return (
    <Screen>
      <TabHeader title="Settings" />
    </Screen>
  );
}
