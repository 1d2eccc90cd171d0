// One call of each write service, as a function of a context on the database of athleteDatabase.js.
import { deleteActivity } from '../../src/services/activities/deleteActivity';
import { saveActivity } from '../../src/services/activities/saveActivity';
import { deleteAllData } from '../../src/services/deleteAllData';
import { refreshDerivedData } from '../../src/services/derived/updateDerivedData';
import { acceptFtpOffer, dismissFtpOffer } from '../../src/services/ftpOffer';
import { requestHealthPermission } from '../../src/services/health/healthStatus';
import { syncHealthData } from '../../src/services/health/syncHealthData';
import { dismissInterruptionNotice } from '../../src/services/import/importJobs';
import { createProfile, updateProfile } from '../../src/services/profile';
import { saveRace } from '../../src/services/race/race';
import { applyFtpChanges, deleteThreshold, saveThreshold } from '../../src/services/thresholds';
import { saveCheckIn } from '../../src/services/today/checkIn';
import { setDayOff } from '../../src/services/today/workout';
import { buildRideFile, importBytes } from '../archive/importFixtures';
import { addTwoRides, restoreBytes, saveBackupBytes } from '../backup/backupFixtures';
import { buildActivity, buildProfile, buildThreshold } from '../builders';
import { createTestContext } from '../createTestContext';
import { buildPointSample } from '../health/syncFixtures';
import { buildShortWorkout, IDS } from './athleteDatabase';

const FTP_CHANGES = [
  { effectiveFrom: '2027-01-05', ftpW: 240 },
  { effectiveFrom: '2027-01-10', ftpW: 270 },
];

/** Each of these commits everything or nothing. */
export const ATOMIC_OPERATIONS = {
  createProfile: (context) =>
    createProfile(context, { profile: buildProfile(), threshold: buildThreshold() }),
  updateProfile: (context) => updateProfile(context, { weightKg: 65, startingWeeklyHours: 6 }),
  addActivity: (context) => saveActivity(context, { changes: buildActivity({ avgPowerW: 200 }) }),
  editActivity: (context) => saveActivity(context, { activityId: IDS.fitRide, changes: { sport: 'run' } }),
  deleteActivity: (context) => deleteActivity(context, IDS.healthRide),
  addThreshold: (context) => saveThreshold(context, buildThreshold({ effectiveFrom: '2027-01-10' })),
  editThreshold: (context) =>
    saveThreshold(
      context,
      buildThreshold({ id: IDS.firstThreshold, effectiveFrom: '2000-01-01', ftpW: 200 }),
    ),
  deleteThreshold: (context) => deleteThreshold(context, IDS.datedThreshold),
  applyFtpChanges: (context) => applyFtpChanges(context, FTP_CHANGES),
  acceptFtpOffer: (context) => acceptFtpOffer(context, FTP_CHANGES[0]),
  dismissFtpOffer: (context) => dismissFtpOffer(context, { ftpW: 280 }),
  saveCheckIn: (context) => saveCheckIn(context, { date: '2027-01-07', changes: { weightKg: 68 } }),
  saveRace: (context) => saveRace(context, { name: 'Spring classic', date: '2027-01-17' }),
  setDayOff: (context) => setDayOff(context, { date: '2027-01-12', isDayOff: true }),
  dismissInterruptionNotice,
  requestHealthPermission(context) {
    context.healthSource.setState('denied');
    return requestHealthPermission(context);
  },
  refreshDerivedData(context) {
    context.clock.setNow(new Date(2027, 0, 14, 9));
    return refreshDerivedData(context);
  },
};

let otherBackupBytes;

async function createOtherBackup() {
  const context = await createTestContext({ threshold: { ftpW: 300 } });
  await addTwoRides(context);
  return saveBackupBytes(context).finally(context.fileAccess.deleteAllFiles);
}

/** Each of these replaces all data in one commit, and then erases the old rows from the file. */
export const REPLACING_OPERATIONS = {
  deleteAllData,
  async restoreBackup(context) {
    otherBackupBytes ??= await createOtherBackup();
    return restoreBytes(context, otherBackupBytes);
  },
};

const FILES = {
  'replacesHealth.fit': buildRideFile(10, { durationSec: 60, lapSec: 30 }),
  'replacesManual.fit': buildRideFile(9, { durationSec: 60 }),
};

/** Each of these commits item by item, and rejects when the athlete is told of a storage failure. */
export const BATCH_OPERATIONS = {
  async importFiles(context) {
    const { storageError } = await importBytes(context, FILES);
    if (storageError) throw storageError;
  },
  syncHealthData(context) {
    context.healthSource.addSamples([buildPointSample('weight', -6, 'weight', 66)]);
    context.healthSource.addWorkouts([
      buildShortWorkout('new', -5),
      { ...buildShortWorkout('ride', -2, { powerW: 210 }), isIndoor: true },
    ]);
    return syncHealthData(context);
  },
};
