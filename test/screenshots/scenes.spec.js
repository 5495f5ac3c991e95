import { test } from '../support/app';
import { PHONE_SIZES } from '../support/phoneSizes';
import { enterScene, SCENES } from '../support/scenes';

const [SMALL_PHONE] = PHONE_SIZES;
const VARIANTS = [...PHONE_SIZES, { ...SMALL_PHONE, name: 'small-text-200', parameters: { fontScale: 2 } }];

for (const { name: variantName, viewport, insets, parameters } of VARIANTS) {
  for (const scene of SCENES) {
    const [sceneName] = scene;

    test(`${variantName}/${sceneName}`, async ({ app, page }) => {
      await page.setViewportSize(viewport);
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

      await enterScene(app, scene, parameters);

      await page.screenshot({ path: `output/screenshots/${variantName}/${sceneName}.png` });
    });
  }
}
