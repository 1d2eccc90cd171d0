import { useUnits } from '../../hooks/useProfile';
import { isUnrated } from '../../metrics/tss';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { StatGrid } from '../StatGrid';
import { listSummaryStats } from './listSummaryStats';

export function SummaryCard({ activity, decouplingPercent, onRateEffort, onSetPace }) {
  const units = useUnits();
  const canScoreByPace = ['run', 'swim'].includes(activity.sport) && Boolean(activity.distanceM);
  return (
    <Card>
      <StatGrid stats={listSummaryStats(activity, decouplingPercent, units)} hasLongValues />
      {isUnrated(activity) && (
        <>
          <AppText color="onSurfaceSecondary">
            This activity has no TSS yet. Say how hard it felt and it will count towards your load.
          </AppText>
          <Button label="Rate your effort" icon="speedometer-outline" onPress={onRateEffort} />
          {canScoreByPace && <Button variant="link" label="Or set a threshold pace" onPress={onSetPace} />}
        </>
      )}
    </Card>
  );
}
