import { SPORTS } from '../../constants/sports';
import { formatMeasure, formatNumber, joinDetails } from '../../utils/formatNumbers';
import { formatWorkoutTitle, measureTarget } from '../../utils/formatWorkout';
import { AppText } from '../AppText';
import { StepProfile } from './StepProfile';
import { WorkoutHeadline } from './WorkoutHeadline';

// U+2060 WORD JOINER keeps a range on one line.
const NON_BREAKING_DASH = '–\u2060';

/** The title, key figures, step profile and reason of `workout`, as children of a Card. */
export function WorkoutOverview({ workout, units, profileHeight }) {
  const { sport, durationMin, targetTss, todayTss, steps, reason, isRestDay } = workout;
  const [target] = steps.find(({ kind }) => kind === 'work').targets;
  const details = joinDetails(
    SPORTS[sport].label,
    !isRestDay && formatMeasure({ value: durationMin, unit: 'min' }),
    `${isRestDay ? 'up to ' : ''}${formatMeasure({ value: formatNumber(targetTss), unit: 'TSS' })}`,
    target && formatMeasure(measureTarget(target, units, sport)).replace('–', NON_BREAKING_DASH),
  );
  const title = isRestDay ? `Z1 ${durationMin} min or a day off` : formatWorkoutTitle(workout);
  return (
    <>
      <WorkoutHeadline title={title} details={details} icon={sport} iconColor={sport} />
      <StepProfile steps={steps} height={profileHeight} />
      <AppText variant="caption" color="onSurfaceTertiary">
        {todayTss > 0 ? `${reason} You’ve done ${formatNumber(todayTss)} TSS today.` : reason}
      </AppText>
    </>
  );
}
