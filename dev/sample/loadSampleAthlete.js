import { DAYS_PER_WEEK } from '../../src/constants/time';
import { writeHealthSamples } from '../../src/database/healthSampleRepository';
import { storeActivity } from '../../src/services/activities/storeActivity';
import { markWellnessStale } from '../../src/services/derived/staleDates';
import { refreshDerivedData, runEdit } from '../../src/services/derived/updateDerivedData';
import { createProfile, loadProfile } from '../../src/services/profile';
import { applyFtpChanges } from '../../src/services/thresholds';
import { addDaysToDate, listDates, toLocalDate } from '../../src/utils/dates';
import { generateNightSamples } from '../health/generateHealthData';
import { generateActivity, SAMPLE_THRESHOLD_HR } from './generateActivity';

const RECENT_DAY_COUNT = 42;
const START_FTP_W = 255;
const END_FTP_W = 275;
const ONBOARDING_ANSWERS = {
  profile: {
    sports: ['ride', 'run', 'swim'],
    weightKg: 72,
    restingHr: 48,
    maxHr: 188,
    units: 'metric',
    startingWeeklyHours: 8,
  },
  threshold: { ftpW: START_FTP_W, thresholdHr: SAMPLE_THRESHOLD_HR, runThresholdPaceSecPerKm: 260 },
};

/**
 * Adds `dayCount` days of a triathlete's training and nights, up to yesterday, through the real services.
 * `volume` multiplies the duration of every activity. An existing profile and its thresholds are kept.
 * The latest six weeks come first, and `onRecentDaysLoaded` is called once they can be shown.
 */
export async function loadSampleAthlete(context, { dayCount = 365, volume = 1, onRecentDaysLoaded } = {}) {
  const today = toLocalDate(context.clock.getNow());
  const dates = listDates(addDaysToDate(today, -dayCount), addDaysToDate(today, -1));
  if (!(await loadProfile(context))) {
    await createProfile(context, ONBOARDING_ANSWERS);
    await applyFtpChanges(context, [
      { effectiveFrom: dates[Math.floor(dayCount * 0.4)], ftpW: (START_FTP_W + END_FTP_W) / 2 },
      { effectiveFrom: dates[Math.floor(dayCount * 0.8)], ftpW: END_FTP_W },
    ]);
  }

  await runEdit(context, async (transaction) => {
    await writeHealthSamples(transaction, dates.flatMap(generateNightSamples));
    await markWellnessStale(transaction, dates[0]);
  });

  async function storeDays(transaction, startIndex, endIndex) {
    for (let dateIndex = Math.max(startIndex, 0); dateIndex < endIndex; dateIndex += 1) {
      const progress = dateIndex / dayCount;
      const ftpW = START_FTP_W + (END_FTP_W - START_FTP_W) * progress;
      const activity = generateActivity(dates[dateIndex], {
        ftpW,
        volume: volume * (0.75 + 0.25 * progress),
      });
      if (activity) await storeActivity(transaction, activity);
    }
  }

  const recentIndex = dayCount - RECENT_DAY_COUNT;
  await runEdit(context, (transaction) => storeDays(transaction, recentIndex, dayCount));
  await onRecentDaysLoaded?.();
  // One short transaction a week lets the screens read in between.
  for (let endIndex = recentIndex; endIndex > 0; endIndex -= DAYS_PER_WEEK) {
    await context.database.runTransaction((transaction) =>
      storeDays(transaction, endIndex - DAYS_PER_WEEK, endIndex),
    );
  }
  await refreshDerivedData(context);
}
