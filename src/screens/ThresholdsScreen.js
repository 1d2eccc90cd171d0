import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Screen } from '../components/layout/Screen';
import { ScrollContent } from '../components/layout/ScrollContent';
import { StackHeader } from '../components/layout/StackHeader';
import { QueryContent } from '../components/QueryContent';
import { ThresholdHistory } from '../components/settings/ThresholdHistory';
import { useCurrentDate } from '../hooks/useCurrentDate';
import { useUnits } from '../hooks/useProfile';
import { useThresholds } from '../hooks/useThresholds';

export function ThresholdsScreen({ navigation }) {
  const thresholdsQuery = useThresholds();
  const today = useCurrentDate();
  const units = useUnits();
  return (
    <Screen>
      <StackHeader title="Threshold history" />
      <ScrollContent>
        <AppText color="onSurfaceSecondary">
          Each activity is scored with the thresholds in effect on its date. Add new ones after a test, or tap
          an entry to correct it. Your activities are rescored either way.
        </AppText>
        <Button icon="add" label="Add thresholds" onPress={() => navigation.navigate('ThresholdForm')} />
        <QueryContent query={thresholdsQuery} skeletonHeights={[107]}>
          {(thresholds) => (
            <ThresholdHistory
              thresholds={thresholds}
              today={today}
              units={units}
              onSelect={({ id }) => navigation.navigate('ThresholdForm', { thresholdId: id })}
            />
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
