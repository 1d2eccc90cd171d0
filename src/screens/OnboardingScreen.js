import { Screen } from '../components/layout/Screen';
import { TabHeader } from '../components/layout/TabHeader';

export function OnboardingScreen() {
  return (
    <Screen>
      <TabHeader title="Onboarding" />
    </Screen>
  );
}
