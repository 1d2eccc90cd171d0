import { formatNumber, measureWeight, MISSING_VALUE } from '../../utils/formatNumbers';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { StatGrid } from '../StatGrid';

/** The HRV baseline, resting HR and weight of `recovery`. Renders nothing when it has none. */
export function MorningValuesCard({ recovery: { hrvBaseline, restingHr, weightKg }, units }) {
  const stats = [
    { label: 'HRV baseline', value: formatNumber(hrvBaseline.meanMs), unit: 'ms', glossaryKey: 'hrv' },
    { label: 'Resting HR', value: formatNumber(restingHr), unit: 'bpm' },
    { label: 'Weight', ...measureWeight(weightKg, units) },
  ].filter(({ value }) => value !== MISSING_VALUE);
  if (stats.length === 0) return null;
  return (
    <Card>
      <CardHeader icon="sunny-outline" title="This morning" />
      <StatGrid stats={stats} />
    </Card>
  );
}
