import AxeBuilder from '@axe-core/playwright';
import { loadScenes, openScene } from '../dev/screenshots/openScene';
import { expect, test } from './support/test';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function listSeriousViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        (animation) =>
          animation.playState !== 'running' || animation.effect.getTiming().iterations === Infinity,
      ),
  );
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) =>
          `${colorScheme} ${id}: ${html.slice(0, 200)} ${failureSummary}`,
      ),
    );
}

/** Returns the enabled controls that Tab cannot reach, or that show no outline with the focus. */
async function listFocusProblems(page) {
  // After a key press, the browser treats a script's `focus()` as keyboard focus.
  await page.keyboard.press('Shift');
  return page.evaluate(() => {
    const selector = 'a, button, [role=button], [role=checkbox], [role=radio], [role=tab]';
    const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
    return [...root.querySelectorAll(selector)]
      .filter((control) => control.checkVisibility())
      .filter((control) => !control.closest('[aria-hidden=true], [aria-disabled=true]'))
      .filter((control) => {
        control.focus({ preventScroll: true });
        return control.tabIndex < 0 || getComputedStyle(control).outlineStyle === 'none';
      })
      .map((control) => `no visible focus: ${control.outerHTML.slice(0, 200)}`);
  });
}

for (const scene of loadScenes().filter(({ onlyOn }) => onlyOn !== 'phone')) {
  test(`${scene.name} has no accessibility problem or console warning`, async ({ page }) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      // Chromium itself logs every 4xx response, which the scenes of error states provoke.
      const isNetworkLog = message.text().startsWith('Failed to load resource');
      if (['warning', 'error'].includes(message.type()) && !isNetworkLog)
        problems.push(message.text());
    });

    await openScene(page, scene, 'web');
    problems.push(
      ...(await listSeriousViolations(page, 'light')),
      ...(await listSeriousViolations(page, 'dark')),
      ...(await listFocusProblems(page)),
    );

    expect(problems).toEqual([]);
  });
}
