import { test as baseTest } from '@playwright/test';
import { getLaunchOptions, storeSession } from '../../dev/browser';

export { expect } from '@playwright/test';

export const test = baseTest.extend({
  launchOptions: [
    ({ launchOptions }, provide) => provide({ ...launchOptions, ...getLaunchOptions() }),
    { scope: 'worker' },
  ],

  /** Opens `path` in a browser of its own, signed in as `user`, and returns the page. */
  async openAs({ browser }, provide) {
    const contexts = [];
    await provide(async (user, path = '/', contextOptions = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      await storeSession(context, user);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
