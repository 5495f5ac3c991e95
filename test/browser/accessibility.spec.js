import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from '../support/app';
import { enterScene, SCENES } from '../support/scenes';

const MIN_TOUCH_TARGET = 44;

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
}

/** Markers are left out: the map adapter gives them a larger hit area than their drawing. */
function findSmallControls(page) {
  return page
    .locator('[role=button], [role=radio], [role=checkbox], [role=tab], input, textarea')
    .filter({ visible: true })
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(({ ariaLabel }) => ariaLabel)
          .filter((label) => !label?.startsWith('Marker')),
      MIN_TOUCH_TARGET,
    );
}

for (const scene of SCENES) {
  test(`${scene[0]} has no serious axe finding and no small control`, async ({ app, page }) => {
    await enterScene(app, scene);

    expect.soft(await findSeriousViolations(page)).toEqual([]);
    expect.soft(await findSmallControls(page)).toEqual([]);
  });
}
