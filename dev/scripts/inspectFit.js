// Imports each FILE into its own empty database and prints one JSON line of what was stored.
// Usage: npm run -s inspect:fit -- FILE...
require('tsx/cjs');
const path = require('node:path');
const { EARLIEST_DATE, LATEST_DATE } = require('../../src/constants/time');
const { listActivities } = require('../../src/database/activityRepository');
const { getZoneTimes } = require('../../src/database/zoneTimeRepository');
const { createImportQueue } = require('../../src/services/import/createImportQueue');
const { createTestContext, readTable } = require('../../test/createTestContext');

const ATHLETE = { profile: { weightKg: 70 }, threshold: { ftpW: 250, thresholdHr: 165 } };
const PRINTED_FIELDS =
  'sport startAt movingSec distanceM avgHr avgPowerW normPowerW tss tssSource vo2maxEst'.split(' ');

async function readActivities(connection) {
  const activities = await listActivities(connection, EARLIEST_DATE, LATEST_DATE);
  const activityIds = activities.map(({ id }) => id);
  const zoneTimes = await getZoneTimes(connection, activityIds);
  return activities.map((activity) => ({
    ...Object.fromEntries(PRINTED_FIELDS.map((field) => [field, activity[field]])),
    powerZoneSec: zoneTimes.get(activity.id).power,
    hrZoneSec: zoneTimes.get(activity.id).hr,
  }));
}

async function inspectFile(filePath) {
  const context = await createTestContext({ ...ATHLETE, now: new Date() });
  try {
    const file = { uri: filePath, name: path.basename(filePath), size: null };
    const { storageError } = await createImportQueue(context).addFiles([file]);
    if (storageError) throw storageError;
    const [{ fileName, status, error }] = await readTable(context, 'ImportJob');
    return { fileName, status, error, activities: await context.database.runRead(readActivities) };
  } finally {
    await context.database.close();
    await context.fileAccess.deleteAllFiles();
  }
}

async function inspectFiles(fileArguments) {
  if (fileArguments.length === 0) {
    console.error('Usage: npm run -s inspect:fit -- FILE...');
    process.exitCode = 2;
  }
  for (const fileArgument of fileArguments) {
    // npm runs scripts in the project root, and passes the caller's directory as INIT_CWD.
    const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileArgument);
    console.log(JSON.stringify(await inspectFile(filePath)));
  }
}

inspectFiles(process.argv.slice(2));
