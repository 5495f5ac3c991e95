import { TOWN } from '../../server/__tests__/fixtures/town';
import { expect, test } from '../support/app';
import { startTownServer } from '../support/townServer';

let server;

test.beforeAll(async ({ baseURL }) => {
  server = await startTownServer({ previewOrigin: baseURL });
});

test.afterAll(() => server?.stop());

test('the café across the river is nearer in a straight line but farther by road', async ({ app, page }) => {
  const { centre, cafeAcrossRiver, cafeOnMainStreet } = TOWN;
  await app.openFreshInstall({ api: server.baseUrl, position: `${centre.lat},${centre.lng}` });
  await app.addBySearch('coffee', cafeAcrossRiver.name);
  await app.addBySearch('coffee', cafeOnMainStreet.name);

  await app.openList();
  await expect(app.rows).toHaveText([/Juniper CoffeeNearest[^≈]*0\.3 mi/, /Ferry Café[^≈]*\d\.\d mi\d+ min/]);

  await page.evaluate(() => globalThis.nearmarkPreview.network.setOnline(false));
  await expect(app.rows).toHaveText([/Ferry CaféNearest.*≈ 0\.2 mi/, /Juniper Coffee.*≈ 0\.3 mi/]);
});
