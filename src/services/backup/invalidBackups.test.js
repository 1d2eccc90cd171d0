import * as fc from 'fast-check';
import {
  createFilledContext,
  editBackup,
  packDatabaseFile,
  restoreBytes,
  saveBackupBytes,
} from '../../../test/backup/backupFixtures';
import { readAllTables } from '../../../test/createTestContext';
import { BACKUP_ERROR_MESSAGES } from './backupErrors';

const FUZZ_OPTIONS = { seed: 20270112, numRuns: 100 };
const REFUSAL_MESSAGES = Object.values(BACKUP_ERROR_MESSAGES);

let context;
let backupBytes;
let expectedTables;
beforeAll(async () => {
  context = await createFilledContext();
  backupBytes = await saveBackupBytes(context);
  expectedTables = await readAllTables(context);
});
afterEach(async () => {
  expect(await readAllTables(context)).toEqual(expectedTables);
  expect(context.fileAccess.listTemporaryFiles()).toEqual([]);
});
afterAll(() => context.fileAccess.deleteAllFiles());

/** Resolves the error message, or 'accepted' when the file reaches the confirmation. */
function attemptRestore(bytes) {
  return restoreBytes(context, bytes, async () => false).then(
    () => 'accepted',
    ({ message }) => message,
  );
}

function mutateByte(bytes, offset, mask) {
  const copy = Buffer.from(bytes);
  copy[offset % copy.length] ^= mask;
  return copy;
}

test.each([
  ['an empty file', ''],
  ['a text file', 'Not a database. '.repeat(100)],
])('%s is refused as foreign', async (_, text) => {
  expect(await attemptRestore(text)).toBe(BACKUP_ERROR_MESSAGES.foreign);
});

test.each([
  ['foreign', 'another application id', 'PRAGMA application_id = 7'],
  ['newer', 'a later schema version', 'PRAGMA user_version = 99'],
  ['damaged', 'schema version 0', 'PRAGMA user_version = 0'],
  ['damaged', 'a missing table', 'DROP TABLE Lap'],
  ['damaged', 'a missing column', 'ALTER TABLE Activity DROP COLUMN notes'],
  ['damaged', 'a view', 'CREATE VIEW Notes AS SELECT notes FROM Activity'],
  ['damaged', 'a trigger', 'CREATE TRIGGER Wipe AFTER INSERT ON AppState BEGIN DELETE FROM Activity; END'],
  ['damaged', 'no profile', 'DELETE FROM Profile'],
  ['damaged', 'an unreadable profile', "UPDATE Profile SET sports = '{'"],
  ['damaged', 'no saved date', 'DELETE FROM AppState'],
  ['damaged', 'no threshold', 'DELETE FROM Threshold'],
  ['damaged', 'a stream without its activity', 'DELETE FROM Activity'],
  ['damaged', 'an unknown sport', "PRAGMA ignore_check_constraints = ON; UPDATE Activity SET sport = 'x'"],
])('the reason is %s for a backup with %s', async (reason, _, sql) => {
  expect(await attemptRestore(await editBackup(context, backupBytes, sql))).toBe(
    BACKUP_ERROR_MESSAGES[reason],
  );
});

test('an edit that keeps the backup valid is accepted', async () => {
  expect(await attemptRestore(await editBackup(context, backupBytes, 'DELETE FROM Lap'))).toBe('accepted');
});

test('every truncated backup is refused with a reason', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(backupBytes.length - 1), async (byteCount) => {
      expect(REFUSAL_MESSAGES).toContain(await attemptRestore(backupBytes.subarray(0, byteCount)));
    }),
    FUZZ_OPTIONS,
  ));

test('every backup with a mutated byte is refused with a reason', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(), fc.integer({ min: 1, max: 255 }), async (offset, mask) => {
      expect(REFUSAL_MESSAGES).toContain(await attemptRestore(mutateByte(backupBytes, offset, mask)));
    }),
    FUZZ_OPTIONS,
  ));

test('a database that was mutated before it got its checksum is refused with a reason or accepted', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(), fc.integer({ min: 1, max: 255 }), async (offset, mask) => {
      const databaseBytes = mutateByte(backupBytes.subarray(0, -64), offset, mask);
      const { uri } = context.fileAccess.writeOriginalFile('mutated.db', databaseBytes);
      const outcome = await attemptRestore(await packDatabaseFile(context, uri));
      expect([...REFUSAL_MESSAGES, 'accepted']).toContain(outcome);
    }),
    FUZZ_OPTIONS,
  ));
