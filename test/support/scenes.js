// Every screen and state of the app, for the screenshots and the accessibility checks.
// A scene is `[name, URL parameters, steps]`, and its steps receive the `app` fixture.

const ERRANDS = { sample: 'errands' };
const LONG = { sample: 'long' };
const FULL = { sample: 'full' };

const pressControls =
  (...labels) =>
  async (app) => {
    for (const label of labels) await app.press(...[label].flat());
  };

const chainSteps =
  (...steps) =>
  async (app) => {
    for (const step of steps) await step(app);
  };

const fillField = (label, text) => (app) => app.getField(label).fill(text);
const sortBy = (label) => (app) => app.sortBy(label);
const evaluateInPage = (callback) => (app) => app.page.evaluate(callback);
const swipeRow = (app) => app.drag(app.rows.nth(1), -120, 0);
const longPressRow = (app) => app.rows.first().click({ delay: 900 });
const scrollListTo = (offset) => (app) =>
  app.page.getByTestId('location-list').evaluate((list, scrollTop) => (list.scrollTop = scrollTop), offset);
const tapRow = (app) => app.rows.nth(1).click();

const openList = pressControls(/^Open list/);
const openFullList = pressControls(/^Open list/, 'Expand list');
const openDetails = chainSteps(openFullList, longPressRow, pressControls('Details'));
const openGroups = pressControls(['Groups', 'tab']);
const openGroupMenu = chainSteps(openGroups, pressControls(/^Options for/));
const openSettings = pressControls(['Settings', 'tab']);
const openUpgrade = chainSteps(openSettings, pressControls('Buy unlock'));
const openExport = chainSteps(openList, pressControls('Export PDF'));
const searchPlaces = (query) =>
  chainSteps(pressControls('Add location'), fillField('Search for a place', query));
const measureFrom = (name) => pressControls(/Change starting point$/, [name, 'radio']);

const savePinAtSamePoint = (name) =>
  chainSteps(searchPlaces('45.535, -122.655'), pressControls(/^Pin at these coordinates/), (app) =>
    app.savePlace(name),
  );

async function exportPdf(app) {
  const popupPromise = app.page.waitForEvent('popup');
  await app.press('Export and share');
  await (await popupPromise).close();
}

const MAP_SCENES = [
  ['tutorial-1', {}],
  ['tutorial-2', {}, pressControls('Next')],
  ['tutorial-3', {}, pressControls('Next', 'Next')],
  ['tutorial-4', {}, pressControls('Next', 'Next', 'Next')],
  ['map-empty', {}, pressControls('Skip')],
  ['map', ERRANDS],
  ['map-callout', ERRANDS, pressControls(/^Marker 4/)],
  ['map-callout-long', LONG, chainSteps(openList, tapRow)],
  [
    'map-same-coordinates',
    ERRANDS,
    chainSteps(
      savePinAtSamePoint('Dentist'),
      savePinAtSamePoint('Optician'),
      (app) => app.getSettledBox(app.getControl(/^Marker \d+: Dentist/)),
      pressControls(/^Marker \d+: Dentist/, /^Marker \d+: Dentist/),
      (app) => app.getControl(/^Details: Optician/).waitFor(),
    ),
  ],
  ['map-type-menu', ERRANDS, pressControls('Map type', ['Satellite', 'radio'], 'Map type')],
  ['map-location-off', { ...ERRANDS, permission: 'denied' }],
  ['map-locating', { ...ERRANDS, position: 'none' }],
  ['map-group-switcher', LONG, pressControls(/^Switch group/)],
];

