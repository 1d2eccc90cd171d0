import { deflateRawSync, gzipSync } from 'node:zlib';
import { buildStravaExport } from '../../../test/archive/buildExports';
import { buildZipFile } from '../../../test/archive/buildZipFile';
import { buildRideFile, corruptBytes, importBytes, listOutcomes } from '../../../test/archive/importFixtures';
import { setUpTestContext } from '../../../test/setUpTestContext';
import { buildFitFile } from '../../../test/fit/buildFitFile';

const context = setUpTestContext();
const RIDE = { path: 'ride.fit', bytes: buildRideFile(5) };

function importZip(entries, options) {
  return importBytes(context, { 'export.zip': buildZipFile(entries, options) });
}

test('a ZIP of a valid file, a corrupt file and a .fit.gz gives 2 imported and 1 failed', async () => {
  const report = await importZip([
    RIDE,
    { path: 'corrupt.fit', bytes: corruptBytes(buildRideFile(6)) },
    { path: 'third.fit.gz', bytes: gzipSync(buildRideFile(7)) },
  ]);
  expect(report.counts).toEqual({ saved: 2, duplicate: 0, failed: 1, skipped: 0 });
});

test.each([
  ['data descriptors', { hasDataDescriptors: true }],
  ['ZIP64 records', { isZip64: true }],
  ['a comment that imitates an end record', { comment: `PK\x05\x06${'x'.repeat(30)}` }],
])('stored and deflated nested archives with %s are read', async (_, options) => {
  const buildPart = (day, isStored) => ({
    path: `${day}.zip`,
    isStored,
    bytes: buildZipFile([{ path: `${day}.fit`, bytes: buildRideFile(day), isStored }], options),
  });
  const report = await importZip([buildPart(5, true), buildPart(6, false)], options);
  expect(listOutcomes(report)).toEqual([
    ['5.fit', 'saved'],
    ['6.fit', 'saved'],
  ]);
  expect(context.fileAccess.listTemporaryFiles()).toEqual([]);
});

test.each([
  ['two members', [gzipSync(RIDE.bytes.subarray(0, 500)), gzipSync(RIDE.bytes.subarray(500))]],
  ['512 bytes of padding', [gzipSync(RIDE.bytes), Buffer.alloc(512)]],
])('a gzip file with %s is imported', async (_, parts) => {
  const report = await importBytes(context, { 'ride.fit.gz': Buffer.concat(parts) });
  expect(listOutcomes(report)).toEqual([['ride.fit.gz', 'saved']]);
});

test('a gzipped file is a duplicate of its plain form', async () => {
  const report = await importBytes(context, { 'a.fit': RIDE.bytes, 'a.fit.gz': gzipSync(RIDE.bytes) });
  expect(report.results[1]).toMatchObject({ status: 'duplicate', duplicateKind: 'sameFile' });
});

test.each([
  ['ACTIVITY/B1A80000.FIT', 'B1A80000.FIT'],
  ['Läufe/Zürich.fit', 'Zürich.fit'],
  ['GARMIN\\ride.fit', 'ride.fit'],
])('the entry %s is imported as %s', async (path, expectedName) => {
  expect(listOutcomes(await importZip([{ ...RIDE, path }]))).toEqual([[expectedName, 'saved']]);
});

test('an entry that starts with 2 KB of empty DEFLATE blocks is read', async () => {
  const emptyBlocks = Buffer.from('000000ffff'.repeat(400), 'hex');
  const data = Buffer.concat([emptyBlocks, deflateRawSync(RIDE.bytes)]);
  expect(listOutcomes(await importZip([{ ...RIDE, data }]))).toEqual([['ride.fit', 'saved']]);
});

test('the path of a nested archive never reaches the file system', async () => {
  const createTemporaryFile = jest.spyOn(context.fileAccess, 'createTemporaryFile');
  await importZip([{ path: '../../part.zip', bytes: buildZipFile([RIDE]) }]);
  expect(createTemporaryFile.mock.calls).toEqual([['nested.zip']]);
});

