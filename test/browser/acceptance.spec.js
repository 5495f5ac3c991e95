import { expect, test } from '../support/app';

// Acceptance check 11 is in export.spec.js.

function readStoredLocations(page) {
  return page.evaluate(() =>
    Object.keys(window.localStorage)
      .filter((key) => key.startsWith('location:'))
      .map((key) => JSON.parse(window.localStorage.getItem(key))),
  );
}

test('acceptance 1: a fresh install shows the tutorial, then the empty "My Locations"', async ({ app }) => {
  await app.open();
  await expect(app.getText('Step 1 of 4')).toBeVisible();

  await app.press('Skip');

  await expect(app.getControl('Switch group: My Locations, 0 locations')).toBeVisible();
  await expect(app.getText('No locations yet')).toBeVisible();
  await expect(app.getControl(/^Marker/)).toBeHidden();
});

test('acceptance 2: a saved search result is a marker and a row with an address', async ({ app }) => {
  await app.openFreshInstall();

  await app.addBySearch('coffee', 'Juniper Coffee');
  await app.openList();

  await expect(app.getControl('Marker 1: Juniper Coffee')).toBeInViewport();
  await expect(app.rows).toHaveText([/Juniper Coffee48 Market Street, Riverton/]);
});

test('acceptance 3: a dropped pin is stored with sourceType pin and an address', async ({ app, page }) => {
  await app.openFreshInstall();
  await app.getSettledBox(app.getControl('Your position', 'img'));

  await app.press('Drop a pin');
  await app.drag(page.getByTestId('map').last(), 0, 120);
  await app.savePlace('Gym');

  const locations = await readStoredLocations(page);
  expect(locations).toMatchObject([{ name: 'Gym', sourceType: 'pin', address: 'Dropped pin' }]);
  expect(locations[0].latitude).toBeGreaterThan(45.525);
});

test('acceptance 4: three locations sort nearest first in the chosen unit', async ({ app }) => {
  await app.openFreshInstall();
  for (const name of ['Gym', 'Juniper Coffee', 'Post Office']) await app.addBySearch(name, name);

  await app.openList();
  await app.sortBy('Name');
  await app.sortBy('Distance');

  await expect(app.rows).toHaveText([/Juniper Coffee.*0\.6 mi/, /Post Office.*1\.1 mi/, /Gym.*1\.8 mi/]);
});

test('acceptance 5: switching the unit shows every distance in km', async ({ app, page }) => {
  await app.open({ sample: 'errands' });
  await app.press('Marker 3: Post Office');
  await app.openList();

  await app.press('Settings', 'tab');
  await app.press('Kilometres', 'radio');
  await app.press('Map', 'tab');

  await expect(app.getControl(/^Details: Post Office, 1\.8 km/)).toBeVisible();
  await expect(app.rows).toHaveText(Array(6).fill(/\d k?m/));
  await expect(page.getByText(/\d (mi|ft)\b/)).toHaveCount(0);
});

test('acceptance 6: in airplane mode the list shows straight-line distances', async ({ app, page }) => {
  await app.open({ sample: 'errands' });

  await page.evaluate(() => globalThis.nearmarkPreview.network.setOnline(false));
  await app.openList();

  await expect(app.rows).toHaveText(Array(6).fill(/≈ \d\.\d mi/));
  await expect(page.getByText(/\d min/)).toHaveCount(0);
});

test('acceptance 7: fit all shows both markers and the user, and a row centres its location', async ({
  app,
  page,
}) => {
  await app.openFreshInstall();
  for (const name of ['Gym', 'Farmers Market']) await app.addBySearch(name, name);
  await app.getSettledBox(app.getControl('Marker 1: Gym'));
  for (let step = 0; step < 3; step += 1) await app.drag(page.getByTestId('map'), -170, 0);
  await expect(app.getControl(/^Marker/)).toBeHidden();

  await app.press('Fit all');
  for (const [name, role] of [['Marker 1: Gym'], ['Marker 2: Farmers Market'], ['Your position', 'img']]) {
    await expect(app.getControl(name, role)).toBeInViewport();
  }

  await app.openList();
  await app.getRow('Gym').click();
  const marker = await app.getSettledBox(app.getControl('Marker 1: Gym'));
  const sheetHandle = await app.getControl('Expand list').boundingBox();
  expect(marker.x + marker.width / 2).toBeCloseTo(page.viewportSize().width / 2, 0);
  expect(marker.y + marker.height).toBeLessThan(sheetHandle.y);
});

test('acceptance 8: saving a 21st free location opens Upgrade and saves nothing', async ({ app }) => {
  await app.open({ sample: 'full' });

  await app.press('Drop a pin');
  await app.press('Save');
  await expect(app.getText('You have saved all 20 free locations.')).toBeVisible();
  await app.press('Close');
  await app.press('Back');

  await expect(app.getControl('Switch group: Saturday errands, 6 locations')).toBeVisible();
});

test('acceptance 9: a third free group opens Upgrade', async ({ app }) => {
  await app.open({ sample: 'errands' });

  await app.press('Groups', 'tab');
  await app.press('New group');

  await expect(app.getControl('Upgrade', 'dialog')).toContainText('You have used your 2 free groups.');
});

test('acceptance 10: a copy in another group is independent of its original', async ({ app }) => {
  await app.open({ sample: 'errands' });

  await app.openDetails('Gym');
  await app.press('Copy to group');
  await app.press(/^My Locations/, 'checkbox');
  await app.press('Copy to 1 group');
  await expect(app.getText('Copied to “My Locations”')).toBeVisible();
  await app.getField('Name').fill('Climbing wall');
  await app.press('Save');
  await expect(app.getControl('Marker 4: Climbing wall')).toBeVisible();
  await app.press(/^Switch group/);
  await app.press(/^My Locations/, 'radio');

  await expect(app.getControl(/^Marker \d: Gym$/)).toBeVisible();
});

test('acceptance 12: a purchase lifts the limits, and Restore unlocks a reinstall', async ({ app }) => {
  await app.open({ sample: 'full' });
  await app.press('Drop a pin');
  await app.press('Save');
  await app.press('Buy for $4.99');
  await app.getField('Name').fill('Number 21');
  await app.press('Save');
  await expect(app.getControl('Switch group: Saturday errands, 7 locations')).toBeVisible();

  await app.openFreshInstall();
  await app.press('Settings', 'tab');
  await expect(app.getText('Free version')).toBeVisible();
  await app.press('Restore');

  await expect(app.getControl('Unlocked', 'heading')).toBeVisible();
});
