import { buildZipFile } from '../../../test/archive/buildZipFile';
import { buildRideFile, importBytes } from '../../../test/archive/importFixtures';
import { interruptImport } from '../../../test/archive/interruptImport';
import { setUpTestContext } from '../../../test/setUpTestContext';
import { readTable } from '../../../test/createTestContext';
import { startApp } from '../startApp';
import { dismissInterruptionNotice, loadInterruptedFileName } from './importJobs';

const context = setUpTestContext();
const entries = [6, 7, 8].map((day) => ({ path: `${day}.fit`, bytes: buildRideFile(day) }));
const FILES = {
  'first.fit': buildRideFile(5),
  'export.zip': buildZipFile([{ path: 'part.zip', bytes: buildZipFile(entries) }]),
  'last.fit': buildRideFile(9),
};

async function launchApp() {
  const connection = await context.database.runRead((openConnection) => openConnection);
  await startApp({
    ...context,
    databaseFile: { ...context.databaseFile, openConnection: async () => connection },
  });
}

describe('after an import is killed at the second entry of an archive, the next launch', () => {
  beforeEach(async () => {
    await interruptImport(context, FILES, 3);
    await launchApp();
  });

  test('marks the archive as failed', async () => {
    expect(await readTable(context, 'ImportJob')).toMatchObject([
      { fileName: 'first.fit', status: 'saved' },
      { fileName: 'export.zip', status: 'failed', error: 'Import was interrupted' },
    ]);
  });

  test('computes the load of the saved activities', async () => {
    const trainingDays = (await readTable(context, 'DailyLoad')).filter(({ tss }) => tss > 0);
    expect(trainingDays.map(({ date }) => date)).toEqual(['2027-01-05', '2027-01-06']);
  });

  test('removes the extracted archive', () => {
    expect(context.fileAccess.listTemporaryFiles()).toEqual([]);
  });

  test('keeps a notice until it is dismissed', async () => {
    expect(await loadInterruptedFileName(context)).toBe('export.zip');
    await dismissInterruptionNotice(context);
    await launchApp();
    expect(await loadInterruptedFileName(context)).toBeNull();
  });

  test('lets the same files add only what is missing', async () => {
    expect((await importBytes(context, FILES)).counts).toMatchObject({ saved: 3, duplicate: 2 });
  });
});

test('a finished import leaves no notice', async () => {
  await importBytes(context, FILES);
  await launchApp();
  expect(await loadInterruptedFileName(context)).toBeNull();
});
