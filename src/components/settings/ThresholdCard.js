import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { StatGrid } from '../StatGrid';
import { listThresholdStats } from './thresholdText';

/** The values of one `threshold`, as a single button. */
export function ThresholdCard({ icon, title, detail, threshold, units, onPress }) {
  const stats = listThresholdStats(threshold, units);
  const spokenStats = stats.map(({ label, value, unit }) => [label, value, unit].filter(Boolean).join(' '));
  return (
    <Card aria-label={[title, detail, ...spokenStats].filter(Boolean).join(', ')} onPress={onPress}>
      <CardHeader icon={icon} title={title} detail={detail} hasChevron />
      <StatGrid stats={stats} hasLongValues />
    </Card>
  );
}
