import { PNG } from 'pngjs';
import { openActivity, shareCardImage } from './support/activitySteps';
import { expect, test } from './support/fixtures';

async function shareRide(app, page, themeName) {
  await app.openOnboarded();
  await app.addActivities({ avgPowerW: 250, distanceM: 32_000 });
  await openActivity(app, /^Morning ride/);
  await app.tapButton('Share card');
  await page.getByRole('radio', { name: themeName }).tap();
  return PNG.sync.read((await shareCardImage(app, page)).bytes);
}

/** Returns the fraction of the image's pixels that have exactly the opaque colour `hexColor`. */
function measureColorShare({ data, width, height }, hexColor) {
  const expectedPixel = parseInt(`${hexColor.slice(1)}FF`, 16);
  let pixelCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    if (data.readUInt32BE(offset) === expectedPixel) pixelCount += 1;
  }
  return pixelCount / (width * height);
}

test('acceptance check 10: the light card is shared as a light PNG from the dark app', async ({
  app,
  page,
}) => {
  const image = await shareRide(app, page, 'Light');
  expect([image.width, image.height]).toEqual([1080, 1350]);
  expect(measureColorShare(image, '#F5FBF9')).toBeGreaterThan(0.3);
  expect(measureColorShare(image, '#0D1F2D')).toBeGreaterThan(0.01);
});

test.describe('in the light app at a fractional pixel ratio', () => {
  test.use({ colorScheme: 'light', deviceScaleFactor: 2.625 });

  test('the dark card is shared as a dark PNG of the same size', async ({ app, page }) => {
    const image = await shareRide(app, page, 'Dark');
    expect([image.width, image.height]).toEqual([1080, 1350]);
    expect(measureColorShare(image, '#0A1628')).toBeGreaterThan(0.3);
    expect(measureColorShare(image, '#FFFFFF')).toBeGreaterThan(0.01);
  });
});
