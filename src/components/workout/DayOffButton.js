import { useSetDayOff } from '../../hooks/useToday';
import { playSelectionHaptic } from '../../utils/haptics';
import { Button } from '../Button';

/** Chooses the day off, or withdraws that choice. Renders nothing unless the rest workout is still to do. */
export function DayOffButton({ workout }) {
  const { date, isRestDay, isDayOff, isDone } = workout;
  const { mutate } = useSetDayOff();
  if (!isRestDay || isDone) return null;
  return (
    <Button
      variant="secondary"
      label={isDayOff ? 'Train gently instead' : 'Take the day off'}
      onPress={() => mutate({ date, isDayOff: !isDayOff }, { onSuccess: playSelectionHaptic })}
    />
  );
}
