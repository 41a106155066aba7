// Writes a picture of each scene to screenshots/. Usage:
//   npm run capture:screenshots -- [name pattern] [--sizes=phone,desktop] [--themes=dark,light] [--state=filled]
//     [--long-text] [--large-text]
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type Browser, type Page } from '@playwright/test';
import { API_URL, getLaunchOptions, startBrowserServer } from '../browser';
import { seedDemoData } from '../testData';
import { doubleTextSize, lengthenStoredText } from './extremeText';
import { loadScenes, openScene } from './openScene';
import type { Scene } from './scene';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ACTION_TIMEOUT_MS = 15_000;
/** Lets animations and image decoding finish. */
const SETTLE_TIME_MS = 600;

const SIZES = {
  small: { build: 'phone', viewport: { width: 320, height: 640 } },
  phone: { build: 'phone', viewport: { width: 390, height: 844 } },
  desktop: { build: 'web', viewport: { width: 1440, height: 900 } },
} as const;

interface Variant {
  size: keyof typeof SIZES;
  theme: 'dark' | 'light';
  /** Any state but `filled` replaces the response to every read except that of the account. */
  state: string;
  hasLargeText?: boolean;
}

async function interceptReads(page: Page, state: string): Promise<void> {
  await page.route(`${API_URL}/**`, async (route) => {
    const request = route.request();
    if (request.method() !== 'GET' || request.url() === `${API_URL}/me`) return route.continue();
    if (state === 'offline') return route.abort();
    if (state === 'error')
      return route.fulfill({ status: 500, json: { status: 500, code: 'internal_error' } });
  });
}

/** A scene of a running action keeps its spinner, and is captured after the timeout. */
async function waitUntilLoaded(page: Page): Promise<void> {
  await page
    .getByRole('progressbar')
    .first()
    .waitFor({ state: 'hidden' })
    .catch(() => undefined);
}

async function captureScene(
  browser: Browser,
  scene: Scene,
  { size, theme, state, hasLargeText }: Variant,
): Promise<void> {
  const { build, viewport } = SIZES[size];
  const fileName = `${[scene.name, size, theme, ...(state === 'filled' ? [] : [state])].join('-')}.png`;
  const context = await browser.newContext({
    viewport,
    colorScheme: theme,
    reducedMotion: 'reduce',
    timezoneId: 'Europe/Berlin',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  page.on('pageerror', (error) => console.error(`${fileName}: ${error.message}`));

  try {
    if (state !== 'filled') await interceptReads(page, state);
    await openScene(page, scene, build, state === 'loading' ? 'load' : 'networkidle');
    if (state !== 'loading') await waitUntilLoaded(page);
    await page.waitForTimeout(SETTLE_TIME_MS);
    if (hasLargeText) await doubleTextSize(page);
  } catch (error) {
    console.error(`${fileName}: ${String(error)}`);
    process.exitCode = 1;
  }
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
  await context.close();
}

async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      sizes: { type: 'string', default: 'phone,desktop' },
      themes: { type: 'string', default: 'dark,light' },
      state: { type: 'string', default: 'filled' },
      'long-text': { type: 'boolean' },
      'large-text': { type: 'boolean' },
    },
  });
  const sizes = values.sizes.split(',') as Variant['size'][];
  const themes = values.themes.split(',') as Variant['theme'][];
  const variants = values.state
    .split(',')
    .flatMap((state) =>
      sizes.flatMap((size) =>
        themes.map((theme) => ({ size, theme, state, hasLargeText: values['large-text'] })),
      ),
    );
  const scenes = loadScenes().filter(({ name }) => new RegExp(positionals[0] ?? '').test(name));

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const stopServer = await startBrowserServer([...new Set(sizes.map((size) => SIZES[size].build))]);
  const browser = await chromium.launch(getLaunchOptions());
  try {
    await seedDemoData();
    if (values['long-text']) await lengthenStoredText();
    for (const scene of scenes) {
      const sceneVariants = variants.filter(
        ({ size, state }) =>
          (!scene.onlyOn || scene.onlyOn === SIZES[size].build) &&
          (state === 'filled' || !scene.interact),
      );
      await Promise.all(sceneVariants.map((variant) => captureScene(browser, scene, variant)));
    }
    console.log(`Captured ${scenes.length} scenes in ${OUTPUT_DIRECTORY}`);
  } finally {
    await browser.close();
    await stopServer();
  }
}

void captureScreenshots();
