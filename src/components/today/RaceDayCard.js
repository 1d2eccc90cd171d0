import { formatNumber } from '../../utils/formatNumbers';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { WorkoutHeadline } from '../workout/WorkoutHeadline';

/** Replaces the workout on race day. */
export function RaceDayCard({ raceName, workout, onOpen }) {
  const details = workout.isDone
    ? `${formatNumber(workout.todayTss)} TSS today. Well done.`
    : 'No workout today. Warm up well, and enjoy it.';
  return (
    <Card onPress={onOpen}>
      <CardHeader icon="flag-outline" title="Race day" hasChevron />
      <WorkoutHeadline title={raceName} details={details} icon="trophy" />
    </Card>
  );
}
