import { buildTestStream } from '../test/builders';
import { expect, test } from './support/fixtures';

const OFFER_TEXT = 'Your FTP looks like 285 W, up from 250 W';

async function openAfterEffort(app, powerW) {
  await app.openOnboarded();
  await app.addActivities({ stream: buildTestStream(1200, { powerW }) });
  await expect(app.getByText('Today’s workout')).toBeVisible();
}

test('an accepted offer becomes a dated threshold', async ({ app, page }) => {
  await openAfterEffort(app, 300);
  await app.tapButton('Use 285 W');
  await app.openTab('Settings');
  await app.tapButton(/^Thresholds/);
  await expect(page.getByRole('button', { name: /12 Jan.*285\sW/ })).toBeVisible();
});

test('a dismissed offer stays dismissed after a reload', async ({ app }) => {
  await openAfterEffort(app, 300);
  await expect(app.getByText(OFFER_TEXT)).toBeVisible();
  await app.tapButton('Dismiss');
  await expect(app.getByText(OFFER_TEXT)).toBeHidden();
  await app.open();
  await expect(app.getByText('Today’s workout')).toBeVisible();
  await expect(app.getByText(OFFER_TEXT)).toBeHidden();
});

test('an effort that matches FTP brings no offer', async ({ app }) => {
  await openAfterEffort(app, 265);
  await expect(app.getByText('New FTP')).toBeHidden();
});
