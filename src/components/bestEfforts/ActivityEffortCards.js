import { RECENT_DAY_COUNT } from '../../metrics/effortRecords';
import { BestTimesCard } from './BestTimesCard';
import { PowerCurveCard } from './PowerCurveCard';

/** The best efforts of one activity against the days before it. */
export function ActivityEffortCards({ efforts: { bestTimes, powerCurve }, sport }) {
  const columns = {
    currentLabel: `This ${sport}`,
    referenceLabel: `Previous ${RECENT_DAY_COUNT} days`,
    isCurrentLinked: false,
  };
  return (
    <>
      {bestTimes && <BestTimesCard comparison={bestTimes} columns={columns} />}
      {powerCurve && <PowerCurveCard curves={[{ sport, ...powerCurve }]} columns={columns} />}
    </>
  );
}
