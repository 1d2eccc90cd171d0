import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Screen } from '../components/layout/Screen';
import { ScrollContent } from '../components/layout/ScrollContent';
import { StackHeader } from '../components/layout/StackHeader';
import { ListGroup } from '../components/ListGroup';
import { QueryContent } from '../components/QueryContent';
import { DayOffButton } from '../components/workout/DayOffButton';
import { describeClosedDay } from '../components/workout/describeClosedDay';
import { StepRow } from '../components/workout/StepRow';
import { WorkoutHeadline } from '../components/workout/WorkoutHeadline';
import { WorkoutOverview } from '../components/workout/WorkoutOverview';
import { useUnits } from '../hooks/useProfile';
import { useShareWorkout, useToday } from '../hooks/useToday';

const PROFILE_HEIGHT = 72;

export function WorkoutScreen() {
  const todayQuery = useToday();
  const units = useUnits();
  const share = useShareWorkout();

  function renderWorkout({ workout }) {
    const closedDay = describeClosedDay(workout);
    return (
      <>
        {closedDay && (
          <Card>
            <WorkoutHeadline {...closedDay} />
          </Card>
        )}
        <Card>
          <WorkoutOverview workout={workout} units={units} profileHeight={PROFILE_HEIGHT} />
        </Card>
        <DayOffButton workout={workout} />
        <Button
          icon="share-outline"
          label="Send to watch or head unit"
          variant={closedDay ? 'secondary' : 'primary'}
          isBusy={share.isPending}
          onPress={() => share.mutate(workout)}
        />
        <AppText variant="caption" color="onSurfaceTertiary" align="center">
          As a .fit file, for a device or app that imports workouts.
        </AppText>
        <ListGroup title="Steps">
          {workout.steps.map((step, stepIndex) => (
            <StepRow key={stepIndex} step={step} units={units} sport={workout.sport} />
          ))}
        </ListGroup>
      </>
    );
  }

  return (
    <Screen>
      <StackHeader title="Today’s workout" />
      <ScrollContent>
        <QueryContent query={todayQuery} skeletonHeights={[190, 400]}>
          {renderWorkout}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
