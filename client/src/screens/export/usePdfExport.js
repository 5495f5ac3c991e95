import pTimeout from 'p-timeout';
import { useContext, useEffect, useRef } from 'react';

import { useExclusiveTask } from '../../components/useExclusiveTask';
import { buildDocument } from '../../domain/pdf/buildDocument';
import { AppContext } from '../../store/AppContext';
import {
  selectDistances,
  selectGroupLocations,
  selectMeasurement,
  selectSortedLocations,
} from '../../store/selectors';
import { colors } from '../../theme/tokens';

const BASE_RENDER_TIMEOUT_MS = 30_000;
const RENDER_TIMEOUT_PER_LOCATION_MS = 20;
// `sharePdf` resolves only when the sheet closes, so one that has not rejected within this time has opened.
const SHARE_REJECTION_TIMEOUT_MS = 500;

class ExportError extends Error {
  constructor(cause) {
    super('The PDF was not rendered or not shared', { cause });
    this.name = 'ExportError';
  }
}

/**
 * Returns `[exportPdf, isExporting]` for the group. `exportPdf(title, retry)` renders the PDF with the image from
 * the async `captureMapImage()`, opens the share sheet and counts the export. The failure toast and a purchase at the
 * free limit call `retry`. Leaving the screen abandons a running export.
 */
export function usePdfExport(groupId, captureMapImage) {
  const { store, actions, services } = useContext(AppContext);
  const { holdDistances, releaseDistances, runAction, runExport, showToast, hideToast } = actions;
  const { pdf, device } = services;
  const [runTask, isExporting] = useExclusiveTask();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      hideToast();
    };
  }, [hideToast]);

  // An arriving distance could renumber the markers between the snapshot and the table.
  useEffect(() => {
    if (!isExporting) return undefined;
    holdDistances(groupId);
    return releaseDistances;
  }, [isExporting, groupId, holdDistances, releaseDistances]);

  async function renderPdf(title) {
    const mapImageUri = await captureMapImage();
    const state = store.getState();
    return pdf.printPdf(
      buildDocument({
        title,
        date: new Date(),
        locations: selectSortedLocations(state, groupId),
        distancesById: selectDistances(state, groupId),
        measurement: selectMeasurement(state, groupId),
        unit: state.settings.unit,
        region: device.getRegion(),
        mapImageUri,
        colors,
      }),
    );
  }

  async function renderAndSharePdf(title) {
    const locationCount = selectGroupLocations(store.getState(), groupId).length;
    const timeoutMs = BASE_RENDER_TIMEOUT_MS + locationCount * RENDER_TIMEOUT_PER_LOCATION_MS;
    try {
      const uri = await pTimeout(renderPdf(title), timeoutMs);
      if (!isMountedRef.current) throw new Error('The export screen closed during the render');
      await pTimeout(pdf.sharePdf(uri, title), SHARE_REJECTION_TIMEOUT_MS, () => {});
    } catch (error) {
      throw new ExportError(error);
    }
  }

  async function exportPdf(title, retry) {
    try {
      await runTask(() => runAction(() => runExport(() => renderAndSharePdf(title)), retry));
    } catch (error) {
      if (!(error instanceof ExportError)) throw error;
      if (isMountedRef.current) showToast('Couldn’t export the PDF.', { label: 'Retry', onPress: retry });
    }
  }

  return [exportPdf, isExporting];
}
