import { useRangeEfforts } from '../../hooks/useBestEfforts';
import { useProfile } from '../../hooks/useProfile';
import { QueryContent } from '../QueryContent';
import { TextCard } from '../TextCard';
import { BestTimesCard } from './BestTimesCard';
import { PowerCurveCard } from './PowerCurveCard';

const COLUMNS = { currentLabel: 'This range', referenceLabel: 'All time', isCurrentLinked: true };
const SKELETON_HEIGHTS = [370];

/** The best efforts from `fromDate` to `toDate` against all time. Only the athlete's sports get an empty card. */
export function BestEffortCards({ fromDate, toDate }) {
  const effortsQuery = useRangeEfforts(fromDate, toDate);
  const sports = useProfile().data?.sports ?? [];
  return (
    <QueryContent query={effortsQuery} skeletonHeights={SKELETON_HEIGHTS}>
      {({ powerCurves, bestTimes }) => (
        <>
          {powerCurves.length > 0 && <PowerCurveCard curves={powerCurves} columns={COLUMNS} />}
          {powerCurves.length === 0 && sports.includes('ride') && (
            <TextCard
              icon="flash-outline"
              title="Power curve"
              paragraphs={[
                'Import a ride recorded with a power meter to see your best power from 5 seconds to 2 hours.',
              ]}
            />
          )}
          {bestTimes.length > 0 && <BestTimesCard comparison={bestTimes} columns={COLUMNS} />}
          {bestTimes.length === 0 && sports.includes('run') && (
            <TextCard
              icon="stopwatch-outline"
              title="Best run times"
              paragraphs={['Import a recorded run to see your fastest times from 1 km to the marathon.']}
            />
          )}
        </>
      )}
    </QueryContent>
  );
}
