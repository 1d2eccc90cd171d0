import { CTL_DAY_COUNT } from '../../metrics/dailyLoad';
import { formatDate } from '../../utils/formatDates';
import { formatNumber } from '../../utils/formatNumbers';
import { Banner } from '../Banner';

function describeOvertraining({ startOfDay: { ctl, atl }, historyDayCount }) {
  const ratioText = `Your fatigue is ${formatNumber(atl / ctl, 1)} times your fitness.`;
  return historyDayCount < CTL_DAY_COUNT
    ? `${ratioText} Fitness is still calibrating (${historyDayCount} of ${CTL_DAY_COUNT} days), so this may overstate it.`
    : `${ratioText} Do no more than each day’s workout until your fitness catches up.`;
}

export function LoadWarnings({ load }) {
  return (
    <>
      {load.warnings.includes('highFatigue') && (
        <Banner
          tone="error"
          title="High fatigue"
          message="Your form is below −30. Rest before your next hard day."
        />
      )}
      {load.warnings.includes('overtraining') && (
        <Banner title="Risk of overtraining" message={describeOvertraining(load)} />
      )}
      {load.breakStartDate && (
        <Banner
          tone="info"
          title={`No activities since ${formatDate(load.breakStartDate, 'dayMonthYear')}`}
          message="Your load has faded since then. Add recent training to bring it up to date."
        />
      )}
    </>
  );
}
