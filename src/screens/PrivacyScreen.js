import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/layout/Screen';
import { ScrollContent } from '../components/layout/ScrollContent';
import { StackHeader } from '../components/layout/StackHeader';
import { TextCard } from '../components/TextCard';
import { PRIVACY_POLICY } from '../constants/privacyPolicy';

export function PrivacyScreen({ navigation }) {
  // A deep link can make this the only route. The stack's first route name is Tabs or Onboarding.
  function leaveScreen() {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace(navigation.getState().routeNames[0]);
  }

  return (
    <Screen>
      <StackHeader title="Privacy" onBack={leaveScreen} />
      <ScrollContent>
        <EmptyState
          icon="lock-closed"
          iconColor="statusSuccess"
          title="Your data stays on this phone"
          message="Formline has no account and no server. It works offline and uploads nothing."
        />
        {PRIVACY_POLICY.map((section) => (
          <TextCard key={section.title} {...section} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
