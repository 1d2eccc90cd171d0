import { EARLIEST_DATE } from '../constants/time';
import { allocateId } from '../database/appStateRepository';
import { getProfile, writeProfile } from '../database/profileRepository';
import { writeThreshold } from '../database/thresholdRepository';
import { markLoadStale, markScoresStale } from './derived/staleDates';
import { runEdit } from './derived/updateDerivedData';

/** Resolves the profile, or null before onboarding. */
export function loadProfile({ database }) {
  return database.runRead(getProfile);
}

/** Stores the onboarding answers: `profile`, and `threshold`, which applies from the start. */
export function createProfile(context, { profile, threshold }) {
  return runEdit(context, async (transaction) => {
    await writeProfile(transaction, { ...profile, createdAt: context.clock.getNow().toISOString() });
    await writeThreshold(transaction, {
      ...threshold,
      id: await allocateId(transaction),
      effectiveFrom: EARLIEST_DATE,
    });
  });
}

export function updateProfile(context, changes) {
  return runEdit(context, async (transaction) => {
    const oldProfile = await getProfile(transaction);
    const profile = { ...oldProfile, ...changes };
    await writeProfile(transaction, profile);
    if (profile.weightKg !== oldProfile.weightKg) await markScoresStale(transaction, EARLIEST_DATE);
    if (profile.startingWeeklyHours !== oldProfile.startingWeeklyHours)
      await markLoadStale(transaction, EARLIEST_DATE);
  });
}
