import { truncateSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { GPX_TEXT } from '../../../test/archive/buildExports';
import { buildZipFile } from '../../../test/archive/buildZipFile';
import {
  buildRideFile,
  corruptBytes,
  importBytes,
  listOutcomes,
  writePickedFiles,
} from '../../../test/archive/importFixtures';
import { setUpTestContext } from '../../../test/setUpTestContext';
import { readTable } from '../../../test/createTestContext';
import { buildFitFile } from '../../../test/fit/buildFitFile';
import { createImportQueue } from './createImportQueue';

const context = setUpTestContext();
const THREE_RIDES = { 'a.fit': buildRideFile(5), 'b.fit': buildRideFile(6), 'c.fit': buildRideFile(7) };

/** Runs `action` when FIT file number `fileNumber` is hashed, which precedes its parse. */
function runAtFile(fileNumber, action) {
  const { computeSha256 } = context.hash;
  let hashCount = 0;
  context.hash.computeSha256 = (bytes) => {
    hashCount += 1;
    if (hashCount === fileNumber) action();
    return computeSha256(bytes);
  };
}

test('each bad file fails with its own reason, and the file after them is saved', async () => {
  const report = await importBytes(context, {
    'route.gpx': GPX_TEXT,
    'empty.fit': '',
    'corrupt.fit': corruptBytes(buildRideFile(4)),
    'settings.fit': buildFitFile({ fileType: 'settings' }),
    'route.gpx.gz': gzipSync(GPX_TEXT),
    'ride.fit': buildRideFile(5),
  });
  expect(listOutcomes(report)).toEqual([
    ['route.gpx', 'Not a FIT file'],
    ['empty.fit', 'Not a FIT file'],
    ['corrupt.fit', 'Could not read file'],
    ['settings.fit', 'No activity found'],
    ['route.gpx.gz', 'Not a FIT file'],
    ['ride.fit', 'saved'],
  ]);
});

test('files are recognised by their bytes', async () => {
  const report = await importBytes(context, {
    'plain.zip': buildRideFile(5),
    'gzip.txt': gzipSync(buildRideFile(6)),
    'archive.fit': buildZipFile([{ path: 'download', bytes: buildRideFile(7) }]),
  });
  expect(report.counts).toEqual({ saved: 3, duplicate: 0, failed: 0, skipped: 0 });
});

test('a file that cannot be opened fails alone', async () => {
  const files = [
    { uri: '/missing/gone.fit', name: 'gone.fit', size: 1 },
    ...writePickedFiles(context, THREE_RIDES),
  ];
  const report = await createImportQueue(context).addFiles(files);
  expect(report.counts).toMatchObject({ saved: 3, failed: 1 });
  expect(report.results[0].error).toMatch(/^Could not open file/);
});

test('a FIT file over 50 MB is refused after 12 bytes are read', async () => {
  const files = writePickedFiles(context, { 'large.fit': buildRideFile(5) });
  truncateSync(files[0].uri, 50 * 1024 * 1024 + 1);
  const reader = await context.fileAccess.openReader(files[0].uri);
  const readRange = jest.spyOn(reader, 'readRange');
  jest.spyOn(context.fileAccess, 'openReader').mockResolvedValue(reader);
  const report = await createImportQueue(context).addFiles(files);
  expect(listOutcomes(report)).toEqual([['large.fit', 'File is larger than 50 MB']]);
  expect(readRange.mock.calls).toEqual([[0, 12]]);
});

test('a FIT file that the picker reports as over 50 MB is refused without being opened', async () => {
  const openReader = jest.spyOn(context.fileAccess, 'openReader');
  const file = { uri: 'content://downloads/42', name: 'large.fit', size: 50 * 1024 * 1024 + 1 };
  const report = await createImportQueue(context).addFiles([file]);
  expect(listOutcomes(report)).toEqual([['large.fit', 'File is larger than 50 MB']]);
  expect(openReader).not.toHaveBeenCalled();
});

test('DailyLoad is up to date when the import ends', async () => {
  await importBytes(context, { 'ride.fit': buildRideFile(11, { durationSec: 3600, powerW: 250 }) });
  const [firstDay] = await readTable(context, 'DailyLoad');
  expect(firstDay).toMatchObject({ date: '2027-01-11', ctl: expect.closeTo(100 / 42) });
});

test('ImportJob holds only the files of the latest import', async () => {
  await importBytes(context, THREE_RIDES);
  await importBytes(context, { 'a.fit': THREE_RIDES['a.fit'], 'route.gpx': GPX_TEXT });
  expect(await readTable(context, 'ImportJob')).toMatchObject([
    { fileName: 'a.fit', status: 'duplicate', error: null },
    { fileName: 'route.gpx', status: 'failed', error: 'Not a FIT file' },
  ]);
});

test('stop keeps the saved files and their load, and leaves no unfinished job', async () => {
  const queue = createImportQueue(context);
  runAtFile(2, queue.stop);
  const report = await queue.addFiles(writePickedFiles(context, THREE_RIDES));
  expect(report).toMatchObject({ status: 'stopped', counts: { saved: 2, failed: 0 } });
  expect((await readTable(context, 'DailyLoad'))[0].date).toBe('2027-01-05');
  expect((await readTable(context, 'ImportJob')).map(({ status }) => status)).toEqual(['saved', 'saved']);
});

test('stop inside a nested archive removes its temporary file', async () => {
  const entries = Object.entries(THREE_RIDES).map(([path, bytes]) => ({ path, bytes }));
  const archive = buildZipFile([{ path: 'part.zip', bytes: buildZipFile(entries) }]);
  const queue = createImportQueue(context);
  runAtFile(1, queue.stop);
  const report = await queue.addFiles(writePickedFiles(context, { 'export.zip': archive }));
  expect(report).toMatchObject({ status: 'stopped', counts: { saved: 1, failed: 0 } });
  expect(context.fileAccess.listTemporaryFiles()).toEqual([]);
});

test('a database failure inside a nested archive removes its temporary file', async () => {
  const archive = buildZipFile([
    { path: 'part.zip', bytes: buildZipFile([{ path: 'a.fit', bytes: THREE_RIDES['a.fit'] }]) },
  ]);
  runAtFile(1, () =>
    jest.spyOn(context.database, 'runTransaction').mockRejectedValue(new Error('I/O error')),
  );
  const report = await importBytes(context, { 'export.zip': archive });
  expect(report).toMatchObject({ status: 'storageFailed', results: [] });
  expect(context.fileAccess.listTemporaryFiles()).toEqual([]);
});

test('an empty list of files does not block the next import', async () => {
  const queue = createImportQueue(context);
  await queue.addFiles([]);
  const report = await queue.addFiles(writePickedFiles(context, { 'ride.fit': buildRideFile(5) }));
  expect(report.counts.saved).toBe(1);
});

test('files added during an import join its report', async () => {
  const queue = createImportQueue(context);
  runAtFile(1, () => queue.addFiles(writePickedFiles(context, { 'd.fit': buildRideFile(8) })));
  const report = await queue.addFiles(writePickedFiles(context, THREE_RIDES));
  expect(report).toMatchObject({ status: 'finished', counts: { saved: 4 }, fileCount: 4, fraction: 1 });
});

test('the temporary copy of an opened file is removed', async () => {
  const [{ uri }] = writePickedFiles(context, THREE_RIDES);
  const copyUri = await context.fileAccess.copyToTemporaryFile(uri, 'a.fit');
  await createImportQueue(context).addFiles([{ uri: copyUri, name: 'a.fit', size: null }]);
  expect(context.fileAccess.listTemporaryFiles()).toEqual([]);
});

test('a full disk ends the import as a storage failure, and no file is reported as bad', async () => {
  const files = writePickedFiles(context, {
    ...THREE_RIDES,
    'b.fit': buildRideFile(6, { durationSec: 7200 }),
  });
  await context.database.runRead(async (connection) => {
    const { page_count: pageCount } = await connection.getFirstAsync('PRAGMA page_count');
    await connection.execAsync(`PRAGMA max_page_count = ${pageCount + 5}`);
  });
  const report = await createImportQueue(context).addFiles(files);
  expect(report).toMatchObject({ status: 'storageFailed', storageError: { code: 'SQLITE_FULL' } });
  expect(listOutcomes(report)).toEqual([['a.fit', 'saved']]);
  expect(await readTable(context, 'Activity')).toHaveLength(1);
});
