import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

export const pdf = {
  /** Gives a data URI, because the iOS print renderer loads no local file. */
  captureMap(viewRef) {
    return captureRef(viewRef, { format: 'png', result: 'data-uri' });
  },

  /** `fileName` includes its extension and contains no slash. */
  async printPdf({ html, fileName, pageSize }) {
    // `textZoom` keeps Android's font size setting from overflowing the document's fixed pages.
    const result = await printToFileAsync({ html, ...pageSize, textZoom: 100 });
    // iOS resolves without a URI when its renderer produces no data.
    if (!result?.uri) throw new Error('printToFileAsync produced no file.');

    const namedFile = new File(Paths.cache, fileName);
    await new File(result.uri).move(namedFile, { overwrite: true });
    return namedFile.uri;
  },

  sharePdf(uri, title) {
    return shareAsync(uri, { mimeType: 'application/pdf', dialogTitle: title });
  },
};
