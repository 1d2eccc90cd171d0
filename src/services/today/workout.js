import { SEC_PER_MIN } from '../../constants/time';
import { getAppState, setAppState } from '../../database/appStateRepository';
import { findDailyLoad } from '../../database/dailyLoadRepository';
import { getRecommendation } from '../../database/recommendationRepository';
import { listThresholds } from '../../database/thresholdRepository';
import { encodeWorkoutFile } from '../../fit/encodeWorkoutFile';
import { areStepsCompleted, isTargetReached } from '../../metrics/recommendation';
import { findThresholdForDate } from '../../metrics/thresholds';
import { computeTarget, listScales } from '../../metrics/workoutScale';
import { REST_ZONE } from '../../metrics/workoutSteps';
import { formatStepName, formatWorkoutTitle } from '../../utils/formatWorkout';

const DAY_OFF_KEY = 'dayOffDate';
const FIT_INTENSITIES = {
  warmUp: 'warmup',
  build: 'warmup',
  work: 'active',
  recovery: 'recovery',
  coolDown: 'cooldown',
  optional: 'cooldown',
};

/** Gives each step its `name` and `targets`: that of the workout's scale, then those of the other scales. */
function describeSteps({ steps, scale, sport }, threshold) {
  const scales = listScales(threshold, sport).sort((first, second) => (second === scale) - (first === scale));
  return steps.map((step, stepIndex) => ({
    ...step,
    name: formatStepName(steps, stepIndex),
    targets: scales.map((targetScale) =>
      computeTarget({ scale: targetScale, zone: step.zone, threshold, sport }),
    ),
  }));
}

/** Resolves the recommendation with `todayTss`, `isRestDay`, `isDayOff` and `isDone`, or null without a profile. */
export async function readWorkout(connection) {
  const recommendation = await getRecommendation(connection);
  if (!recommendation) return null;
  const { date, zone, targetTss } = recommendation;
  const threshold = findThresholdForDate(await listThresholds(connection), date);
  const todayTss = (await findDailyLoad(connection, date))?.tss ?? 0;
  const isRestDay = zone === REST_ZONE;
  const isDone = isTargetReached(todayTss, targetTss) || areStepsCompleted(todayTss, recommendation);
  return {
    ...recommendation,
    steps: describeSteps(recommendation, threshold),
    todayTss,
    isRestDay,
    isDayOff: isRestDay && !isDone && (await getAppState(connection, DAY_OFF_KEY)) === date,
    isDone,
  };
}

/** Stores or withdraws the choice of a day off. It applies while the workout of `date` is the rest workout. */
export function setDayOff({ database }, { date, isDayOff }) {
  return database.runTransaction((transaction) =>
    setAppState(transaction, DAY_OFF_KEY, isDayOff ? date : null),
  );
}

/** Opens the share sheet with `workout`, a result of readWorkout, as a FIT workout file. */
export async function shareWorkout({ clock, fileAccess, shareSheet }, workout) {
  const bytes = encodeWorkoutFile({
    // Many head units have no glyphs outside ASCII.
    name: formatWorkoutTitle(workout).replace(' · ', ' ').replace(' × ', 'x'),
    sport: workout.sport,
    createdAt: clock.getNow().toISOString(),
    steps: workout.steps.map(({ name, kind, durationMin, targets }) => ({
      name,
      intensity: FIT_INTENSITIES[kind],
      durationSec: durationMin * SEC_PER_MIN,
      target: targets[0] ?? null,
    })),
  });
  const fileName = `formline-workout-${workout.date}.fit`;
  const file = await fileAccess.createTemporaryFile(fileName);
  try {
    await file.append(bytes);
  } finally {
    await file.close();
  }
  await shareSheet.shareFile(file.uri, {
    mimeType: 'application/vnd.ant.fit',
    uti: 'com.garmin.fit',
    fileName,
    dialogTitle: 'Send workout',
  });
}
