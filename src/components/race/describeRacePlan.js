import { RACE_TSB } from '../../metrics/racePlan';
import { formatCount, formatSignedNumber } from '../../utils/formatNumbers';

const TARGET_TEXT = `+${RACE_TSB.min} to +${RACE_TSB.max}`;

export const OBSTACLE_TITLES = {
  noHistory: 'No plan yet',
  tooTired: 'You may start tired',
  tooFresh: 'You may start too rested',
  lowFitness: 'Little fitness to taper from',
};

export function describeCountdown({ daysLeft }) {
  if (daysLeft === 0) return 'Today';
  return daysLeft === 1 ? 'Tomorrow' : `In ${formatCount(daysLeft, 'day')}`;
}

/** Says what form the plan reaches on race day, or why it cannot reach the target. */
export function describeOutlook({ obstacle, raceDayLoad, daysLeft }) {
  if (obstacle === 'noHistory') return 'Add or import activities, and Formline will plan from your load.';
  const tsbText = formatSignedNumber(raceDayLoad.tsb, 1);
  if (daysLeft === 0) return `You start with a form of ${tsbText}. Good luck.`;
  const outlooks = {
    tooTired: `There isn’t time to shed your fatigue. Even with full rest your form reaches ${tsbText}, short of ${TARGET_TEXT}.`,
    tooFresh: `You’re very rested. Your form will be ${tsbText}, above ${TARGET_TEXT}, as there isn’t time to add load safely.`,
    lowFitness: `Your fitness is too low for a taper to lift your form to ${TARGET_TEXT}. With rest it reaches ${tsbText}.`,
  };
  return outlooks[obstacle] ?? `Follow the plan and you’ll start fresh, with a form of ${tsbText}.`;
}
