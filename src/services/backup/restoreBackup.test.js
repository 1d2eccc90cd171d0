import { readFileSync, writeFileSync } from 'node:fs';
import {
  createFileAdapters,
  createFilledContext,
  restoreBytes,
  saveBackupBytes,
} from '../../../test/backup/backupFixtures';
import { addActivity, readAllTables, readTable } from '../../../test/createTestContext';
import { setAppState } from '../../database/appStateRepository';
import { deleteAllData } from '../deleteAllData';
import { loadFlag } from '../flags';
import { loadHealthStatus } from '../health/healthStatus';
import { syncHealthData } from '../health/syncHealthData';
import { startApp } from '../startApp';
import { restoreBackup } from './restoreBackup';

let context;
let newPhone;
let backupBytes;
beforeEach(async () => {
  context = await createFilledContext();
  newPhone = createFileAdapters();
  backupBytes = await saveBackupBytes(context);
});
afterEach(() => Promise.all([context, newPhone].map(({ fileAccess }) => fileAccess.deleteAllFiles())));

function addLaterRide() {
  return addActivity(context, { startAt: new Date(2027, 0, 12, 5).toISOString(), rpe: 3 });
}

test('backup, Delete all, restore returns every table unchanged', async () => {
  const expectedTables = await readAllTables(context);
  await deleteAllData(context);
  expect(await restoreBytes(context, backupBytes)).toBe(true);
  expect(await readAllTables(context)).toEqual(expectedTables);
});

test('a backup of several chunks is restored whole', async () => {
  await context.database.runTransaction((transaction) =>
    setAppState(transaction, 'padding', 'x'.repeat(9e6)),
  );
  const restoredContext = await startApp(newPhone);
  await restoreBytes(restoredContext, await saveBackupBytes(context));
  const { value } = (await readTable(restoredContext, 'AppState')).find(({ key }) => key === 'padding');
  expect(value.length).toBe(9_000_002);
});

test('a restore removes what was added after the backup', async () => {
  await addLaterRide();
  await restoreBytes(context, backupBytes);
  expect(await readTable(context, 'Activity')).toHaveLength(2);
});

test('the confirmation receives what the backup holds', async () => {
  const confirmRestore = jest.fn();
  await restoreBytes(context, backupBytes, confirmRestore);
  expect(confirmRestore).toHaveBeenCalledWith({
    savedDate: '2027-01-12',
    activityCount: 2,
    firstActivityDate: '2027-01-10',
    lastActivityDate: '2027-01-11',
    recoveryDayCount: 91,
    thresholdCount: 1,
  });
});

test('a declined restore changes nothing', async () => {
  await addLaterRide();
  expect(await restoreBytes(context, backupBytes, async () => false)).toBe(false);
  expect(await readTable(context, 'Activity')).toHaveLength(3);
});

test('a cancelled picker resolves false', async () => {
  expect(await restoreBackup(context, jest.fn())).toBe(false);
});

test.each([true, false])('no temporary file remains when the confirmation is %s', async (isConfirmed) => {
  await restoreBytes(context, backupBytes, async () => isConfirmed);
  expect(context.fileAccess.listTemporaryFiles()).toEqual([]);
});

test('a failure of the final copy keeps the data', async () => {
  await addLaterRide();
  jest.spyOn(context.databaseFile, 'loadSnapshot').mockRejectedValue(new Error('disk is full'));
  await expect(restoreBytes(context, backupBytes)).rejects.toThrow('disk is full');
  expect(await readTable(context, 'Activity')).toHaveLength(3);
});

test('DailyLoad of an earlier backup is extended to today', async () => {
  context.clock.setNow(new Date(2027, 1, 1, 9));
  await restoreBytes(context, backupBytes);
  expect((await readTable(context, 'DailyLoad')).at(-1).date).toBe('2027-02-01');
});

test('the last backup date becomes that of the restored file', async () => {
  newPhone.clock.setNow(new Date(2027, 1, 1, 9));
  await restoreBytes(await startApp(newPhone), backupBytes);
  expect(await loadFlag(newPhone, 'lastBackupAt')).toBe(new Date(2027, 0, 12).toISOString());
});

describe('the health sync', () => {
  test('shows the permission of the new phone', async () => {
    const restoredContext = await startApp(newPhone);
    await restoreBytes(restoredContext, backupBytes);
    expect((await loadHealthStatus(restoredContext)).permission).toBe('notRequested');
  });

  test('does not treat a new phone that was never asked as a denial', async () => {
    const restoredContext = await startApp(newPhone);
    await restoreBytes(restoredContext, backupBytes);
    await syncHealthData(restoredContext);
    expect((await loadHealthStatus(restoredContext)).permission).toBe('notRequested');
  });

  test('drops the restored cursor once', async () => {
    await restoreBytes(context, backupBytes);
    const readSince = jest.spyOn(context.healthSource, 'readSince');
    await syncHealthData(context);
    await syncHealthData(context);
    expect(readSince.mock.calls.map(([, { cursor }]) => cursor === null)).toEqual([true, false]);
  });

  test('is cancelled by the restore of a backup that was saved during it', async () => {
    const { readSince } = context.healthSource;
    jest.spyOn(context.healthSource, 'readSince').mockImplementationOnce(async (...parameters) => {
      await restoreBytes(context, await saveBackupBytes(context));
      return readSince(...parameters);
    });
    expect((await syncHealthData(context)).status).toBe('skipped');
  });
});

describe('a database that cannot be opened', () => {
  beforeEach(() => writeFileSync(newPhone.databasePath, 'unreadable'.repeat(1000)));

  test('is replaced by a valid backup', async () => {
    writeFileSync(`${newPhone.databasePath}-wal`, 'stale log');
    await restoreBytes(newPhone, backupBytes);
    expect(await readAllTables(await startApp(newPhone))).toEqual(await readAllTables(context));
  });

  test('is kept when the backup is refused', async () => {
    await expect(restoreBytes(newPhone, backupBytes.subarray(0, 5000))).rejects.toThrow('damaged');
    expect(readFileSync(newPhone.databasePath, 'utf8')).toBe('unreadable'.repeat(1000));
  });
});
