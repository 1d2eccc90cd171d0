import { Screen } from '../components/layout/Screen';
import { StackHeader } from '../components/layout/StackHeader';
import { AthleteContent } from '../components/settings/AthleteContent';
import { ProfileForm } from '../components/settings/ProfileForm';

export function ProfileScreen() {
  return (
    <Screen>
      <StackHeader title="Profile" isForm />
      <AthleteContent>{(athlete) => <ProfileForm {...athlete} />}</AthleteContent>
    </Screen>
  );
}
