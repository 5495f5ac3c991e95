import { test as baseTest, expect } from '@playwright/test';

// What react-native-web prints for phone-only features that the libraries use.
const BROWSER_ONLY_WARNINGS = [
  'BackHandler is not supported on web',
  'Animated: `useNativeDriver` is not supported',
  'props.pointerEvents is deprecated',
  '"shadow*" style props are deprecated',
];

/** The preview as a user operates it. Names match accessibility labels: a string exactly, or a RegExp. */
function createApp(page) {
  const getControl = (name, role = 'button') => page.getByRole(role, { name, exact: true }).last();
  const rows = page.getByTestId('location-row');

  const app = {
    page,
    rows,
    getControl,
    getField: (label) => page.getByLabel(label, { exact: true }),
    getText: (text) => page.getByText(text).filter({ visible: true }).last(),
    getRow: (name) => rows.filter({ hasText: name }),
    press: (name, role) => getControl(name, role).click(),

    /** `parameters` are the URL parameters of docs/preview.md. */
    async open(parameters = {}) {
      await page.goto(`/?${new URLSearchParams(parameters)}`);
      await expect(getControl('Map', 'tab')).toBeVisible({ timeout: 60_000 });
    },

    async openFreshInstall(parameters) {
      await app.open(parameters);
      await app.press('Skip');
    },

    openList: () => app.press(/^Open list/),

    async openFullList() {
      await app.openList();
      await app.press('Expand list');
    },

    async sortBy(label) {
      await app.press(/^Sort:/);
      await app.press(label, 'radio');
    },

    async openDetails(name) {
      await app.press(new RegExp(`^Marker \\d+: ${name}`));
      await app.press(/^Details:/);
    },

    /** Saves the previewed place or the pin, and then its form. */
    async savePlace(name) {
      await app.press('Save');
      await expect(app.getControl('New location', 'heading')).toBeVisible();
      if (name) await app.getField('Name').fill(name);
      await app.press('Save');
      await expect(getControl('Add location')).toBeVisible();
    },

    async addBySearch(query, resultName) {
      await app.press('Add location');
      await app.getField('Search for a place').fill(query);
      await app.press(new RegExp(`^${resultName}`));
      await app.savePlace();
    },

    /** Drags from the centre of `locator`. With `isReleased` false the pointer stays down. */
    async drag(locator, deltaX, deltaY, { isReleased = true } = {}) {
      await locator.hover({ force: true });
      const box = await app.getSettledBox(locator);
      const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
      await page.mouse.move(x, y);
      await page.mouse.down();
      await page.mouse.move(x + deltaX, y + deltaY, { steps: 15 });
      await page.waitForTimeout(200);
      if (isReleased) await page.mouse.up();
    },

    /** Resolves the bounding box of `locator` once it has stopped moving. */
    async getSettledBox(locator) {
      let box;
      await expect(async () => {
        const previousBox = box;
        box = await locator.boundingBox();
        expect(box).toEqual(previousBox);
      }).toPass({ intervals: [250] });
      return box;
    },
  };
  return app;
}

/** A test with the `app` fixture. An exception or a console warning in the page fails it. */
export const test = baseTest.extend({
  async app({ page }, provideFixture) {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('console', (message) => {
      const isExpected = BROWSER_ONLY_WARNINGS.some((warning) => message.text().includes(warning));
      if (['error', 'warning'].includes(message.type()) && !isExpected) problems.push(message.text());
    });
    let areErrorsAllowed = false;
    await provideFixture({ ...createApp(page), allowConsoleErrors: () => (areErrorsAllowed = true) });
    if (!areErrorsAllowed) expect(problems).toEqual([]);
  },
});

export { expect };
