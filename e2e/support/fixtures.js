import { test as baseTest, expect } from '@playwright/test';
import { buildActivity, buildProfile, buildThreshold } from '../../test/builders';

/** Tuesday 12 January 2027, 07:12 local time. */
const START_TIME = new Date(2027, 0, 12, 7, 12);

function createAppDriver(page) {
  /** Runs one of the dev entry's actions; see dev/menu/createDevActions.js. */
  function runAction(name, argument) {
    return page.evaluate((call) => globalThis.formline.runAction(...call), [name, argument]);
  }

  /** Opens the app, or reloads it. The clock starts at START_TIME. */
  async function open() {
    await page.goto('/');
    await page.waitForFunction(() => globalThis.formline);
  }

  return {
    open,
    runAction,

    /** Opens the app past onboarding: FTP 250 W, threshold HR 170 and 70 kg unless overridden. */
    async openOnboarded({ profile, threshold } = {}) {
      await open();
      await runAction('createProfile', {
        profile: buildProfile(profile),
        threshold: buildThreshold(threshold),
      });
    },

    async openSampleAthlete(options = { dayCount: 60 }) {
      await open();
      await runAction('loadSampleAthlete', options);
    },

    /** Stores buildActivity(overrides) for each argument. */
    addActivities: (...overridesList) => runAction('addActivities', overridesList.map(buildActivity)),

    /** `state` is 'slow', 'failing', 'full' or 'normal'. The queries `resetQueryNames` load again from scratch. */
    setDatabaseState: (state, ...resetQueryNames) =>
      runAction('setDatabaseState', { state, resetQueryNames }),

    openTab: (name) => page.getByRole('tab', { name }).tap(),
    tapButton: (name) => page.getByRole('button', { name, exact: typeof name === 'string' }).tap(),

    /** Fills each input that has one of the keys of `textsByLabel` as its label. */
    async fillFields(textsByLabel) {
      for (const [name, text] of Object.entries(textsByLabel)) {
        await page.getByRole('textbox', { name, exact: true }).fill(text);
      }
    },

    // Screens under the top one stay in the document, so these locators match visible elements only.
    getByText: (text) => page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true }),
    getByLabel: (label) =>
      page.getByLabel(label, { exact: typeof label === 'string' }).filter({ visible: true }),
  };
}

/** Adds the `app` fixture. A test that uses it fails on an uncaught error in the page. */
export const test = baseTest.extend({
  app: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await page.addInitScript((startMs) => {
      if (localStorage.getItem('devSettings')) return;
      localStorage.setItem(
        'devSettings',
        JSON.stringify({ clockOffsetMs: startMs - Date.now(), isMenuVisible: false }),
      );
    }, START_TIME.getTime());
    await runTest(createAppDriver(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
