import { expect } from './fixtures';

/** Opens the detail screen of the latest activity whose row matches `name`, and waits for all of its cards. */
export async function openLatestActivity({ app, page }, name = /^\w+ (ride|run|swim|workout)/) {
  await app.openTab('Activities');
  await page.getByRole('button', { name }).first().tap();
  await expect(app.getByLabel('More actions')).toBeVisible();
  await expect(app.getByLabel('Loading')).toHaveCount(0);
}
