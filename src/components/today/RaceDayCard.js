import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { WorkoutHeadline } from '../workout/WorkoutHeadline';

/** Replaces the workout on race day. */
export function RaceDayCard({ raceName, onOpen }) {
  return (
    <Card onPress={onOpen}>
      <CardHeader icon="flag-outline" title="Race day" hasChevron />
      <WorkoutHeadline
        title={raceName}
        details="No workout today. Warm up well, and enjoy it."
        icon="trophy"
      />
    </Card>
  );
}
