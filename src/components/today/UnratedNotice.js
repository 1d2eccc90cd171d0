import { formatCount } from '../../utils/formatNumbers';
import { useActivityActions } from '../activities/useActivityActions';
import { Banner } from '../Banner';

/** Counts the unrated `activities`, which are sorted by start, and rates the latest one. */
export function UnratedNotice({ activities }) {
  const { rateEffort } = useActivityActions();
  if (activities.length === 0) return null;
  return (
    <Banner
      tone="info"
      title={formatCount(activities.length, 'unrated activity', 'unrated activities')}
      message="In the last week. Your load reads low until you rate the effort."
      action={{ label: 'Rate', onPress: () => rateEffort(activities.at(-1)) }}
    />
  );
}
