import { FormQueryContent } from '../components/layout/FormQueryContent';
import { Screen } from '../components/layout/Screen';
import { StackHeader } from '../components/layout/StackHeader';
import { ProfileForm } from '../components/settings/ProfileForm';
import { useProfile } from '../hooks/useProfile';
import { useThresholds } from '../hooks/useThresholds';

export function ProfileScreen() {
  const { data: profile } = useProfile();
  const thresholdsQuery = useThresholds();
  return (
    <Screen>
      <StackHeader title="Profile" isForm />
      <FormQueryContent query={thresholdsQuery}>
        {(thresholds) => <ProfileForm profile={profile} thresholds={thresholds} />}
      </FormQueryContent>
    </Screen>
  );
}
