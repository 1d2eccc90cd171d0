import { pathToFileURL } from 'node:url';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildStravaExport, GPX_TEXT } from '../../test/archive/buildExports';
import { buildRideFile, buildTriathlonFile, writePickedFiles } from '../../test/archive/importFixtures';
import { readTable } from '../../test/createTestContext';
import { pressButton } from '../../test/formActions';
import { renderOnboardedApp } from '../../test/renderApp';

const TWO_RIDES = { 'a.fit': buildRideFile(5), 'b.fit': buildRideFile(6) };
let context;

beforeEach(async () => {
  context = await renderOnboardedApp();
});
afterEach(() => context.fileAccess.deleteAllFiles());

async function pickFiles(bytesByName) {
  context.fileAccess.queuePickedFiles(writePickedFiles(context, bytesByName));
  await userEvent.press(screen.getByLabelText('Activities'));
  await pressButton('Import .fit');
}

async function importFiles(bytesByName) {
  await pickFiles(bytesByName);
  await screen.findByRole('button', { name: 'Done' });
}

/** Starts importing TWO_RIDES and holds the first before its parse. Resolves the function that releases it. */
async function startHeldImport() {
  const { computeSha256 } = context.hash;
  let releaseHash;
  jest.spyOn(context.hash, 'computeSha256').mockImplementationOnce(
    (bytes) =>
      new Promise((resolve) => {
        releaseHash = () => resolve(computeSha256(bytes));
      }),
  );
  await pickFiles(TWO_RIDES);
  await waitFor(() => expect(context.hash.computeSha256).toHaveBeenCalled());
  return releaseHash;
}

test('each result has its reason', async () => {
  await importFiles({
    'ride.fit': buildRideFile(5, { durationSec: 3600 }),
    'copy.fit': buildRideFile(5, { durationSec: 3600 }),
    'triathlon.fit': buildTriathlonFile(),
    'route.gpx': GPX_TEXT,
  });
  expect(screen.getByText('Ride · 5 Jan · 1:00:00 · 64 TSS')).toBeOnTheScreen();
  expect(screen.getByText('Same ride as 5 Jan, 10:00 Already imported')).toBeOnTheScreen();
  expect(screen.getByText('Swim, ride and run · 3 Jan · 39 TSS')).toBeOnTheScreen();
  expect(screen.getByText('Not a FIT file')).toBeOnTheScreen();
});

test('a file that replaces a poorer recording is a duplicate that says which was kept', async () => {
  await importFiles({ 'watch.fit': buildRideFile(5, { powerW: null }), 'bike.fit': buildRideFile(5) });
  expect(
    screen.getByLabelText(/^bike.fit, Duplicate, .*This file is richer, so it was kept/),
  ).toBeOnTheScreen();
});

test('one picked file with one activity opens its detail', async () => {
  await pickFiles({ 'ride.fit': buildRideFile(5) });
  expect(await screen.findByRole('heading', { name: 'Morning ride' })).toBeOnTheScreen();
});

test('an export says how many GPX or TCX activities were left out', async () => {
  await importFiles({ 'strava.zip': buildStravaExport([buildRideFile(5)]) });
  expect(screen.getByText('2 GPX or TCX activities left out')).toBeOnTheScreen();
});

test('a running import shows the current and the waiting file', async () => {
  const releaseHash = await startHeldImport();
  expect(screen.getByRole('heading', { name: 'Importing 1 of 2' })).toBeOnTheScreen();
  expect(screen.getByLabelText('a.fit, Reading…')).toBeOnTheScreen();
  expect(screen.getByLabelText('b.fit, Waiting')).toBeOnTheScreen();
  releaseHash();
  await screen.findByText('Import finished');
});

test('Stop ends the import after the current file', async () => {
  const releaseHash = await startHeldImport();
  await pressButton('Stop');
  releaseHash();
  expect(await screen.findByText('Import stopped')).toBeOnTheScreen();
  expect(screen.getByLabelText('Imported: 1')).toBeOnTheScreen();
});

test('Back during an import asks, then stops it and leaves', async () => {
  const releaseHash = await startHeldImport();
  await pressButton('Back');
  await pressButton('Stop and leave');
  releaseHash();
  expect(await screen.findByText('Morning ride')).toBeOnTheScreen();
  expect(await readTable(context, 'Activity')).toHaveLength(1);
});

test('a file opened during an import joins it', async () => {
  const releaseHash = await startHeldImport();
  const [{ uri }] = writePickedFiles(context, { 'opened.fit': buildRideFile(7) });
  await act(async () => context.incomingUrls.openUrl(pathToFileURL(uri).href));
  await screen.findByText('Importing 1 of 3');
  releaseHash();
  expect(await screen.findByLabelText('Imported: 3')).toBeOnTheScreen();
});

test('a database failure is reported as a storage problem', async () => {
  await context.database.runRead((connection) =>
    connection.execAsync(
      "CREATE TRIGGER FullDisk BEFORE INSERT ON Activity BEGIN SELECT raise(ABORT, 'disk is full'); END",
    ),
  );
  await importFiles(TWO_RIDES);
  expect(screen.getByText('Couldn’t save to this phone')).toBeOnTheScreen();
  expect(screen.getByLabelText('Failed: 0')).toBeOnTheScreen();
});

describe('when the rides record an FTP of 220 W', () => {
  const readFtpValues = async () => (await readTable(context, 'Threshold')).map(({ ftpW }) => ftpW);

  beforeEach(async () => {
    await importFiles({ 'a.fit': buildRideFile(5, { ftpW: 220 }), 'b.fit': buildRideFile(6, { ftpW: 220 }) });
    await pressButton('Review FTP history');
  });

  test('declining the offer changes no threshold', async () => {
    await pressButton('Not now');
    expect(await readFtpValues()).toEqual([250]);
  });

  test('accepting the offer adds the selected thresholds', async () => {
    await userEvent.press(screen.getByRole('checkbox', { name: /The FTP you entered/ }));
    await pressButton('Add 1 threshold');
    await screen.findByText('1 threshold added');
    expect(await readFtpValues()).toEqual([250, 220]);
  });
});
