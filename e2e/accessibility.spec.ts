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

for (const scene of loadScenes().filter(({ onlyOn }) => onlyOn !== 'phone')) {
  test(`${scene.name} has no serious accessibility violation or console warning`, async ({
    page,
  }) => {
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
    );

    expect(problems).toEqual([]);
  });
}
