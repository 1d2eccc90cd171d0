import { useNavigation } from '@react-navigation/native';
import { useActivityStream } from '../../hooks/useActivityDetail';
import { useActivityEfforts } from '../../hooks/useBestEfforts';
import { ActivityEffortCards } from '../bestEfforts/ActivityEffortCards';
import { QueryContent } from '../QueryContent';
import { ActivityHeading } from './ActivityHeading';
import { ActivitySource } from './ActivitySource';
import { LapsCard } from './LapsCard';
import { NotesCard } from './NotesCard';
import { StreamChartCard } from './StreamChartCard';
import { SummaryCard } from './SummaryCard';
import { ZoneCards } from './ZoneCards';

const CHART_SKELETON_HEIGHTS = [560];
const EFFORT_SKELETON_HEIGHTS = [300];

/** The cards of one activity. Those of `detail` come first, so the slower stream and best efforts move none. */
export function ActivityDetailContent({ detail, onEdit, onRateEffort }) {
  const { activity, threshold, hasStream, laps } = detail;
  const navigation = useNavigation();
  const streamQuery = useActivityStream(activity.id);
  const effortsQuery = useActivityEfforts(activity.id);
  const remedyHandlers = {
    editActivity: onEdit,
    editThreshold: () => navigation.navigate('ThresholdForm', { thresholdId: threshold.id }),
  };

  return (
    <>
      <ActivityHeading activity={activity} />
      <SummaryCard
        activity={activity}
        decouplingPercent={streamQuery.data?.decouplingPercent ?? null}
        onRateEffort={onRateEffort}
        onSetPace={remedyHandlers.editThreshold}
      />
      {Boolean(activity.notes) && <NotesCard notes={activity.notes} />}
      <ZoneCards detail={detail} remedyHandlers={remedyHandlers} />
      {hasStream && (
        <QueryContent query={streamQuery} skeletonHeights={CHART_SKELETON_HEIGHTS}>
          {(analysis) => analysis && <StreamChartCard stream={analysis.stream} sport={activity.sport} />}
        </QueryContent>
      )}
      {hasStream && (
        <QueryContent query={effortsQuery} skeletonHeights={EFFORT_SKELETON_HEIGHTS}>
          {(efforts) => <ActivityEffortCards efforts={efforts} sport={activity.sport} />}
        </QueryContent>
      )}
      {laps.length > 1 && (
        <LapsCard
          laps={laps}
          sport={activity.sport}
          onShowAll={() => navigation.navigate('Laps', { activityId: activity.id })}
        />
      )}
      <ActivitySource source={activity.source} />
    </>
  );
}
