/** Prints a `pdfDocument` on A4 in a new tab of `browserContext`, and returns the bytes. */
async function printPdf(browserContext, { html, isLandscape }) {
  const page = await browserContext.newPage();
  try {
    await page.setContent(html);
    return await page.pdf({ format: 'A4', landscape: isLandscape });
  } finally {
    await page.close();
  }
}

module.exports = { printPdf };
