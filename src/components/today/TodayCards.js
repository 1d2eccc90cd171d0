import { useNavigation } from '@react-navigation/native';
import { useUnits } from '../../hooks/useProfile';
import { AddActivityButtons } from '../AddActivityButtons';
import { CheckInRow } from '../checkIn/CheckInRow';
import { EmptyState } from '../EmptyState';
import { RaceCountdownCard } from '../race/RaceCountdownCard';
import { FtpOfferCard } from './FtpOfferCard';
import { LoadCard } from './LoadCard';
import { LoadNotices } from './LoadNotices';
import { OvertrainingWarning } from './OvertrainingWarning';
import { RaceDayCard } from './RaceDayCard';
import { RecoveryCard } from './RecoveryCard';
import { UnratedNotice } from './UnratedNotice';
import { WorkoutCard } from './WorkoutCard';

/** The cards for the data of useToday. Recovery and the workout appear once there is an input for them. */
export function TodayCards({ today, healthStatus }) {
  const { date, recovery, workout, load, raceName, isTaper, unratedActivities } = today;
  const navigation = useNavigation();
  const units = useUnits();
  const hasRecoveryInput = recovery.score !== null || recovery.hrvMs !== null;
  const isRaceDay = raceName !== null;
  // The band's advice would contradict a race, a load notice or a finished workout.
  const hasLoadNotice = load.warnings.length > 0 || load.breakStartDate !== null;
  const showsAdvice = !isRaceDay && !isTaper && !hasLoadNotice && !workout.isDone;
  const openCheckIn = () => navigation.navigate('CheckIn');
  return (
    <>
      <LoadNotices load={load} />
      {isRaceDay && (
        <RaceDayCard raceName={raceName} workout={workout} onOpen={() => navigation.navigate('Race')} />
      )}
      {hasRecoveryInput && (
        <RecoveryCard
          date={date}
          recovery={recovery}
          healthStatus={healthStatus}
          showsAdvice={showsAdvice}
          onOpen={() => navigation.navigate('Recovery')}
          onCheckIn={openCheckIn}
        />
      )}
      {hasRecoveryInput && !isRaceDay && (
        <WorkoutCard workout={workout} units={units} onOpen={() => navigation.navigate('Workout')} />
      )}
      {!load.hasActivities && (
        <EmptyState
          title="Add or import activities to see your load."
          message="Everything stays on this phone."
        >
          <AddActivityButtons />
        </EmptyState>
      )}
      <LoadCard load={load}>
        <OvertrainingWarning load={load} />
        <UnratedNotice activities={unratedActivities} />
      </LoadCard>
      {!isRaceDay && <RaceCountdownCard />}
      <FtpOfferCard />
      {!hasRecoveryInput && <CheckInRow onPress={openCheckIn} />}
    </>
  );
}
