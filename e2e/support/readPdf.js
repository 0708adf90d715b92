import { createCanvas } from '@napi-rs/canvas';

async function renderPixels(page, viewport) {
  const canvas = createCanvas(
    Math.ceil(viewport.width),
    Math.ceil(viewport.height),
  );
  await page.render({ canvas, viewport }).promise;
  return canvas
    .getContext('2d')
    .getImageData(0, 0, canvas.width, canvas.height);
}

async function readPage(page) {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  return {
    width: viewport.width,
    height: viewport.height,
    text: items.map(item => item.str + (item.hasEOL ? '\n' : '')).join(''),
    items: items.map(({ str, transform, width, height }) => ({
      text: str,
      left: transform[4],
      baseline: viewport.height - transform[5],
      width,
      fontSize: height,
    })),
    renderPixels: scale => renderPixels(page, page.getViewport({ scale })),
  };
}

/** Returns each page with its text and its positioned text items, in points from the top left. */
export async function readPdf(bytes) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    pages.push(await readPage(await pdf.getPage(pageNumber)));
  }
  return pages;
}

/** Returns the bounding box, in points, of the page's pixels that are close to `[red, green, blue]`. */
export async function findColorBounds(page, rgb) {
  const scale = 2;
  const { data, width } = await page.renderPixels(scale);
  const bounds = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (let index = 0; index < data.length / 4; index++) {
    if (
      rgb.every(
        (value, channel) => Math.abs(data[index * 4 + channel] - value) < 12,
      )
    ) {
      const x = index % width;
      const y = Math.floor(index / width);
      bounds.left = Math.min(bounds.left, x / scale);
      bounds.top = Math.min(bounds.top, y / scale);
      bounds.right = Math.max(bounds.right, (x + 1) / scale);
      bounds.bottom = Math.max(bounds.bottom, (y + 1) / scale);
    }
  }
  return bounds;
}
