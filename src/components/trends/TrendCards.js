import { memo, useDeferredValue } from 'react';
import { useRacePlan } from '../../hooks/useRace';
import { BestEffortCards } from '../bestEfforts/BestEffortCards';
import { RacePlanCard } from '../race/RacePlanCard';
import { FitnessCard } from './FitnessCard';
import { RampRateCard } from './RampRateCard';
import { RecoveryTrendCard } from './RecoveryTrendCard';
import { Vo2maxCard } from './Vo2maxCard';
import { WeeklyTssCard } from './WeeklyTssCard';
import { ZoneTimeCard } from './ZoneTimeCard';

// After a break, fitness is charted until it has faded below this.
const MIN_CHARTED_CTL = 1;

const LowerCards = memo(function LowerCards({ trends }) {
  const { hasActivities, recovery, weeklyZoneSec, fromDate, toDate } = trends;
  return (
    <>
      {hasActivities && <Vo2maxCard trends={trends} />}
      {recovery !== null && <RecoveryTrendCard trends={trends} />}
      {hasActivities && weeklyZoneSec.length > 0 && <ZoneTimeCard trends={trends} />}
      {hasActivities && <RampRateCard trends={trends} />}
      {hasActivities && <BestEffortCards fromDate={fromDate} toDate={toDate} />}
    </>
  );
});

/**
 * The cards that have data in the range. Memoised, so that the range selector responds before they render.
 * The cards below the first screenful render after the others.
 */
export const TrendCards = memo(function TrendCards({ trends }) {
  const { data: racePlan } = useRacePlan();
  const deferredTrends = useDeferredValue(trends, null);
  const { hasActivities, load, toDate, today } = trends;
  const hasFitness = hasActivities || load.ctl[0] >= MIN_CHARTED_CTL;
  return (
    <>
      {hasFitness && <FitnessCard trends={trends} racePlan={racePlan} />}
      {toDate === today && (hasFitness || Boolean(racePlan)) && <RacePlanCard />}
      {hasActivities && <WeeklyTssCard trends={trends} />}
      {deferredTrends && <LowerCards trends={deferredTrends} />}
    </>
  );
});
