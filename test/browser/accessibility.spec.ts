import { expect, test, type Page } from '@playwright/test';
import axe from 'axe-core';

import { STATES } from './states';
import { reachState } from './steps';

async function listSeriousViolations(page: Page) {
  // Colors are measured once transitions have ended. Spinners never end.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        (animation) =>
          animation.playState !== 'running' ||
          animation.effect?.getTiming().iterations === Infinity,
      ),
  );
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const [name, state] of Object.entries(STATES)) {
  for (const theme of state.isFreeOnly ? ['light'] : ['light', 'dark']) {
    test(`${name} has no serious accessibility violation in the ${theme} theme`, async ({
      page,
    }) => {
      await reachState(page, state, theme === 'dark' ? 'dark' : '');

      expect(await listSeriousViolations(page)).toEqual([]);
    });
  }
}
