// Every screen and state of the app, for the screenshots and the accessibility checks.
// A scene is `[name, URL parameters, steps]`, and its steps receive the `app` fixture.

const ERRANDS = { sample: 'errands' };
const LONG = { sample: 'long' };
const FULL = { sample: 'full' };

const press =
  (...labels) =>
  async (app) => {
    for (const label of labels) await app.press(...[label].flat());
  };

const chain =
  (...steps) =>
  async (app) => {
    for (const step of steps) await step(app);
  };

const fill = (label, text) => (app) => app.getField(label).fill(text);
const sortBy = (label) => (app) => app.sortBy(label);
const evaluate = (callback) => (app) => app.page.evaluate(callback);
const swipeRow = (app) => app.drag(app.rows.nth(1), -120, 0);
const longPressRow = (app) => app.rows.first().click({ delay: 900 });
const tapRow = (app) => app.rows.nth(1).click();

const openList = press(/^Open list/);
const openFullList = press(/^Open list/, 'Expand list');
const openDetails = chain(openFullList, longPressRow, press('Details'));
const openGroups = press(['Groups', 'tab']);
const openGroupMenu = chain(openGroups, press(/^Options for/));
const openSettings = press(['Settings', 'tab']);
const openUpgrade = chain(openSettings, press('Buy unlock'));
const openExport = chain(openList, press('Export PDF'));
const search = (query) => chain(press('Add location'), fill('Search for a place', query));
const measureFrom = (name) => press(/Change starting point$/, [name, 'radio']);

async function exportPdf(app) {
  const popupPromise = app.page.waitForEvent('popup');
  await app.press('Export and share');
  await (await popupPromise).close();
}

const MAP_SCENES = [
  ['tutorial-1', {}],
  ['tutorial-2', {}, press('Next')],
  ['tutorial-3', {}, press('Next', 'Next')],
  ['tutorial-4', {}, press('Next', 'Next', 'Next')],
  ['map-empty', {}, press('Skip')],
  ['map', ERRANDS],
  ['map-callout', ERRANDS, press(/^Marker 4/)],
  ['map-callout-long', LONG, chain(openList, tapRow)],
  ['map-type-menu', ERRANDS, press('Map type', ['Satellite', 'radio'], 'Map type')],
  ['map-location-off', { ...ERRANDS, permission: 'denied' }],
  ['map-locating', { ...ERRANDS, position: 'none' }],
  ['map-group-switcher', LONG, press(/^Switch group/)],
];

const LIST_SCENES = [
  ['list-distance', ERRANDS, openList],
  ['list-selected', ERRANDS, chain(openFullList, tapRow)],
  ['list-date-swiped', ERRANDS, chain(openFullList, sortBy('Date added'), swipeRow)],
  ['list-deleted', ERRANDS, chain(openFullList, swipeRow, press('Delete'))],
  [
    'list-custom-offline',
    { ...ERRANDS, network: 'offline' },
    chain(openFullList, sortBy('Custom'), (app) =>
      app.drag(app.page.getByTestId('drag-handle').first(), 0, 60, { isReleased: false }),
    ),
  ],
  [
    'list-filtered-location-off',
    { ...ERRANDS, permission: 'denied' },
    chain(openList, fill('Filter by name or address', 'mar')),
  ],
  ['list-sort-menu', { ...ERRANDS, permission: 'denied' }, chain(openFullList, press(/^Sort:/))],
  ['list-no-match', ERRANDS, chain(openList, fill('Filter by name or address', 'zebra'))],
  ['list-other-groups', ERRANDS, chain(openList, fill('Filter by name or address', 'alder'))],
  ['list-empty', {}, chain(press('Skip'), openList)],
  ['list-routing-failed', { ...ERRANDS, routing: 'failed' }, openFullList],
  ['list-locating', { ...ERRANDS, position: 'none' }, openFullList],
  [
    'list-refreshing',
    ERRANDS,
    chain(
      openFullList,
      evaluate(() => {
        const { places, position } = globalThis.nearmarkPreview;
        places.getDistances = () => new Promise(() => {});
        position.moveTo({ latitude: 45.526, longitude: -122.6765 });
      }),
    ),
  ],
  ['list-origin-sheet', ERRANDS, chain(openList, press(/Change starting point$/))],
  ['list-from-location', ERRANDS, chain(openList, measureFrom(/^Gym/), tapRow)],
  ['list-from-other-group', ERRANDS, chain(openList, measureFrom(/^Dry Cleaner/))],
  ['list-row-actions', LONG, chain(openFullList, longPressRow)],
  ['list-long', LONG, chain(openSettings, press(['Kilometres', 'radio'], ['Map', 'tab']), openFullList)],
  [
    'list-5000',
    { sample: '5000', network: 'offline' },
    chain(openFullList, (app) =>
      app.page.getByTestId('location-list').evaluate((list) => (list.scrollTop = 200_000)),
    ),
  ],
];

