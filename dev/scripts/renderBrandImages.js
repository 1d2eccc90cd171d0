// Renders the app icons and splash images from assets/images/mark.svg.
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { findChromium } = require('./findChromium');

const IMAGE_DIRECTORY = path.join(__dirname, '../../assets/images');
const PINK = '#FF5C93';
const TEAL = '#22708A';
const NAVY_GRADIENT = 'radial-gradient(circle at 80% 18%, #2A2F58, #0A1628 78%)';

// markRatio is the mark's share of the image width. Android masks an adaptive icon to a circle as
// small as 61% of its width, and a splash image to 67%, so those marks stay inside that circle.
const IMAGES = [
  { fileName: 'icon.png', markRatio: 0.64, color: PINK, background: NAVY_GRADIENT },
  { fileName: 'icon-ios-dark.png', markRatio: 0.64, color: PINK },
  { fileName: 'icon-ios-tinted.png', markRatio: 0.64, color: 'white', background: 'black' },
  { fileName: 'icon-android-foreground.png', markRatio: 0.43, color: PINK },
  { fileName: 'icon-android-monochrome.png', markRatio: 0.43, color: 'white' },
  { fileName: 'splash-dark.png', markRatio: 0.8, color: PINK },
  { fileName: 'splash-light.png', markRatio: 0.8, color: TEAL },
  { fileName: 'favicon.png', markRatio: 0.76, color: PINK, background: NAVY_GRADIENT, sizePx: 96 },
];

async function renderImage(
  page,
  markSvg,
  { fileName, markRatio, color, background = 'none', sizePx = 1024 },
) {
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
      <div style="display: grid; width: ${markRatio * sizePx}px; color: ${color}">${markSvg}</div>
    </body>`);
  await page.screenshot({
    path: path.join(IMAGE_DIRECTORY, fileName),
    omitBackground: background === 'none',
  });
}

async function renderBrandImages() {
  const markSvg = fs.readFileSync(path.join(IMAGE_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) await renderImage(page, markSvg, image);
  } finally {
    await browser.close();
  }
}

renderBrandImages();
