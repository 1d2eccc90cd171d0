// The words for a recovery result. `recovery` is the `recovery` of useToday.
import { HIGH_FATIGUE_TSB } from '../../metrics/dailyLoad';

export const BANDS = {
  ready: { label: 'Ready', color: 'statusSuccess', advice: 'A good day to go hard.' },
  moderate: { label: 'Moderate', color: 'statusWarning', advice: 'Steady work suits today.' },
  easy: { label: 'Easy', color: 'ctl', advice: 'Keep today light.' },
  rest: { label: 'Rest', color: 'statusError', advice: 'Your body needs a break.' },
  unknown: { label: 'No score yet', color: 'onSurfaceTertiary' },
};

// The first finding whose `min` the input reaches applies. HRV is a ratio to its baseline.
const FINDINGS = {
  hrv: [
    { min: 1.03, isGood: true, text: 'HRV is above your baseline' },
    { min: 0.95, isGood: true, text: 'HRV is near your baseline' },
    { min: 0.85, isGood: false, text: 'HRV is below your baseline' },
    { min: 0, isGood: false, text: 'HRV is well below your baseline' },
  ],
  sleep: [
    { min: 420, isGood: true, text: 'you slept well' },
    { min: 360, isGood: false, text: 'your night was a little short' },
    { min: 0, isGood: false, text: 'you’re short of sleep' },
  ],
  tsb: [
    { min: 5, isGood: true, text: 'you’re fresh' },
    { min: -10, isGood: true, text: 'your training load is in balance' },
    { min: HIGH_FATIGUE_TSB, isGood: false, text: 'you’re carrying fatigue' },
    { min: -Infinity, isGood: false, text: 'you’re carrying heavy fatigue' },
  ],
};
// Good findings fill a sentence up to this count.
const FINDING_COUNT = 2;
const SOLE_INPUT_PREFIXES = { hrv: 'From HRV alone', sleep: 'From sleep alone', tsb: 'From form alone' };

/** Returns the finding of the input `name`, which must be present. */
export function getFinding({ hrvMs, hrvBaseline, sleepMin, tsb }, name) {
  const value = { hrv: hrvMs / hrvBaseline.meanMs, sleep: sleepMin, tsb }[name];
  return FINDINGS[name].find(({ min }) => value >= min);
}

function joinFindings(findings) {
  const texts = findings.map(({ text }) => text);
  return [texts.slice(0, -1).join(', '), texts.at(-1)].filter(Boolean).join(' and ');
}

/** Lists the findings of the present inputs, each with the `name` of its input. */
function listFindings(recovery) {
  const names = Object.keys(recovery.inputs).filter((name) => recovery.inputs[name]);
  return names.map((name) => ({ name, ...getFinding(recovery, name) }));
}

/** Lists the poor findings to report. Fatigue is normal in training, so it is left out of a ready day. */
function listPoorFindings(recovery) {
  return listFindings(recovery).filter(
    ({ name, isGood }) => !isGood && !(name === 'tsb' && recovery.band === 'ready'),
  );
}

/** Returns the advice that follows the reason, or undefined for the unknown band. */
export function describeAdvice(recovery) {
  const isReadyDespiteFindings = recovery.band === 'ready' && listPoorFindings(recovery).length > 0;
  return isReadyDespiteFindings ? 'You can still go hard.' : BANDS[recovery.band].advice;
}

/** Returns the reason for the band: its poor findings, after as many good ones as fill the sentence. */
export function describeRecovery(recovery) {
  if (recovery.band === 'unknown') return 'A score needs sleep, an HRV baseline or an activity.';
  const findings = listFindings(recovery);
  if (findings.length === 1) return `${SOLE_INPUT_PREFIXES[findings[0].name]}: ${findings[0].text}.`;

  const goodFindings = findings.filter(({ isGood }) => isGood);
  const poorFindings = listPoorFindings(recovery);
  const goodCount = Math.max(0, FINDING_COUNT - poorFindings.length);
  const sentence = [goodFindings.slice(0, goodCount), poorFindings]
    .map(joinFindings)
    .filter(Boolean)
    .join(', but ');
  return `${sentence[0].toUpperCase()}${sentence.slice(1)}.`;
}
