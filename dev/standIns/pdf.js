const CAPTURE_SCALE = 3;

/** The PDF service for a browser: the "PDF" is the HTML document, opened in a new tab. */
export const browserPdf = {
  async captureMap(viewRef) {
    const drawing = viewRef.current.querySelector('[data-testid="map"] svg').cloneNode(true);
    // An SVG image cannot use the page's fonts, so the weight goes on the fallback font.
    drawing.setAttribute('font-weight', 'bold');
    const image = new Image();
    image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(drawing))}`;
    await image.decode();

    const canvas = document.createElement('canvas');
    canvas.width = image.width * CAPTURE_SCALE;
    canvas.height = image.height * CAPTURE_SCALE;
    canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/png');
  },

  async printPdf({ html }) {
    return URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' }));
  },

  async sharePdf(uri) {
    if (!window.open(uri)) throw new Error('The browser blocked the new tab; allow pop-ups for this page.');
  },
};