test('__MACOSX entries are skipped, and directories are not counted', async () => {
  const sidecar = { path: '__MACOSX/._ride.fit', bytes: '\x00\x05\x16\x07Mac OS X        ' };
  const report = await importZip([{ path: '__MACOSX/' }, sidecar, RIDE]);
  expect(report.counts).toEqual({ saved: 1, duplicate: 0, failed: 0, skipped: 1 });
});

test('a monitoring file is skipped before it is hashed or parsed', async () => {
  const computeSha256 = jest.spyOn(context.hash, 'computeSha256');
  const report = await importZip([{ path: 'm.fit', bytes: buildFitFile({ fileType: 'monitoring' }) }, RIDE]);
  expect(report.counts.skipped).toBe(1);
  expect(computeSha256).toHaveBeenCalledTimes(1);
});

test('an activity that is chained after a settings file is imported', async () => {
  const bytes = Buffer.concat([buildFitFile({ fileType: 'settings' }), RIDE.bytes]);
  expect(listOutcomes(await importZip([{ path: 'chained.fit', bytes }]))).toEqual([['chained.fit', 'saved']]);
});

test('GPX and TCX activities are counted, and routes are not', async () => {
  const report = await importBytes(context, { 'strava.zip': buildStravaExport([RIDE.bytes]) });
  expect(report).toMatchObject({ xmlActivityCount: 2, counts: { saved: 1, skipped: 5 } });
});

test.each([
  ['no entries', []],
  ['only a document', [{ path: 'readme.txt', bytes: 'No activities here' }]],
])('an archive with %s says that it holds no activities', async (_, entries) => {
  expect(listOutcomes(await importZip(entries))).toEqual([
    ['export.zip', 'No FIT activities found in this archive'],
  ]);
});

test.each([
  ['is encrypted', { overrides: { flags: 1 } }, 'File is protected by a password'],
  ['uses LZMA', { overrides: { method: 14 } }, 'File uses an unsupported type of compression'],
  ['has a wrong CRC', { overrides: { crc: 1 } }, 'Could not read file'],
  ['declares too small a size', { overrides: { size: 100 } }, 'Could not read file'],
  ['declares too large a size', { overrides: { size: 1_000_000 } }, 'Could not read file'],
  ['has no local header', { overrides: { headerOffset: 1 } }, 'Could not read file'],
  ['is named .FIT but holds text', { bytes: 'This is not a FIT file' }, 'Not a FIT file'],
])('an entry that %s fails alone', async (_, entry, expectedError) => {
  const report = await importZip([{ path: 'BAD.FIT', bytes: buildRideFile(4), ...entry }, RIDE]);
  expect(listOutcomes(report)).toEqual([
    ['BAD.FIT', expectedError],
    ['ride.fit', 'saved'],
  ]);
});

test('a truncated nested archive fails alone', async () => {
  const report = await importZip([{ path: 'part.zip', bytes: buildZipFile([RIDE]).subarray(0, -10) }, RIDE]);
  expect(listOutcomes(report)).toEqual([
    ['part.zip', 'Archive is damaged or incomplete. Try downloading it again'],
    ['ride.fit', 'saved'],
  ]);
});

test('a nested archive that cannot be written reports storage, not damage', async () => {
  const file = await context.fileAccess.createTemporaryFile('nested.zip');
  jest.spyOn(file, 'append').mockRejectedValue(new Error('ENOSPC'));
  jest.spyOn(context.fileAccess, 'createTemporaryFile').mockResolvedValue(file);
  const report = await importZip([{ path: 'part.zip', bytes: buildZipFile([RIDE]) }]);
  expect(report.results[0].error).toMatch(/free storage/);
  expect(context.fileAccess.listTemporaryFiles()).toEqual([]);
});
