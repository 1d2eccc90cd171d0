import { useState } from 'react';
import { CheckInForm } from '../components/checkIn/CheckInForm';
import { FormQueryContent } from '../components/layout/FormQueryContent';
import { Screen } from '../components/layout/Screen';
import { StackHeader } from '../components/layout/StackHeader';
import { useCurrentDate } from '../hooks/useCurrentDate';
import { useUnits } from '../hooks/useProfile';
import { useCheckIn } from '../hooks/useToday';

export function CheckInScreen() {
  const today = useCurrentDate();
  const units = useUnits();
  const [date, setDate] = useState(today);
  const checkInQuery = useCheckIn(date);
  return (
    <Screen>
      <StackHeader title="Morning check-in" isForm />
      <FormQueryContent query={checkInQuery} skeletonHeights={[360]}>
        {(checkIn) => <CheckInForm checkIn={checkIn} today={today} units={units} onChangeDate={setDate} />}
      </FormQueryContent>
    </Screen>
  );
}
