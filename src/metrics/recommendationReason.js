// The reason line: why today has this zone, and what lowered the workout, if anything did.
import { REST_ZONE } from './workoutSteps';

const BAND_REASONS = {
  ready: 'You’re recovered, so today can be hard.',
  moderate: 'You’re partly recovered, so work steadily.',
  easy: 'You’re still recovering, so keep it easy.',
  rest: 'Your recovery is low, so go very gently or rest.',
  unknown: 'There’s no recovery score yet, so this follows your form alone.',
};
const RACE_EVE_REASON = 'You race tomorrow, so keep it easy.';

export function describeReason({ band, workout, isShortened, isTapered, isRaceEve }) {
  const { zone, steps } = workout;
  if (isTapered && zone === REST_ZONE)
    return 'Your race taper calls for rest, so go very gently or not at all.';

  const sentences = [isRaceEve && isTapered ? RACE_EVE_REASON : BAND_REASONS[band]];
  if (isTapered) sentences.push('Your race taper lowers the workout.');
  else if (isShortened) sentences.push(`Z${zone} time is cut to stay near your recent load.`);
  const optionalStep = steps.find(({ kind }) => kind === 'optional');
  if (optionalStep) sentences.push(`The last ${optionalStep.durationMin} min are optional.`);
  return sentences.join(' ');
}
