import { formatNumber } from '../../utils/formatNumbers';

/** Returns the props of a WorkoutHeadline when no training remains today, else null. */
export function describeClosedDay({ isDone, isDayOff, isRestDay, todayTss, targetTss }) {
  if (isDone) {
    const target = `${isRestDay ? 'limit' : 'target'} of ${formatNumber(targetTss)}`;
    return {
      title: 'Done for today',
      details: `${formatNumber(todayTss)} TSS, against a ${target}.`,
      icon: 'checkmark-circle',
      iconColor: 'statusSuccess',
    };
  }
  if (!isDayOff) return null;
  return { title: 'Day off', details: 'Rest is when your training pays off.', icon: 'bed', iconColor: 'ctl' };
}
