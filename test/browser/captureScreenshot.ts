import {type Page, test} from '@playwright/test';
import path from 'node:path';
import {expectAccessiblePage} from './accessibility';
import {projectRoot} from './baseConfig';

/** Resolves when no element has moved or faded for several frames. Endless animations end the wait after 2 s. */
async function waitForTransitions(page: Page) {
  await page.evaluate(
    () =>
      new Promise<void>(resolve => {
        let idleTimeout = setTimeout(resolve, 250);
        new MutationObserver(() => {
          clearTimeout(idleTimeout);
          idleTimeout = setTimeout(resolve, 250);
        }).observe(document.body, {subtree: true, attributeFilter: ['style']});
        setTimeout(resolve, 2000);
      }),
  );
}

/** Saves `build/screenshots/<project>/<name>.png` at once. It also works on a paused clock. */
export async function saveScreenshot(page: Page, name: string) {
  await page.screenshot({
    path: path.join(projectRoot, 'build/screenshots', test.info().project.name, `${name}.png`),
    style: '.control-panel {display: none}',
  });
}

/** Saves a screenshot after the transitions. At phone size it also checks accessibility. */
export async function captureScreenshot(page: Page, name: string) {
  await waitForTransitions(page);
  await saveScreenshot(page, name);
  if (test.info().project.name === 'phone') {
    await expectAccessiblePage(page);
  }
}
