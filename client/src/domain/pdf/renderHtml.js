import escapeHtml from 'escape-html';

const COLUMN_LABELS = {
  number: 'No.',
  name: 'Name',
  address: 'Address',
  distance: 'Distance',
  notes: 'Notes',
};
const CREDITS = 'Map © Mapbox · Map data, addresses and routes © OpenStreetMap contributors';

function renderLines(lines) {
  return lines.map((line) => `<p>${escapeHtml(line)}</p>`).join('');
}

function renderLocationCells({ cells }) {
  return Object.entries(cells)
    .map(([name, lines]) => `<td class="${name}" dir="auto">${renderLines(lines)}</td>`)
    .join('');
}

function renderNotesCells({ cells, isContinued }) {
  return `<td class="label">${isContinued ? 'Notes, continued' : 'Notes'}</td>
    <td colspan="3" dir="auto">${renderLines(cells.notes)}</td>`;
}

function renderRow(row, rowIndex) {
  const isLocation = row.kind === 'location';
  const marker = `<div class="marker" style="background: ${escapeHtml(row.color)}">${row.number}</div>`;
  return `<tr class="${row.number % 2 === 0 ? 'even' : 'odd'}">
    <td class="number">${isLocation || rowIndex === 0 ? marker : ''}</td>
    ${isLocation ? renderLocationCells(row) : renderNotesCells(row)}
  </tr>`;
}

// WebKit neither repeats a table's header nor keeps its rows whole, so each page has its own table.
function renderTable(rows) {
  const headerCells = Object.entries(COLUMN_LABELS).map(
    ([name, label]) => `<th class="${name}">${label}</th>`,
  );
  return `<table><thead><tr>${headerCells.join('')}</tr></thead><tbody>${rows.map(renderRow).join('')}</tbody></table>`;
}

function renderFirstPageHeader({ titleLines, summaryLines, mapImageUri }) {
  return `<h1 dir="auto">${escapeHtml(titleLines.join('\n'))}</h1>
    <div class="summary">${renderLines(summaryLines)}</div>
    <img alt="Map of the numbered locations" src="${escapeHtml(mapImageUri)}">`;
}

function renderRunningHeader({ title, dateText }) {
  return `<header><b dir="auto">${escapeHtml(title)}</b><span>${dateText}</span></header>`;
}

function renderPage(content, pageIndex) {
  return `<section>
    ${pageIndex === 0 ? renderFirstPageHeader(content) : renderRunningHeader(content)}
    ${renderTable(content.pages[pageIndex])}
    <footer>
      <span><b>Nearmark</b> · ${CREDITS}</span><span>Page ${pageIndex + 1} of ${content.pages.length}</span>
    </footer>
  </section>`;
}

/** Renders the wrapped and paginated `content` that `buildDocument` prepares. All user text is escaped here. */
export function renderHtml(content, styleSheet) {
  return `<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <title>${escapeHtml(content.title)}</title>
    <style>${styleSheet}</style>
  </head>
  <body>${content.pages.map((_, pageIndex) => renderPage(content, pageIndex)).join('')}</body>
</html>`;
}
