import { expect, test } from '../support/app';

async function expectAbove(app, upperLocator, lowerLocator) {
  const upperBox = await app.getSettledBox(upperLocator);
  const lowerBox = await app.getSettledBox(lowerLocator);
  expect(upperBox.y + upperBox.height).toBeLessThanOrEqual(lowerBox.y);
}

test('the sheet drags to full height and closed', async ({ app }) => {
  await app.open({ sample: 'errands' });
  await app.openList();

  await app.drag(app.getControl('Expand list'), 0, -280);
  await app.drag(app.getControl('Lower list'), 0, 640);

  await expect(app.getControl(/^Open list/)).toBeVisible();
});

test('a swipe deletes a row, and Undo brings it back', async ({ app }) => {
  await app.open({ sample: 'errands' });
  await app.openFullList();

  await app.drag(app.getRow('Post Office'), -150, 0);
  await app.press('Delete');
  await expect(app.rows).toHaveCount(5);
  await app.press('Undo');

  await expect(app.rows.nth(2)).toContainText('Post Office');
});

test('swiping a row closes the row that was open', async ({ app, page }) => {
  await app.open({ sample: 'errands' });
  await app.openFullList();
  await app.drag(app.getRow('Post Office'), -150, 0);

  await app.drag(app.getRow('Gym'), -150, 0);

  await expect(page.getByRole('button', { name: 'Delete' })).toHaveCount(1);
  expect((await app.getSettledBox(app.getRow('Post Office'))).x).toBeCloseTo(0, 0);
});

test('a handle drags its row in custom order', async ({ app, page }) => {
  await app.open({ sample: 'errands' });
  await app.openFullList();
  await app.sortBy('Custom');

  await app.drag(page.getByTestId('drag-handle').first(), 0, 150);

  await expect(app.rows.nth(2)).toContainText('3Post Office');
});

test('a long press offers the row’s commands', async ({ app }) => {
  await app.open({ sample: 'errands' });
  await app.openFullList();

  await app.getRow('Gym').click({ delay: 900 });

  await expect(app.getControl('Gym', 'dialog')).toContainText(/Details.*Navigate.*Copy to group.*Delete/);
});

test('the list opens on the selected row of 5,000', async ({ app, page }) => {
  await app.open({ sample: '5000', network: 'offline' });
  await app.openFullList();
  await page.getByTestId('location-list').evaluate((list) => (list.scrollTop = 3000 * 72));
  const row = app.getControl(/^3004\. /);
  await row.click();
  await app.drag(app.getControl('Expand list'), 0, 330);

  await app.openList();

  await expect(row).toBeInViewport({ ratio: 0.9 });
  expect(await app.rows.count()).toBeLessThanOrEqual(60);
});

test('the last row can be scrolled into view at half height', async ({ app }) => {
  await app.open({ sample: 'errands' });
  await app.openList();

  await app.getRow('Farmers Market').scrollIntoViewIfNeeded();

  await expectAbove(app, app.getRow('Farmers Market'), app.getControl('Map', 'tab'));
});

test('fit all keeps the markers between the top controls and the open list', async ({ app }) => {
  await app.open({ sample: 'errands' });
  await app.openList();

  await app.press('Fit all');

  await expectAbove(app, app.getControl(/^Switch group/), app.getControl(/^Marker 6/));
  await expectAbove(app, app.getControl(/^Marker 5/), app.getControl('Expand list'));
});

test('the second tap of a double tap on a sheet’s button does not reach the tab bar', async ({ app }) => {
  await app.open({ sample: 'errands' });
  await app.openFullList();
  await app.getRow('Post Office').click({ delay: 900 });
  await app.press('Copy to group');
  await app.press(/^My Locations/, 'checkbox');

  await app.getControl('Copy to 1 group').dblclick({ delay: 30 });

  await expect(app.getText('Copied to “My Locations”')).toBeVisible();
  await expect(app.getControl('Map', 'tab')).toHaveAttribute('aria-selected', 'true');
});
