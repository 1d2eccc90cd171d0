import { RECENT_DAY_COUNT } from '../../metrics/effortRecords';
import { BestTimesCard } from './BestTimesCard';
import { NewBestsCard } from './NewBestsCard';
import { PowerCurveCard } from './PowerCurveCard';

/** The best efforts of one activity against the days before it. */
export function ActivityEffortCards({ efforts, sport }) {
  const { bestTimes, powerCurve } = efforts;
  const columns = {
    currentLabel: `This ${sport}`,
    referenceLabel: `Previous ${RECENT_DAY_COUNT} days`,
    isCurrentLinked: false,
  };
  return (
    <>
      <NewBestsCard efforts={efforts} sport={sport} />
      {bestTimes && <BestTimesCard comparison={bestTimes} columns={columns} />}
      {powerCurve && <PowerCurveCard curves={[{ sport, ...powerCurve }]} columns={columns} />}
    </>
  );
}
