import { deflateRawSync, gzipSync } from 'node:zlib';
import * as fc from 'fast-check';
import { buildZipFile } from '../../../test/archive/buildZipFile';
import {
  buildRideFile,
  importBytes,
  listOutcomes,
  writePickedFiles,
} from '../../../test/archive/importFixtures';
import { setUpTestContext } from '../../../test/setUpTestContext';
import { listZipEntries } from './archive/zipDirectory';
import { IMPORT_ERROR_MESSAGES } from './importErrors';

const MB = 1024 * 1024;
const context = setUpTestContext();
const RIDE = { path: 'ride.fit', bytes: buildRideFile(5) };

function padRide(byteCount) {
  return Buffer.concat([RIDE.bytes], byteCount);
}

function nestArchive(depth) {
  return buildZipFile([depth === 0 ? RIDE : { path: `level${depth}.zip`, bytes: nestArchive(depth - 1) }]);
}

function buildEmptyEntries(count) {
  return [{ path: 'empty', isStored: true, repeatCount: count }];
}

async function importFile(bytes) {
  return listOutcomes(await importBytes(context, { file: bytes }));
}

test('two levels of nesting are read', async () => {
  expect(await importFile(nestArchive(2))).toEqual([['ride.fit', 'saved']]);
});

test('a third level of nesting is refused', async () => {
  expect(await importFile(nestArchive(3))).toEqual([
    ['level1.zip', 'Archive is nested more than two levels deep'],
  ]);
});

test.each([true, false])('all 70,000 entries are listed when isZip64 is %s', async (isZip64) => {
  const [{ uri }] = writePickedFiles(context, { file: buildZipFile(buildEmptyEntries(70_000), { isZip64 }) });
  const reader = await context.fileAccess.openReader(uri);
  const entries = await listZipEntries(reader, { maxEntryCount: 200_000, passCheckpoint: () => {} });
  expect(entries).toHaveLength(70_000);
  await reader.close();
});

test('an archive of 200,001 entries is refused before any is imported', async () => {
  const archive = buildZipFile([RIDE, ...buildEmptyEntries(200_000)], { isZip64: true });
  expect(await importFile(archive)).toEqual([['file', 'Archive holds more than 200,000 files']]);
});

test('an entry over 50 MB fails alone', async () => {
  const archive = buildZipFile([{ path: 'large.fit', bytes: padRide(50 * MB + 1) }, RIDE]);
  expect(await importFile(archive)).toEqual([
    ['large.fit', 'File is larger than 50 MB'],
    ['ride.fit', 'saved'],
  ]);
});

test('a gzip file that expands past 50 MB is refused', async () => {
  expect(await importFile(gzipSync(padRide(60 * MB)))).toEqual([['file', 'File is larger than 50 MB']]);
});

test('an archive is abandoned once it has expanded far beyond its size', async () => {
  const bytes = gzipSync(padRide(60 * MB));
  const outcomes = await importFile(buildZipFile(Array(100).fill({ path: 'bomb.fit.gz', bytes })));
  expect(outcomes.length).toBeLessThan(5);
  expect(outcomes.at(-1)).toEqual(['file', 'Archive unpacks to far more data than an export holds']);
});

test('a large bomb is abandoned at its second entry, whatever precedes it', async () => {
  const photo = { path: 'photo.jpg', bytes: Buffer.alloc(10 * MB), isStored: true };
  const bomb = { path: 'bomb.fit', bytes: padRide(45 * MB) };
  const outcomes = await importFile(buildZipFile([photo, bomb, bomb, bomb]));
  expect(outcomes.map(([fileName]) => fileName)).toEqual(['bomb.fit', 'file']);
  expect(outcomes[1][1]).toBe('Archive unpacks to far more data than an export holds');
});

test('a nested archive that declares 4 GB is refused before it is written', async () => {
  const createTemporaryFile = jest.spyOn(context.fileAccess, 'createTemporaryFile');
  const archive = buildZipFile([{ path: 'bomb.zip', bytes: nestArchive(0), overrides: { size: 4000 * MB } }]);
  expect(await importFile(archive)).toEqual([
    ['file', 'Archive unpacks to far more data than an export holds'],
  ]);
  expect(createTemporaryFile).not.toHaveBeenCalled();
});

test('an entry with 20 MB of data after its DEFLATE stream fails', async () => {
  const data = Buffer.concat([deflateRawSync(RIDE.bytes), Buffer.alloc(20 * MB)]);
  expect(await importFile(buildZipFile([{ ...RIDE, data }]))).toEqual([['ride.fit', 'Could not read file']]);
});

describe.each([
  ['gzip', gzipSync(RIDE.bytes)],
  ['ZIP', buildZipFile([RIDE, { path: 'b.fit.gz', bytes: gzipSync(RIDE.bytes), isStored: true }])],
  [
    'nested ZIP64',
    buildZipFile([{ path: 'a.zip', bytes: nestArchive(0), isStored: true }], { isZip64: true }),
  ],
])('a damaged %s file ends in named errors or the intact ride', (_, original) => {
  const offsetArbitrary = fc.nat(original.length - 1);
  const parameters = { seed: 5, numRuns: 150 };

  async function expectNamedOutcomes(bytes) {
    const { status, results } = await importBytes(context, { file: bytes });
    expect(status).toBe('finished');
    expect(results).not.toEqual([]);
    for (const { error, activities } of results) {
      if (error) expect(Object.values(IMPORT_ERROR_MESSAGES)).toContain(error);
      else expect(activities).toMatchObject([{ movingSec: 120, avgPowerW: 200 }]);
    }
    expect(context.fileAccess.listTemporaryFiles()).toEqual([]);
  }

  test('when truncated', () =>
    fc.assert(
      fc.asyncProperty(offsetArbitrary, (length) => expectNamedOutcomes(original.subarray(0, length))),
      parameters,
    ));

  test('when bytes are overwritten', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(offsetArbitrary, fc.nat(255)), { minLength: 1, maxLength: 4 }),
        (mutations) => {
          const bytes = Uint8Array.from(original);
          for (const [offset, value] of mutations) bytes[offset] = value;
          return expectNamedOutcomes(bytes);
        },
      ),
      parameters,
    ));
});