const EDITING_SCENES = [
  ['add', ERRANDS, press('Add location')],
  ['add-results', ERRANDS, search('coffee')],
  ['add-preview', ERRANDS, chain(search('coffee'), press(/^Blue Kettle/))],
  [
    'add-street-only',
    ERRANDS,
    chain(
      evaluate(() => {
        const street = {
          name: 'Mill Road',
          address: 'Mill Road, Riverton',
          lat: 45.5,
          lng: -122.69,
          sourceRef: 'street',
        };
        globalThis.nearmarkPreview.places.searchPlaces = async () => [street];
      }),
      search('99 Mill Road'),
      press(/^Mill Road/),
    ),
  ],
  ['add-saved', ERRANDS, (app) => app.addBySearch('kettle', 'Blue Kettle')],
  ['add-no-results', ERRANDS, search('zebra')],
  ['add-offline', { ...ERRANDS, network: 'offline' }, search('coffee')],
  ['add-coordinates', ERRANDS, search('48.8584, 2.2945')],
  ['add-pin', ERRANDS, press('Drop a pin', 'Map type', ['Hybrid', 'radio'])],
  ['add-pin-offline', { ...ERRANDS, network: 'offline' }, press('Drop a pin')],
  ['edit-new', ERRANDS, chain(search('coffee'), press(/^Blue Kettle/, 'Save'))],
  ['edit', ERRANDS, openDetails],
  ['edit-long', LONG, openDetails],
  [
    'edit-invalid',
    { ...ERRANDS, permission: 'denied' },
    chain(openDetails, fill('Name', ' '), press('Save')),
  ],
  [
    'edit-storage-full',
    { ...ERRANDS, storage: 'full' },
    chain(openDetails, fill('Name', 'Chemist'), press('Save')),
  ],
  ['edit-discard', ERRANDS, chain(openDetails, fill('Name', 'Chemist'), press('Back'))],
  ['edit-delete', LONG, chain(openDetails, press('Delete'))],
  ['edit-copy', ERRANDS, chain(openDetails, press('Copy to group', [/^My Locations/, 'checkbox']))],
  ['edit-navigate', ERRANDS, chain(openDetails, press('Navigate'))],
  ['edit-navigate-no-apps', { ...ERRANDS, mapsApps: 'none' }, chain(openDetails, press('Navigate'))],
];

const OTHER_SCENES = [
  ['groups', ERRANDS, openGroups],
  ['groups-menu', LONG, openGroupMenu],
  ['groups-rename', ERRANDS, chain(openGroupMenu, press('Rename'))],
  ['groups-delete', ERRANDS, chain(openGroupMenu, press('Delete'))],
  ['settings', ERRANDS, openSettings],
  ['settings-unlocked', ERRANDS, chain(openUpgrade, press(/^Buy for/))],
  ['upgrade-limit', FULL, press('Drop a pin', 'Save')],
  [
    'upgrade-purchasing',
    ERRANDS,
    chain(
      openUpgrade,
      evaluate(() => {
        globalThis.nearmarkPreview.billing.buyUnlock = () => new Promise(() => {});
      }),
      press(/^Buy for/),
    ),
  ],
  ['upgrade-cancelled', { ...ERRANDS, purchase: 'cancelled' }, chain(openUpgrade, press(/^Buy for/))],
  ['upgrade-failed', { ...ERRANDS, purchase: 'failed' }, chain(openUpgrade, press(/^Buy for/))],
  ['upgrade-nothing-to-restore', ERRANDS, chain(openUpgrade, press('Restore'))],
  ['upgrade-unavailable', { ...ERRANDS, purchase: 'unavailable' }, openUpgrade],
  ['export', ERRANDS, openExport],
  ['export-offline', { ...LONG, network: 'offline' }, openExport],
  ['export-empty', {}, chain(press('Skip'), openExport)],
  [
    'export-failed',
    ERRANDS,
    chain(
      openExport,
      evaluate(() => {
        window.open = () => null;
      }),
      press('Export and share'),
      (app) => app.getControl('Retry').waitFor(),
    ),
  ],
  [
    'export-running',
    ERRANDS,
    chain(
      openExport,
      evaluate(() => {
        globalThis.nearmarkPreview.pdf.printPdf = () => new Promise(() => {});
      }),
      press('Export and share'),
    ),
  ],
  ['export-limit', ERRANDS, chain(openExport, exportPdf, exportPdf)],
];

/** Stores `entries` as the app's data and starts it again. */
const restartWith = (entries) => async (app) => {
  await app.page.evaluate((values) => Object.assign(window.localStorage, values), entries);
  await app.page.reload();
};

const waitForText = (text) => (app) => app.getText(text).waitFor();

function breakMapsAppList(app) {
  app.allowConsoleErrors();
  return app.page.evaluate(() => {
    globalThis.nearmarkPreview.mapsApps.listInstalledApps = async () => 'not an array';
  });
}

async function restartWithPendingStorage(app) {
  await app.page.goto('/?storage=pending');
  await app.getControl('Loading your locations', 'progressbar').waitFor();
}

const STARTUP_SCENES = [
  ['startup-loading', ERRANDS, restartWithPendingStorage],
  [
    'startup-recovery',
    ERRANDS,
    chain(openDetails, breakMapsAppList, press('Navigate'), waitForText('went wrong')),
  ],
  ['startup-damaged', {}, chain(restartWith({ entitlement: '{' }), waitForText('set aside'))],
  ['startup-newer-format', {}, chain(restartWith({ formatVersion: '2' }), waitForText('Update Nearmark'))],
];

export const SCENES = [...MAP_SCENES, ...LIST_SCENES, ...EDITING_SCENES, ...OTHER_SCENES, ...STARTUP_SCENES];

const ANIMATION_DURATION_MS = 900;

/** Brings the app into a scene and waits for its animations. */
export async function enterScene(app, [, parameters, runSteps], extraParameters) {
  await app.open({ ...parameters, ...extraParameters });
  await runSteps?.(app);
  await app.page.waitForTimeout(ANIMATION_DURATION_MS);
}
