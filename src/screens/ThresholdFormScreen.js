import { Screen } from '../components/layout/Screen';
import { StackHeader } from '../components/layout/StackHeader';
import { AthleteContent } from '../components/settings/AthleteContent';
import { ThresholdForm } from '../components/settings/ThresholdForm';
import { useCurrentDate } from '../hooks/useCurrentDate';

export function ThresholdFormScreen({ route }) {
  const thresholdId = route.params?.thresholdId;
  const today = useCurrentDate();
  return (
    <Screen>
      <StackHeader title={thresholdId ? 'Edit thresholds' : 'New thresholds'} isForm />
      <AthleteContent>
        {(athlete) => <ThresholdForm {...athlete} thresholdId={thresholdId} today={today} />}
      </AthleteContent>
    </Screen>
  );
}
