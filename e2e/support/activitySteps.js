// Steps on the Activities tab that browser tests and screenshot scenes share.
import { readFile } from 'node:fs/promises';
import { dragFinger } from './dragFinger';
import { expect } from './fixtures';

const ANY_ROW_NAME = /^\w+ (ride|run|swim|workout), /;
const SWIPE_OFFSET = [-160, 0];

export async function openManualForm(app) {
  await app.openTab('Activities');
  await app.tapButton('Add activity');
  await app.tapButton(/^Add manually/);
}

/** Opens the detail screen of the latest activity whose row matches `rowName`, and waits for all of its cards. */
export async function openActivity(app, rowName = ANY_ROW_NAME) {
  await app.openTab('Activities');
  await app.getByLabel(rowName).first().tap();
  await expect(app.getByLabel('More actions')).toBeVisible();
  await expect(app.getByLabel('Loading')).toHaveCount(0);
}

export async function openEditForm(app, rowName) {
  await openActivity(app, rowName);
  await app.tapButton('More actions');
  await app.tapButton('Edit');
}

/** Scrolls to the end of the list, which grows as it renders, until the row `rowName` is visible. */
export async function scrollToActivity(app, page, rowName) {
  await expect(async () => {
    await page
      .getByTestId('activity-list')
      .evaluate((list) => list.scrollTo({ y: list.scrollHeight, animated: false }));
    await expect(app.getByLabel(rowName)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
}

export function swipeLeft(page, locator) {
  return dragFinger(page, locator, SWIPE_OFFSET);
}

/** Taps Share and resolves `{ fileName, bytes }` of the file that the share sheet's stand-in received. */
export async function shareCardImage(app, page) {
  const [download] = await Promise.all([page.waitForEvent('download'), app.tapButton('Share')]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
