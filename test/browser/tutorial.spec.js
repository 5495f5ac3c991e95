import { expect, test } from '../support/app';
import { PHONE_SIZES } from '../support/phoneSizes';

const CONTROL_LABELS = ['Add location', 'Drop a pin', /^Open list/, 'Fit all'];

const getCenter = ({ x, y, width, height }) => [Math.round(x + width / 2), Math.round(y + height / 2)];

for (const { viewport } of PHONE_SIZES) {
  test(`each spotlight is on its control and advances at ${viewport.width} × ${viewport.height}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await app.open();

    for (const [index, label] of CONTROL_LABELS.entries()) {
      await expect(app.getText(`Step ${index + 1} of 4`)).toBeVisible();
      const spotlight = app.getControl(/^Highlighted control/);
      expect(getCenter(await app.getSettledBox(spotlight))).toEqual(
        getCenter(await app.getControl(label).boundingBox()),
      );
      await spotlight.click();
    }

    await expect(app.getControl('Tutorial', 'dialog')).toBeHidden();
  });
}
