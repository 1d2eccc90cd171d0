import { CTL_DAY_COUNT } from '../../metrics/dailyLoad';
import { formatNumber } from '../../utils/formatNumbers';
import { Banner } from '../Banner';

function describeOvertraining({ startOfDay: { ctl, atl }, historyDayCount }) {
  const ratioText = `Your fatigue is ${formatNumber(atl / ctl, 1)} times your fitness.`;
  return historyDayCount < CTL_DAY_COUNT
    ? `${ratioText} Fitness is still calibrating (${historyDayCount} of ${CTL_DAY_COUNT} days), so this may overstate it.`
    : `${ratioText} Do no more than each day’s workout until your fitness catches up.`;
}

export function OvertrainingWarning({ load }) {
  if (!load.warnings.includes('overtraining')) return null;
  return <Banner title="Risk of overtraining" message={describeOvertraining(load)} />;
}
