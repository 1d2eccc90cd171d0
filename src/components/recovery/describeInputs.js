import { MIN_PER_HOUR } from '../../constants/time';
import { FULL_SLEEP_MIN, HRV_BASELINE_DAY_COUNT, MIN_HRV_BASELINE_COUNT } from '../../metrics/recovery';
import {
  formatClockMinutes,
  formatNumber,
  formatSignedNumber,
  MISSING_VALUE,
} from '../../utils/formatNumbers';
import { getFinding } from './recoveryText';

const FULL_SLEEP_HOURS = FULL_SLEEP_MIN / MIN_PER_HOUR;

function describeMissingSample(healthStatus) {
  if (healthStatus?.lastError) {
    return { note: 'Sync failed', detail: 'The last sync failed. Refresh, or type it in a check-in.' };
  }
  if (healthStatus?.isUnavailable) {
    const detail = `Formline gets none from ${healthStatus.storeName}. Allow access, or type it in a check-in.`;
    return { note: 'No health data', detail };
  }
  return {
    note: 'None last night',
    detail: 'Nothing has synced for last night. You can type it in a check-in.',
  };
}

function describeHrv({ hrvMs, hrvBaseline: { meanMs, valueCount } }, healthStatus) {
  if (hrvMs === null) return describeMissingSample(healthStatus);
  if (meanMs === null) {
    const progress = `${valueCount} of ${MIN_HRV_BASELINE_COUNT} nights`;
    return {
      note: `Calibrating\n${progress}`,
      detail: `Calibrating: ${progress}. Your baseline needs ${MIN_HRV_BASELINE_COUNT} of the last ${HRV_BASELINE_DAY_COUNT} nights, measured in the same way.`,
    };
  }
  const change = `${formatSignedNumber((hrvMs / meanMs - 1) * 100)}%`;
  return {
    // U+2060 WORD JOINER keeps "7-day" on one line.
    note: `${change} vs 7-\u2060day`,
    detail: `${change} against your 7-day mean of ${formatNumber(meanMs)} ms. Full points at the mean, none at 30% below it.`,
  };
}

function describeSleep({ sleepMin }, healthStatus) {
  if (sleepMin === null) return describeMissingSample(healthStatus);
  return {
    note: `of ${FULL_SLEEP_HOURS} h`,
    detail: `Time asleep. Full points at ${FULL_SLEEP_HOURS} hours.`,
  };
}

function describeTsb({ tsb }) {
  if (tsb === null) return { note: 'No activities yet', detail: 'Form needs at least one activity.' };
  return { note: 'TSB', detail: 'Fitness minus fatigue this morning. Full points at +10, none at −30.' };
}

/**
 * Lists HRV, sleep and form for display. `note` is a few words and `detail` a sentence or two; for an
 * input that is left out, both say why and `score` is null.
 */
export function describeInputs(recovery, healthStatus) {
  const { hrvMs, sleepMin, tsb, inputs } = recovery;
  const sleepText = sleepMin === null ? MISSING_VALUE : formatClockMinutes(sleepMin);
  return [
    {
      name: 'hrv',
      label: 'HRV',
      icon: 'pulse',
      value: formatNumber(hrvMs),
      unit: 'ms',
      ...describeHrv(recovery, healthStatus),
    },
    {
      name: 'sleep',
      label: 'Sleep',
      icon: 'moon',
      value: sleepText,
      unit: 'h',
      ...describeSleep(recovery, healthStatus),
    },
    {
      name: 'tsb',
      label: 'Form',
      icon: 'speedometer',
      value: formatSignedNumber(tsb, 1),
      ...describeTsb(recovery),
    },
  ].map((input) => {
    const score = inputs[input.name];
    const isGood = score !== null && getFinding(recovery, input.name).isGood;
    return { ...input, score, color: isGood ? 'statusSuccess' : 'statusWarning' };
  });
}
