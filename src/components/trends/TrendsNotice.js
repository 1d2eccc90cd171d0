import { TREND_RANGES } from '../../constants/trendRanges';
import { formatDate } from '../../utils/formatDates';
import { AddActivityButtons } from '../AddActivityButtons';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

/** Explains a range that has no activity or that ends in the past. Renders nothing for any other. */
export function TrendsNotice({ trends, onShowLastActivity, onShowToday }) {
  const { rangeName, today, toDate, lastActivityDate, hasActivities } = trends;
  if (lastActivityDate === null) {
    return (
      <EmptyState
        title="No trends yet"
        message="Add or import activities to see your fitness, fatigue and form over time."
      >
        <AddActivityButtons />
      </EmptyState>
    );
  }

  const lastDateText = formatDate(lastActivityDate, 'dayMonthYear');
  if (!hasActivities) {
    return (
      <EmptyState
        icon="time"
        title={`No activities in the last ${TREND_RANGES[rangeName].periodName}`}
        message={`Your last activity was on ${lastDateText}.`}
      >
        <Button label="Show that period" onPress={onShowLastActivity} />
      </EmptyState>
    );
  }
  if (toDate === today) return null;
  return (
    <Banner
      tone="info"
      title={`Up to ${lastDateText}`}
      message="Your last activity"
      action={{ label: 'Show today', onPress: onShowToday }}
    />
  );
}
