import { buildGarminExport, buildHistory, GPX_TEXT } from '../test/archive/buildExports';
import { buildRideFile } from '../test/archive/importFixtures';
import { expect, test } from './support/fixtures';
import { importFiles, pickFiles } from './support/pickFiles';

const HOUR_RIDE = {
  'ride.fit': buildRideFile(11, {
    durationSec: 3600,
    powerW: (second) => 120 + (second % 600) / 3,
    hr: (second) => 125 + Math.floor((second % 600) / 12),
  }),
};

/** Sums the five "m:ss" times that the zone rows of `kindLabel` show. */
async function sumZoneSeconds(app, kindLabel) {
  const rows = app.getByLabel(new RegExp(`^${kindLabel} .*: \\d+:\\d\\d, \\d+%$`));
  await expect(rows).toHaveCount(5);
  const labels = await rows.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
  return labels
    .map((label) => label.match(/(\d+):(\d\d),/))
    .reduce((total, [, minutes, seconds]) => total + minutes * 60 + Number(seconds), 0);
}

async function importHourRide(page, app) {
  await importFiles(page, app, HOUR_RIDE);
  await expect(app.getByText('Power zones')).toBeVisible();
}

async function expectActivitiesTab(page) {
  await expect(page.getByRole('heading', { name: 'Activities', exact: true })).toBeVisible();
}

test.beforeEach(({ app }) => app.openOnboarded());

test('acceptance check 4: a ride opens with both zone charts, which sum to the moving time', async ({
  app,
  page,
}) => {
  await importHourRide(page, app);
  await expect(app.getByLabel('Moving time: 1:00:00')).toBeVisible();
  expect(await sumZoneSeconds(app, 'Power')).toBe(3600);
  expect(await sumZoneSeconds(app, 'Heart rate')).toBe(3600);
});

test('acceptance check 5: the same file again gives 1 duplicate and 0 imported', async ({ app, page }) => {
  await importHourRide(page, app);
  await app.tapButton('Back');
  await importFiles(page, app, HOUR_RIDE);
  await expect(app.getByLabel('Duplicate: 1')).toBeVisible();
  await expect(app.getByLabel('Imported: 0')).toBeVisible();
});

test('acceptance check 6: a .gpx file fails with "Not a FIT file" and adds nothing', async ({
  app,
  page,
}) => {
  await importFiles(page, app, { 'route.gpx': GPX_TEXT });
  await expect(app.getByText('Not a FIT file')).toBeVisible();
  await app.tapButton('Done');
  await expect(app.getByText('No activities yet')).toBeVisible();
});

test('Back from the only imported activity leads to Activities, also when Today began it', async ({
  app,
  page,
}) => {
  await pickFiles(page, () => app.tapButton('Import .fit'), HOUR_RIDE);
  await expect(app.getByText('Power zones')).toBeVisible();
  await app.tapButton('Back');
  await expectActivitiesTab(page);
  await expect(app.getByText('Morning ride')).toBeVisible();
});

test('a result opens its activity, and Back returns to the results', async ({ app, page }) => {
  await importFiles(page, app, { ...HOUR_RIDE, 'route.gpx': GPX_TEXT });
  await app.tapButton(/^ride\.fit, Imported/);
  await expect(app.getByText('Power zones')).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getByText('Import finished')).toBeVisible();
});

test('an export that a reload interrupts is reported, and can be completed', async ({ app, page }) => {
  const history = buildHistory({
    count: 60,
    firstStart: new Date(2026, 0, 1, 9),
    intervalDays: 2,
    durationSec: 600,
  });
  const exportFile = { 'garmin.zip': buildGarminExport(history) };
  await importFiles(page, app, exportFile);
  await expect(app.getByLabel(/^Imported: [1-9]/)).toBeVisible();
  await app.open();
  await expect(app.getByText('Your import was interrupted')).toBeVisible();
  await pickFiles(page, () => app.tapButton('Choose files'), exportFile);
  await expect(app.getByText('Import finished')).toBeVisible({ timeout: 90_000 });
  await expect(app.getByLabel(/^Duplicates?: [1-9]/)).toBeVisible();
  await expect(app.getByLabel('Failed: 0')).toBeVisible();
});
