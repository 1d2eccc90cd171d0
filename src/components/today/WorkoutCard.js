import { StyleSheet } from 'react-native';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { Touchable } from '../Touchable';
import { DayOffButton } from '../workout/DayOffButton';
import { describeClosedDay } from '../workout/describeClosedDay';
import { WorkoutHeadline } from '../workout/WorkoutHeadline';
import { WorkoutOverview } from '../workout/WorkoutOverview';

const PROFILE_HEIGHT = 42;

export function WorkoutCard({ workout, units, onOpen }) {
  const closedDay = describeClosedDay(workout);
  return (
    <Card>
      <Touchable accessibilityHint="Opens the steps" style={styles.summary} onPress={onOpen}>
        <CardHeader icon="flash-outline" title="Today’s workout" hasChevron />
        {closedDay ? (
          <WorkoutHeadline {...closedDay} />
        ) : (
          <WorkoutOverview workout={workout} units={units} profileHeight={PROFILE_HEIGHT} />
        )}
      </Touchable>
      <DayOffButton workout={workout} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10 },
});
