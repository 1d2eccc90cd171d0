import { buildHistory, buildStravaExport, GPX_TEXT } from '../../test/archive/buildExports';
import { buildZipFile } from '../../test/archive/buildZipFile';
import { buildRideFile, buildTriathlonFile, corruptBytes } from '../../test/archive/importFixtures';
import { captureScreen } from '../support/captureScreen';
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

async function captureWhenVisible(page, app, text, name) {
  await expect(app.getByText(text)).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, name);
}

test.beforeEach(({ app }) => app.openOnboarded());

test('an import that runs and is stopped', async ({ app, page }) => {
  await holdImportAtFile(page, 5);
  await importFiles(page, app, MIXED_FILES);
  await captureWhenVisible(page, app, 'Importing 6 of 8', 'import-running');
  await app.tapButton('Back');
  await captureWhenVisible(page, app, 'Stop importing?', 'import-leave');
  await app.tapButton('Keep importing');
  await app.tapButton('Stop');
  await page.evaluate(() => globalThis.resumeImport());
  await captureWhenVisible(page, app, 'Import stopped', 'import-stopped');
});

test('an import that is interrupted and repeated', async ({ app, page }) => {
  await holdImportAtFile(page, 2);
  await importFiles(page, app, MIXED_FILES);
  await expect(app.getByText('Importing 2 of 8')).toBeVisible();
  await app.open();
  await captureWhenVisible(page, app, 'Your import was interrupted', 'import-interrupted');
  await app.tapButton('Not now');
  await importFiles(page, app, MIXED_FILES);
  await captureWhenVisible(page, app, 'Import finished', 'import-results');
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
  await captureWhenVisible(page, app, 'FTP in your files', 'import-export');
  await app.tapButton('Review FTP history');
  await captureWhenVisible(page, app, 'Add to your FTP history?', 'import-ftp');
});

test('an archive without activities', async ({ app, page }) => {
  await importFiles(page, app, { 'documents.zip': buildZipFile([{ path: 'notes.txt', bytes: 'Notes' }]) });
  await captureWhenVisible(page, app, 'Nothing new imported', 'import-nothing');
});

test('an import that cannot be saved', async ({ app, page }) => {
  // A rejected hash takes the same path as a failed write.
  await page.evaluate(() => {
    crypto.subtle.digest = () => Promise.reject(new Error('Injected failure'));
  });
  await importFiles(page, app, MIXED_FILES);
  await captureWhenVisible(page, app, 'Couldn’t save to this phone', 'import-storage-failed');
});
