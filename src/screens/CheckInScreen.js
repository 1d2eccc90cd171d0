import { useState } from 'react';
import { CheckInForm } from '../components/checkIn/CheckInForm';
import { Screen } from '../components/layout/Screen';
import { ScrollContent } from '../components/layout/ScrollContent';
import { StackHeader } from '../components/layout/StackHeader';
import { QueryContent } from '../components/QueryContent';
import { useCurrentDate } from '../hooks/useCurrentDate';
import { useUnits } from '../hooks/useProfile';
import { useCheckIn } from '../hooks/useToday';

export function CheckInScreen({ route }) {
  const today = useCurrentDate();
  const units = useUnits();
  const [date, setDate] = useState(route.params?.date ?? today);
  const checkIn = useCheckIn(date);
  return (
    <Screen>
      <StackHeader title="Morning check-in" isForm />
      {checkIn.data ? (
        <CheckInForm checkIn={checkIn.data} today={today} units={units} onChangeDate={setDate} />
      ) : (
        <ScrollContent>
          <QueryContent query={checkIn} skeletonHeights={[360]} />
        </ScrollContent>
      )}
    </Screen>
  );
}
