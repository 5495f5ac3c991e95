import { fireEvent, screen, within } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { buildEntries } from '../../../dev/samples/entries';
import { buildRandomLocations } from '../../../dev/samples/randomLocations';
import { PreviewMap } from '../../../dev/standIns/map/PreviewMap';
import {
  advanceTime,
  getControl,
  openList,
  runAndSettle,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../support/renderApp';
import { deferCalls, NOW } from '../support/services';

const EXPORT_DURATION_MS = 1500;
const RENDER_TIMEOUT_MS = 31_000;
const FAILURE_MESSAGE = 'Couldn’t export the PDF.';

function buildShopEntries(values) {
  return buildEntries(
    { groups: [{ id: 'shops', name: 'Shops', locations: buildRandomLocations(2) }], ...values },
    NOW,
  );
}

async function openExport() {
  await openList();
  await pressControl('Export PDF');
}

/** Opens the export of "Saturday errands", with no export used. */
async function renderExport(options) {
  const services = await renderApp({ sample: 'full', ...options });
  await openExport();
  return services;
}

async function pressAndExport(label = 'Export and share') {
  await pressControl(label);
  await advanceTime(EXPORT_DURATION_MS);
}

async function chooseGroup(name) {
  await pressControl(/^Group:/);
  await pressControl(new RegExp(`^${name},`));
}

function getPreview() {
  return within(getControl(/^Map of \d+ location/));
}

function getPreviewMarkerLabels() {
  const markers = getPreview().getAllByLabelText(/^Marker/);
  return markers.map(({ props }) => props.accessibilityLabel).sort();
}

function getPrintedDocument(pdf) {
  return pdf.printPdf.mock.lastCall[0];
}

/** Returns each table row's number and name in the format of a marker's label. */
function getTableLabels(pdf) {
  const matches = getPrintedDocument(pdf).html.matchAll(/class="marker"[^>]*>(\d+)<.*?<p>(.*?)<\/p>/gs);
  return [...matches].map(([, number, name]) => `Marker ${number}: ${name}`);
}

test('acceptance 11: an export shares a PDF with the map and table, and the counter reads 1 of 3', async () => {
  const { pdf } = await renderExport();
  expect(screen.getByText('0 of 3')).toBeOnTheScreen();

  await pressAndExport();

  expect(getPrintedDocument(pdf).html).toContain('src="data:image/png;base64,AAAA"');
  expect(getTableLabels(pdf)).toEqual(getPreviewMarkerLabels());
  expect(pdf.sharePdf.mock.calls).toEqual([['file:///cache/Saturday errands.pdf', 'Saturday errands']]);
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

describe('the form', () => {
  test('the title follows the group', async () => {
    await renderExport();
    await chooseGroup('My Locations');

    expect(getControl('Title')).toHaveDisplayValue('My Locations');
  });

  test('an edited title stays when the group changes', async () => {
    await renderExport();
    await typeText('Title', 'Weekend');
    await chooseGroup('My Locations');

    expect(getControl('Title')).toHaveDisplayValue('Weekend');
  });

  test('a blank title is refused', async () => {
    const { pdf } = await renderExport();
    await typeText('Title', '   ');
    await pressAndExport();

    expect(screen.getByText('Enter a title')).toBeOnTheScreen();
    expect(pdf.printPdf).not.toHaveBeenCalled();
  });

  test('an empty group cannot be exported', async () => {
    await renderExport({ sample: 'long' });
    await chooseGroup('My Locations');

    expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
    expect(getControl('Export and share')).toBeDisabled();
  });

  test('an empty group leads to its map', async () => {
    await renderExport({ sample: 'long' });
    await chooseGroup('My Locations');
    await pressControl('Go to the map');

    expect(screen.queryByText('Nothing to export yet')).not.toBeOnTheScreen();
    expect(screen.getAllByText('No locations yet')).not.toHaveLength(0);
  });
});

describe('the document', () => {
  test('a group that is not on the map gets road distances', async () => {
    const { pdf } = await renderExport({ sample: 'errands' });
    await chooseGroup('My Locations');
    await pressAndExport();

    expect(getTableLabels(pdf)).toEqual(getPreviewMarkerLabels());
    expect(getPrintedDocument(pdf).html).toContain('Riverton Library');
    expect(getPrintedDocument(pdf).html).not.toContain('≈');
  });

  test('an offline export has straight-line distances', async () => {
    const { pdf } = await renderExport({ isOnline: false });
    await pressAndExport();

    expect(screen.getByText(/parts of the map may be blank/)).toBeOnTheScreen();
    expect(getPrintedDocument(pdf).html.match(/<p>≈ \d/g)).toHaveLength(6);
  });

  test('the preview has no user dot', async () => {
    await renderExport();

    expect(getPreview().queryByLabelText('Your position')).not.toBeOnTheScreen();
  });

  test('the table keeps the numbers of the snapshot when the user moves during the export', async () => {
    const { pdf, position } = await renderExport();
    const captures = deferCalls(pdf.captureMap);
    await pressAndExport();
    const capturedLabels = getPreviewMarkerLabels();

    await runAndSettle(() => position.moveTo({ latitude: 45.56, longitude: -122.66 }));
    await runAndSettle(() => captures[0].resolve('data:,'));

    expect(getTableLabels(pdf)).toEqual(capturedLabels);
    expect(getPreviewMarkerLabels()).not.toEqual(capturedLabels);
  });

  test('the snapshot waits for the map of the chosen group', async () => {
    let reportReady;
    function SlowMap({ onReady, ...props }) {
      if (props.isInteractive === false) reportReady = onReady;
      return <PreviewMap {...props} />;
    }
    const { pdf } = await renderExport({ MapView: SlowMap });
    await runAndSettle(reportReady);
    await chooseGroup('My Locations');

    await pressAndExport();
    expect(pdf.captureMap).not.toHaveBeenCalled();

    await runAndSettle(reportReady);
    await advanceTime(EXPORT_DURATION_MS);
    expect(pdf.captureMap).toHaveBeenCalledTimes(1);
  });

  test('the keyboard closes before the snapshot', async () => {
    const { pdf } = await renderExport();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await pressAndExport();

    expect(dismissKeyboard.mock.invocationCallOrder[0]).toBeLessThan(
      pdf.captureMap.mock.invocationCallOrder[0],
    );
  });
});

describe('counting', () => {
  test('a double tap exports once', async () => {
    const { pdf } = await renderExport();
    fireEvent.press(getControl('Export and share'));
    await pressAndExport();

    expect(pdf.sharePdf).toHaveBeenCalledTimes(1);
    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });

  test('an export is stored as used while the share sheet is still open', async () => {
    const services = await renderExport();
    deferCalls(services.pdf.sharePdf);
    await pressAndExport();

    await restartApp(services);
    await openExport();

    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });

  test.each(['captureMap', 'printPdf', 'sharePdf'])(
    'a failure of %s is shown and not counted',
    async (member) => {
      const { pdf } = await renderExport();
      pdf[member].mockRejectedValue(new Error('Native failure'));
      await pressAndExport();

      expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
      expect(screen.getByText('0 of 3')).toBeOnTheScreen();
    },
  );

  test('Retry exports what the form holds by then', async () => {
    const { pdf } = await renderExport();
    pdf.printPdf.mockRejectedValueOnce(new Error('Native failure'));
    await pressAndExport();
    await chooseGroup('My Locations');
    await pressAndExport('Retry');

    expect(getPrintedDocument(pdf).html).toContain('14 locations');
    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });

  test('a render that finishes after its timeout is neither shared nor counted', async () => {
    const { pdf } = await renderExport();
    const renders = deferCalls(pdf.printPdf);
    await pressControl('Export and share');
    await advanceTime(RENDER_TIMEOUT_MS);
    await runAndSettle(() => renders[0].resolve('file:///cache/late.pdf'));

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(pdf.sharePdf).not.toHaveBeenCalled();
    expect(screen.getByText('0 of 3')).toBeOnTheScreen();
  });

  test('leaving the screen abandons the export', async () => {
    const { pdf } = await renderExport();
    const renders = deferCalls(pdf.printPdf);
    await pressAndExport();
    await pressControl('Back');
    await runAndSettle(() => renders[0].resolve('file:///cache/late.pdf'));

    expect(pdf.sharePdf).not.toHaveBeenCalled();
    expect(screen.queryByText(FAILURE_MESSAGE)).not.toBeOnTheScreen();
  });
});

describe('the free limit', () => {
  test('a fourth export waits for the purchase and then continues', async () => {
    const { pdf } = await renderExport({ entries: buildShopEntries({ exportsUsed: 3 }) });
    await pressAndExport();
    expect(pdf.printPdf).not.toHaveBeenCalled();

    await pressAndExport(/^Buy for/);

    expect(pdf.sharePdf).toHaveBeenCalledTimes(1);
  });

  test('a used-up quota offers the unlock', async () => {
    await renderExport({ entries: buildShopEntries({ exportsUsed: 3 }) });
    await pressControl('Unlock');

    expect(getControl(/^Buy for/)).toBeOnTheScreen();
  });

  test('the unlocked app has no counter', async () => {
    await renderExport({ entries: buildShopEntries({ isUnlocked: true }) });

    expect(getControl('Export and share')).toBeEnabled();
    expect(screen.queryByText('Free exports used')).not.toBeOnTheScreen();
  });
});
