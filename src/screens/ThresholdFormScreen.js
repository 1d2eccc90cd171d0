import { FormQueryContent } from '../components/layout/FormQueryContent';
import { Screen } from '../components/layout/Screen';
import { StackHeader } from '../components/layout/StackHeader';
import { ThresholdForm } from '../components/settings/ThresholdForm';
import { useCurrentDate } from '../hooks/useCurrentDate';
import { useProfile } from '../hooks/useProfile';
import { useThresholds } from '../hooks/useThresholds';

export function ThresholdFormScreen({ route }) {
  const thresholdId = route.params?.thresholdId;
  const today = useCurrentDate();
  const { data: profile } = useProfile();
  const thresholdsQuery = useThresholds();
  return (
    <Screen>
      <StackHeader title={thresholdId ? 'Edit thresholds' : 'New thresholds'} isForm />
      <FormQueryContent query={thresholdsQuery}>
        {(thresholds) => (
          <ThresholdForm thresholdId={thresholdId} thresholds={thresholds} profile={profile} today={today} />
        )}
      </FormQueryContent>
    </Screen>
  );
}
