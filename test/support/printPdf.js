import { PDFParse } from 'pdf-parse';

/** Prints `page` with Chromium, also to `path` if given. Resolves the text and the size in points of each page. */
export async function printPdf(page, path) {
  const pdf = await page.pdf({ path, preferCSSPageSize: true });
  const parser = new PDFParse({ data: new Uint8Array(pdf) });
  const { pages } = await parser.getText();
  const { pages: pageSizes } = await parser.getInfo({ parsePageInfo: true });
  await parser.destroy();
  return { pageSizes, pageTexts: pages.map(({ text }) => text.replace(/[ \t]+/g, ' ')) };
}
