import { FONTS, LENGTHS } from './geometry';
import { FONT_FAMILY } from './textWidth';

function formatFont({ size, lineHeight, isBold }) {
  return `font: ${isBold ? 700 : 400} ${size}px/${lineHeight}px ${FONT_FAMILY}`;
}

/**
 * Returns the document's CSS. Rows have stripes instead of borders, which would add to the heights that pagination
 * computes. Text arrives broken into lines; if a font is wider than estimated, a line wraps again and its page grows
 * onto another sheet, so nothing is clipped.
 */
export function buildStyleSheet(pageSize, geometry, colors) {
  const { margin, footerHeight, titleGap, sectionGap, cellPaddingX, cellPaddingY } = LENGTHS;
  const columnRules = Object.entries(geometry.columnWidths).map(
    ([name, width]) => `th.${name} { width: ${width}px; }`,
  );
  return `
    @page { size: ${pageSize.width}pt ${pageSize.height}pt; margin: 0; }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    html { -webkit-print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
    body { width: ${geometry.width}px; margin: 0 auto; color: ${colors.text}; ${formatFont(FONTS.cell)}; }
    h1, .summary, td { white-space: pre-wrap; overflow-wrap: break-word; text-align: left; }

    section { position: relative; min-height: ${geometry.height}px;
      padding: ${margin}px ${margin}px ${margin + footerHeight}px; }
    section + section { break-before: page; }
    h1 { margin-bottom: ${titleGap}px; color: ${colors.primary}; ${formatFont(FONTS.title)}; }
    .summary { color: ${colors.textMuted}; ${formatFont(FONTS.summary)}; }
    img { display: block; width: 100%; height: ${geometry.mapHeight}px; margin: ${sectionGap}px 0;
      border: 1px solid ${colors.outline}; border-radius: 12px; object-fit: cover; }

    header, footer { display: flex; justify-content: space-between; white-space: nowrap; color: ${colors.textMuted}; }
    header { height: ${LENGTHS.runningHeaderHeight}px; }
    header b { overflow: hidden; margin-right: ${sectionGap}px; text-overflow: ellipsis; color: ${colors.primary};
      font-size: ${FONTS.summary.size}px; }
    footer { position: absolute; right: ${margin}px; bottom: ${margin - cellPaddingY}px; left: ${margin}px;
      font-size: 10px; }
    footer b { color: ${colors.primary}; }

    table { width: 100%; table-layout: fixed; border-spacing: 0; font: inherit; }
    ${columnRules.join('\n')}
    th { height: ${LENGTHS.tableHeaderHeight}px; padding: 0 ${cellPaddingX}px; text-align: left;
      color: ${colors.primary}; border-bottom: 2px solid; }
    td { padding: ${cellPaddingY}px ${cellPaddingX}px; vertical-align: top; }
    tr.even { background: ${colors.background}; }
    th.number, td.number { text-align: center; }
    th.distance, td.distance { text-align: right; }
    td.name { ${formatFont(FONTS.name)}; }
    td.address { color: ${colors.textMuted}; }
    td.distance { font-weight: 700; white-space: nowrap; }
    td p { min-height: ${FONTS.cell.lineHeight}px; }
    td.notes, th.notes { padding-left: ${2 * cellPaddingX}px; padding-right: 0; }
    td.label { color: ${colors.textMuted}; font-style: italic; }
    .marker { width: fit-content; min-width: 23px; margin: -3px auto; padding: 3px 4px; border-radius: 12px;
      color: ${colors.onPrimary}; font-size: 11px; font-weight: 700; white-space: nowrap; }
  `;
}