const LIST_SCENES = [
  ['list-distance', ERRANDS, openList],
  ['list-name', ERRANDS, chainSteps(openFullList, sortBy('Name'))],
  ['list-walking', ERRANDS, chainSteps(openList, pressControls(['Walking', 'radio']))],
  ['list-selected', ERRANDS, chainSteps(openFullList, tapRow)],
  ['list-date-swiped', ERRANDS, chainSteps(openFullList, sortBy('Date added'), swipeRow)],
  ['list-deleted', ERRANDS, chainSteps(openFullList, swipeRow, pressControls('Delete'))],
  [
    'list-custom-offline',
    { ...ERRANDS, network: 'offline' },
    chainSteps(openFullList, sortBy('Custom'), (app) =>
      app.drag(app.page.getByTestId('drag-handle').first(), 0, 60, { isReleased: false }),
    ),
  ],
  [
    'list-filtered-location-off',
    { ...ERRANDS, permission: 'denied' },
    chainSteps(openList, fillField('Filter by name or address', 'mar')),
  ],
  ['list-sort-menu', { ...ERRANDS, permission: 'denied' }, chainSteps(openFullList, pressControls(/^Sort:/))],
  ['list-no-match', ERRANDS, chainSteps(openList, fillField('Filter by name or address', 'zebra'))],
  ['list-other-groups', ERRANDS, chainSteps(openList, fillField('Filter by name or address', 'alder'))],
  ['list-empty', {}, chainSteps(pressControls('Skip'), openList)],
  ['list-routing-failed', { ...ERRANDS, routing: 'failed' }, openFullList],
  [
    'list-no-route',
    ERRANDS,
    chainSteps(
      openFullList,
      evaluateInPage(() => {
        const { places } = globalThis.nearmarkPreview;
        const { getDistances } = places;
        places.getDistances = async (...args) => (await getDistances(...args)).with(3, null);
      }),
      pressControls(['Walking', 'radio']),
    ),
  ],
  [
    'list-partly-failed',
    { sample: '5000', network: 'offline' },
    chainSteps(
      openFullList,
      evaluateInPage(() => {
        const { network, places } = globalThis.nearmarkPreview;
        const { getDistances } = places;
        let requestCount = 0;
        places.getDistances = (...args) =>
          (requestCount += 1) === 1
            ? getDistances(...args)
            : Promise.reject(new Error('The request failed.'));
        network.setOnline(true);
      }),
      scrollListTo(1000),
    ),
  ],
  ['list-locating', { ...ERRANDS, position: 'none' }, openFullList],
  [
    'list-refreshing',
    ERRANDS,
    chainSteps(
      openFullList,
      evaluateInPage(() => {
        const { places, position } = globalThis.nearmarkPreview;
        places.getDistances = () => new Promise(() => {});
        position.moveTo({ latitude: 45.526, longitude: -122.6765 });
      }),
    ),
  ],
  ['list-origin-sheet', ERRANDS, chainSteps(openList, pressControls(/Change starting point$/))],
  ['list-from-location', ERRANDS, chainSteps(openList, measureFrom(/^Gym/), tapRow)],
  ['list-from-location-off', { ...ERRANDS, permission: 'denied' }, chainSteps(openList, measureFrom(/^Gym/))],
  ['list-from-other-group', ERRANDS, chainSteps(openList, measureFrom(/^Dry Cleaner/))],
  ['list-row-actions', LONG, chainSteps(openFullList, longPressRow)],
  [
    'list-long',
    LONG,
    chainSteps(openSettings, pressControls(['Kilometres', 'radio'], ['Map', 'tab']), openFullList),
  ],
  ['list-5000', { sample: '5000', network: 'offline' }, chainSteps(openFullList, scrollListTo(200_000))],
];

const EDITING_SCENES = [
  ['add', ERRANDS, pressControls('Add location')],
  ['add-results', ERRANDS, searchPlaces('coffee')],
  ['add-preview', ERRANDS, chainSteps(searchPlaces('coffee'), pressControls(/^Blue Kettle/))],
  [
    'add-street-only',
    ERRANDS,
    chainSteps(
      evaluateInPage(() => {
        const street = {
          name: 'Mill Road',
          address: 'Mill Road, Riverton',
          lat: 45.5,
          lng: -122.69,
          sourceRef: 'street',
        };
        globalThis.nearmarkPreview.places.searchPlaces = async () => [street];
      }),
      searchPlaces('99 Mill Road'),
      pressControls(/^Mill Road/),
    ),
  ],
  ['add-saved', ERRANDS, (app) => app.addBySearch('kettle', 'Blue Kettle')],
  ['add-no-results', ERRANDS, searchPlaces('zebra')],
  ['add-offline', { ...ERRANDS, network: 'offline' }, searchPlaces('coffee')],
  ['add-coordinates', ERRANDS, searchPlaces('48.8584, 2.2945')],
  ['add-coordinates-offline', { ...ERRANDS, network: 'offline' }, searchPlaces('22.9519° S, 43.2105° W')],
  ['add-pin', ERRANDS, pressControls('Drop a pin', 'Map type', ['Hybrid', 'radio'])],
  ['add-pin-offline', { ...ERRANDS, network: 'offline' }, pressControls('Drop a pin')],
  ['edit-new', ERRANDS, chainSteps(searchPlaces('coffee'), pressControls(/^Blue Kettle/, 'Save'))],
  ['edit', ERRANDS, openDetails],
  ['edit-long', LONG, openDetails],
  [
    'edit-invalid',
    { ...ERRANDS, permission: 'denied' },
    chainSteps(openDetails, fillField('Name', ' '), pressControls('Save')),
  ],
  [
    'edit-storage-full',
    { ...ERRANDS, storage: 'full' },
    chainSteps(openDetails, fillField('Name', 'Chemist'), pressControls('Save')),
  ],
  ['edit-discard', ERRANDS, chainSteps(openDetails, fillField('Name', 'Chemist'), pressControls('Back'))],
  ['edit-delete', LONG, chainSteps(openDetails, pressControls('Delete'))],
  [
    'edit-copy',
    ERRANDS,
    chainSteps(openDetails, pressControls('Copy to group', [/^My Locations/, 'checkbox'])),
  ],
  ['edit-navigate', ERRANDS, chainSteps(openDetails, pressControls('Navigate'))],
  [
    'edit-navigate-no-apps',
    { ...ERRANDS, mapsApps: 'none' },
    chainSteps(openDetails, pressControls('Navigate')),
  ],
];

