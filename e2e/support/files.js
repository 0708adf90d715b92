import { createCanvas } from '@napi-rs/canvas';
import { PageSizes, PDFDocument, rgb } from 'pdf-lib';

/** The cells of the generated form in percent, under the labels of the app's fields. */
export const FORM_CELLS = {
  Auftragsnummer: { x: 8, y: 14, w: 26, h: 3 },
  Abrechnungsdatum: { x: 37, y: 14, w: 26, h: 3 },
  Tagesart: { x: 66, y: 14, w: 26, h: 3 },
  Kunde: { x: 8, y: 21, w: 26, h: 3 },
  Einsatzort: { x: 37, y: 21, w: 55, h: 3 },
  Name: { x: 8, y: 29, w: 42, h: 3, rowCount: 4 },
  Beginn: { x: 50, y: 29, w: 14, h: 3, rowCount: 4 },
  Ende: { x: 64, y: 29, w: 14, h: 3, rowCount: 4 },
  Stunden: { x: 78, y: 29, w: 14, h: 3, rowCount: 4 },
  Gesamtstunden: { x: 78, y: 45, w: 14, h: 3 },
  Unterschrift: { x: 54, y: 82, w: 38, h: 8 },
  'Ausgeführte Arbeiten': { x: 8, y: 57, w: 84, h: 18 },
  'Name in Druckbuchstaben': { x: 8, y: 80, w: 34, h: 3 },
  'Datum der Unterschrift': { x: 8, y: 87, w: 26, h: 3 },
};

function drawForm(page) {
  const { width, height } = page.getSize();
  page.drawText('TAGELOHNZETTEL', {
    x: width * 0.08,
    y: height * 0.92,
    size: 22,
  });
  for (const [label, { x, y, w, h, rowCount = 1 }] of Object.entries(
    FORM_CELLS,
  )) {
    const left = (x * width) / 100;
    const top = height - (y * height) / 100;
    const cellHeight = (h * height) / 100;
    page.drawText(label, { x: left, y: top + 4, size: 9 });
    for (let rowNumber = 1; rowNumber <= rowCount; rowNumber++) {
      page.drawRectangle({
        x: left,
        y: top - rowNumber * cellHeight,
        width: (w * width) / 100,
        height: cellHeight,
        borderWidth: 0.6,
        borderColor: rgb(0, 0, 0),
      });
    }
  }
}

export function toPdfFile(bytes) {
  return {
    name: 'Formular.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(bytes),
  };
}

/** `modifyPdf` can rotate, crop or otherwise change the pdf-lib document. */
export async function buildFormPdf({ pageCount = 1, modifyPdf } = {}) {
  const pdf = await PDFDocument.create();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    drawForm(pdf.addPage(PageSizes.A4));
  }
  modifyPdf?.(pdf);
  return toPdfFile(await pdf.save({ useObjectStreams: false }));
}

/** A PNG of one colour inside a transparent `margin`. */
export function buildPngFile({ width, height, color = '#C2550A', margin = 0 }) {
  const canvas = createCanvas(width, height);
  const context = Object.assign(canvas.getContext('2d'), { fillStyle: color });
  context.fillRect(margin, margin, width - 2 * margin, height - 2 * margin);
  return {
    name: 'Logo.png',
    mimeType: 'image/png',
    buffer: canvas.toBuffer('image/png'),
  };
}

export function toDataUri({ mimeType, buffer }) {
  return `data:${mimeType};base64,${buffer.toString('base64')}`;
}
