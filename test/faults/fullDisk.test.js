// Fails each SQL statement of each write service in turn.
import { openContext } from '../../src/services/openContext';
import { startApp } from '../../src/services/startApp';
import { buildRideFile, importBytes } from '../archive/importFixtures';
import { readAllTables } from '../createTestContext';
import { createLaunchAdapters, setUpDatabaseFiles } from './athleteDatabase';
import { inspectDatabase, inspectNextLaunch, listRecordedActivities } from './inspectDatabase';
import { interceptStatements } from './interceptStatements';
import { ATOMIC_OPERATIONS, BATCH_OPERATIONS, REPLACING_OPERATIONS } from './writeOperations';

// The statements take these modes in turn. SQLite rolls back the statement or its whole transaction,
// and the disk has space again at once or fails every later commit too.
const FAILURE_MODES = [
  { rollsBack: false, staysFull: false },
  { rollsBack: true, staysFull: false },
  { rollsBack: false, staysFull: true },
  { rollsBack: true, staysFull: true },
];

const { copyAthleteDatabase } = setUpDatabaseFiles();

/**
 * Opens a copy of the athlete's database. `runWithFailure(operation, failureIndex)` fails the statement at
 * that index. It resolves `isRejected` and that statement's `sql`, which is undefined past the last one.
 */
async function openFailingContext() {
  const databasePath = copyAthleteDatabase();
  let run = null;

  async function failStatement(sql, connection) {
    if (!run) return;
    const statementIndex = run.statements.push(sql) - 1;
    const { rollsBack, staysFull } = FAILURE_MODES[run.failureIndex % FAILURE_MODES.length];
    const isLaterCommit = statementIndex > run.failureIndex && sql === 'COMMIT';
    if (statementIndex !== run.failureIndex && !(staysFull && isLaterCommit)) return;
    if (rollsBack && (await connection.isInTransactionAsync())) await connection.execAsync('ROLLBACK');
    throw new Error('database or disk is full');
  }

  const context = await openContext(interceptStatements(createLaunchAdapters(databasePath), failStatement));

  async function runWithFailure(operation, failureIndex) {
    run = { failureIndex, statements: [] };
    const [{ status }] = await Promise.allSettled([operation(context)]);
    const sql = run.statements[failureIndex];
    run = null;
    await context.fileAccess.deleteAllFiles();
    return { sql, isRejected: status === 'rejected' };
  }

  return { ...context, databasePath, runWithFailure };
}

/** Resolves `{ sql, isRejected, ...inspect(context) }` for each statement of `operation`, each on a new copy. */
async function failEachStatement(operation, inspect) {
  const outcomes = [];
  for (let failureIndex = 0; ; failureIndex += 1) {
    const context = await openFailingContext();
    const outcome = await context.runWithFailure(operation, failureIndex);
    if (outcome.sql) outcomes.push({ ...outcome, ...(await inspect(context)) });
    await context.database.close();
    if (!outcome.sql) return outcomes;
  }
}

async function inspectAfter(operation) {
  const context = await openContext(createLaunchAdapters(copyAthleteDatabase()));
  await operation(context).finally(context.fileAccess.deleteAllFiles);
  return inspectDatabase(context).finally(context.database.close);
}

let earlier;
beforeAll(async () => {
  earlier = await inspectNextLaunch(copyAthleteDatabase());
});

test.each(Object.entries(ATOMIC_OPERATIONS))(
  '%s rejects and changes nothing, whichever statement fails',
  async (_, operation) => {
    const context = await openFailingContext();
    const expectedJson = JSON.stringify(earlier.tables);
    let outcome = await context.runWithFailure(operation, 0);
    for (let failureIndex = 1; outcome.sql; failureIndex += 1) {
      const isUnchanged = JSON.stringify(await readAllTables(context)) === expectedJson;
      expect({ ...outcome, isUnchanged }).toEqual({ sql: outcome.sql, isRejected: true, isUnchanged: true });
      outcome = await context.runWithFailure(operation, failureIndex);
    }
    // The last run had no failure.
    expect(outcome.isRejected).toBe(false);
    await context.database.close();
  },
);

test.each(Object.entries(REPLACING_OPERATIONS))(
  '%s rejects and changes nothing, or is complete at the next launch',
  async (_, operation) => {
    const completed = await inspectAfter(operation);
    const outcomes = await failEachStatement(operation, ({ databasePath }) =>
      inspectNextLaunch(databasePath),
    );
    expect(new Set(outcomes.map(({ isRejected }) => isRejected))).toEqual(new Set([true, false]));
    for (const { sql, isRejected, tables } of outcomes) {
      expect({ sql, tables }).toEqual({ sql, tables: isRejected ? earlier.tables : completed.tables });
    }
  },
);

describe.each(Object.entries(BATCH_OPERATIONS))('whichever statement of %s fails', (_, operation) => {
  let completed;
  let outcomes;

  async function inspectNextLaunchAndRetry(context) {
    const nextLaunch = await inspectNextLaunch(context.databasePath);
    await operation(context).finally(context.fileAccess.deleteAllFiles);
    return { ...nextLaunch, activitiesAfterRetry: listRecordedActivities(await readAllTables(context)) };
  }

  beforeAll(async () => {
    completed = await inspectAfter(operation);
    outcomes = await failEachStatement(operation, inspectNextLaunchAndRetry);
  }, 240_000);

  test('the failure is reported', () => {
    expect(outcomes.length).toBeGreaterThan(50);
    expect(outcomes.filter(({ isRejected }) => !isRejected).map(({ sql }) => sql)).toEqual([]);
  });

  test('each stored activity is whole', () => {
    const wholeActivities = [...earlier.activities, ...completed.activities];
    for (const { activities } of outcomes)
      expect(wholeActivities).toEqual(expect.arrayContaining(activities));
  });

  test('each earlier activity, or its replacement, keeps its notes', () => {
    const expectedActivities = earlier.activities.map(({ startAt, notes }) =>
      expect.objectContaining({ startAt, notes }),
    );
    for (const { activities } of outcomes)
      expect(activities).toEqual(expect.arrayContaining(expectedActivities));
  });

  test('the next launch has the derived data of a computation from scratch', () => {
    for (const { derived } of outcomes) expect(derived.stored).toEqual(derived.recomputed);
  });

  test('a retry stores the activities of a run without a failure', () => {
    for (const { activitiesAfterRetry } of outcomes)
      expect(activitiesAfterRetry).toEqual(completed.activities);
  });
});

describe('a database at its max_page_count', () => {
  const files = { 'long.fit': buildRideFile(5, { durationSec: 3600 }) };
  let context;

  function setMaxPageCount(pageCount) {
    return context.database.runRead((connection) =>
      connection.execAsync(`PRAGMA max_page_count = ${pageCount}`),
    );
  }

  beforeEach(async () => {
    context = await startApp(createLaunchAdapters(copyAthleteDatabase()));
    // SQLite raises a lower value to the current page count.
    await setMaxPageCount(1);
  });
  afterEach(() => Promise.all([context.database.close(), context.fileAccess.deleteAllFiles()]));

  test('fails an import with SQLITE_FULL and changes nothing', async () => {
    const report = await importBytes(context, files);
    expect(report).toMatchObject({ status: 'storageFailed', storageError: { code: 'SQLITE_FULL' } });
    expect(await readAllTables(context)).toEqual(earlier.tables);
  });

  test('takes the same import once there is space', async () => {
    await importBytes(context, files);
    await setMaxPageCount(10_000);
    expect((await importBytes(context, files)).results).toMatchObject([{ status: 'saved' }]);
  });
});