const OTHER_SCENES = [
  ['groups', ERRANDS, openGroups],
  ['groups-menu', LONG, openGroupMenu],
  ['groups-rename', ERRANDS, chainSteps(openGroupMenu, pressControls('Rename'))],
  ['groups-delete', ERRANDS, chainSteps(openGroupMenu, pressControls('Delete'))],
  ['settings', ERRANDS, openSettings],
  ['settings-unlocked', ERRANDS, chainSteps(openUpgrade, pressControls(/^Buy for/))],
  ['upgrade-limit', FULL, pressControls('Drop a pin', 'Save')],
  [
    'upgrade-purchasing',
    ERRANDS,
    chainSteps(
      openUpgrade,
      evaluateInPage(() => {
        globalThis.nearmarkPreview.billing.buyUnlock = () => new Promise(() => {});
      }),
      pressControls(/^Buy for/),
    ),
  ],
  [
    'upgrade-cancelled',
    { ...ERRANDS, purchase: 'cancelled' },
    chainSteps(openUpgrade, pressControls(/^Buy for/)),
  ],
  ['upgrade-failed', { ...ERRANDS, purchase: 'failed' }, chainSteps(openUpgrade, pressControls(/^Buy for/))],
  ['upgrade-nothing-to-restore', ERRANDS, chainSteps(openUpgrade, pressControls('Restore'))],
  ['upgrade-unavailable', { ...ERRANDS, purchase: 'unavailable' }, openUpgrade],
  ['export', ERRANDS, openExport],
  ['export-offline', { ...LONG, network: 'offline' }, openExport],
  ['export-empty', {}, chainSteps(pressControls('Skip'), openExport)],
  [
    'export-failed',
    ERRANDS,
    chainSteps(
      openExport,
      evaluateInPage(() => {
        window.open = () => null;
      }),
      pressControls('Export and share'),
      (app) => app.getControl('Retry').waitFor(),
    ),
  ],
  [
    'export-running',
    ERRANDS,
    chainSteps(
      openExport,
      evaluateInPage(() => {
        globalThis.nearmarkPreview.pdf.printPdf = () => new Promise(() => {});
      }),
      pressControls('Export and share'),
    ),
  ],
  ['export-limit', ERRANDS, chainSteps(openExport, exportPdf, exportPdf)],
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
    chainSteps(openDetails, breakMapsAppList, pressControls('Navigate'), waitForText('went wrong')),
  ],
  ['startup-damaged', {}, chainSteps(restartWith({ entitlement: '{' }), waitForText('set aside'))],
  [
    'startup-newer-format',
    {},
    chainSteps(restartWith({ formatVersion: '2' }), waitForText('Update Nearmark')),
  ],
];

export const SCENES = [...MAP_SCENES, ...LIST_SCENES, ...EDITING_SCENES, ...OTHER_SCENES, ...STARTUP_SCENES];

const ANIMATION_DURATION_MS = 900;

/** Brings the app into a scene and waits for its animations. */
export async function enterScene(app, [, parameters, runSteps], extraParameters) {
  await app.open({ ...parameters, ...extraParameters });
  await runSteps?.(app);
  await app.page.waitForTimeout(ANIMATION_DURATION_MS);
}
