import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import {sizes} from '../../src/theme/layout';

const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'slider', 'switch', 'tab'] as const;

async function expectNoSeriousViolations(page: Page) {
  // axe cannot compute contrast over the SVG gradient. colors.test.ts checks it.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .exclude('.control-panel')
    .disableRules('color-contrast')
    .analyze();
  const findings = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
  expect.soft(findings).toEqual([]);
}

async function expectNoSmallTargets(page: Page) {
  const smallTargets = await page
    .locator(CONTROL_ROLES.map(role => `[role="${role}"]:visible`).join())
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(element => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map(element => element.ariaLabel ?? element.textContent),
      sizes.touchTarget,
    );
  expect.soft(smallTargets).toEqual([]);
}

/** Fails the test on a serious axe finding or a control under 48 points. */
export async function expectAccessiblePage(page: Page) {
  await expectNoSeriousViolations(page);
  await expectNoSmallTargets(page);
}
