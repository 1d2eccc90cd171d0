import { buildHistory, buildStravaExport, GPX_TEXT } from '../../test/archive/buildExports';
import { buildZipFile } from '../../test/archive/buildZipFile';
import { buildRideFile, buildTriathlonFile, corruptBytes } from '../../test/archive/importFixtures';
import { captureState } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { importFiles } from '../support/pickFiles';

const MIXED_FILES = {
  '2027-01-10-090102.fit': buildRideFile(10, { sport: 'run', durationSec: 4365, powerW: null, hr: 148 }),
  'triathlon.fit': buildTriathlonFile(),
  'route.gpx': GPX_TEXT,
  '2027-01-09-081455.fit': buildRideFile(9, { durationSec: 5532, hr: 141 }),
  'Morning_Ride.fit': buildRideFile(9, { durationSec: 5500, powerW: null, hr: 141 }),
  '2027-01-06-170211.fit': buildRideFile(6),
  'Saturday club ride with a very long name from the bike computer.fit': corruptBytes(buildRideFile(2)),
  '2027-01-05-181530.fit': buildRideFile(5, { durationSec: 2700 }),
};

/** Holds the import before FIT file number `fileNumber`, until the page's `resumeImport` is called. */
function holdImportAtFile(page, fileNumber) {
  return page.evaluate((heldNumber) => {
    const digest = crypto.subtle.digest.bind(crypto.subtle);
    const resumption = new Promise((resolve) => (globalThis.resumeImport = resolve));
    let digestCount = 0;
    crypto.subtle.digest = async (...parameters) => {
      digestCount += 1;
      // The delay lets every file pass a checkpoint, and the import last long enough for an estimate.
      await (digestCount === heldNumber ? resumption : new Promise((resolve) => setTimeout(resolve, 800)));
      return digest(...parameters);
    };
  }, fileNumber);
}

test.beforeEach(({ app }) => app.openOnboarded());

test('an import that runs and is stopped', async ({ app, page }) => {
  await holdImportAtFile(page, 5);
  await importFiles(page, app, MIXED_FILES);
  await captureState({ app, page }, 'import-running', 'Importing 6 of 8');
  await app.tapButton('Back');
  await captureState({ app, page }, 'import-leave', 'Stop importing?');
  await app.tapButton('Keep importing');
  await app.tapButton('Stop');
  await page.evaluate(() => globalThis.resumeImport());
  await captureState({ app, page }, 'import-stopped', 'Import stopped');
});

test('an import that is interrupted and repeated', async ({ app, page }) => {
  await holdImportAtFile(page, 2);
  await importFiles(page, app, MIXED_FILES);
  await expect(app.getByText('Importing 2 of 8')).toBeVisible();
  await app.open();
  await captureState({ app, page }, 'import-interrupted', 'Your import was interrupted');
  await app.tapButton('Not now');
  await importFiles(page, app, MIXED_FILES);
  await captureState({ app, page }, 'import-results', 'Import finished');
});

test('an export with recorded FTP values', async ({ app, page }) => {
  const getFtp = (index) => 215 + 12 * Math.floor(index / 8);
  const history = buildHistory({
    count: 24,
    firstStart: new Date(2025, 2, 1, 9),
    intervalDays: 25,
    durationSec: 1800,
    getFtp,
  });
  await importFiles(page, app, { 'export.zip': buildStravaExport(history) });
  await app.getByText('Import finished').waitFor({ timeout: 60_000 });
  await captureState({ app, page }, 'import-export', 'FTP in your files');
  await app.tapButton('Review FTP history');
  await captureState({ app, page }, 'import-ftp', 'Add to your FTP history?');
});

test('an archive without activities', async ({ app, page }) => {
  await importFiles(page, app, { 'documents.zip': buildZipFile([{ path: 'notes.txt', bytes: 'Notes' }]) });
  await captureState({ app, page }, 'import-nothing', 'Nothing new imported');
});

test('an import that cannot be saved', async ({ app, page }) => {
  // A rejected hash takes the same path as a failed write.
  await page.evaluate(() => {
    crypto.subtle.digest = () => Promise.reject(new Error('Injected failure'));
  });
  await importFiles(page, app, MIXED_FILES);
  await captureState({ app, page }, 'import-storage-failed', 'Couldn’t save to this phone');
});
