import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { pdf } from '../../src/services/pdf';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const DOCUMENT = {
  html: '<p>First</p>',
  fileName: 'Cafés B&B #2.pdf',
  pageSize: { width: 595, height: 842 },
};

beforeEach(() => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(html);
    return { uri: file.uri };
  });
});

test('captures the view as a data URI', async () => {
  const viewRef = { current: {} };
  captureRef.mockResolvedValue('data:image/png;base64,AAAA');

  expect(await pdf.captureMap(viewRef)).toBe('data:image/png;base64,AAAA');
  expect(captureRef).toHaveBeenCalledWith(viewRef, { format: 'png', result: 'data-uri' });
});

test('prints at the page size, whatever the system font size', async () => {
  await pdf.printPdf(DOCUMENT);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>First</p>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test('gives the file its name', async () => {
  const uri = await pdf.printPdf(DOCUMENT);

  expect(uri).toMatch(/\/Caf%C3%A9s%20B&B%20%232\.pdf$/);
});

test('replaces an earlier export with the same name', async () => {
  await pdf.printPdf(DOCUMENT);

  const uri = await pdf.printPdf({ ...DOCUMENT, html: '<p>Second</p>' });

  expect(await new File(uri).text()).toBe('<p>Second</p>');
});

test('rejects when the renderer resolves without a file', async () => {
  printToFileAsync.mockResolvedValue({});

  await expect(pdf.printPdf(DOCUMENT)).rejects.toThrow('produced no file');
});

test('shares the file as a PDF', async () => {
  await pdf.sharePdf('file:///cache/Errands.pdf', 'Errands');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/Errands.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'Errands',
  });
});
