import { joinDetails } from '../domain/formatting';
import {
  createSpacer,
  EMPTY_BLOCK,
  offsetBlock,
  overlayBlocks,
  stackBlocks,
} from './blocks';
import { createContinuationHeaderBlock, createHeaderBlock } from './header';
import { createFooterBlock, createWatermarkBlock } from './pageMarks';
import { CONTENT_WIDTH, PAGE_MARGIN, PORTRAIT_PAGE } from './pageStyle';
import { createRuleBlock } from './sections';

const CONTENT_HEIGHT =
  PORTRAIT_PAGE.height - PAGE_MARGIN.top - PAGE_MARGIN.bottom;

/** Returns the blocks of each page. The last row shares its page with the closing block. */
function distributeRows({
  letterhead,
  sections,
  availableHeight,
  closingHeight,
}) {
  const lastRow = sections.flatMap(section => section.rows).at(-1);
  const pages = [];
  let usedHeight = 0;

  function startPage(headerBlock) {
    pages.push([headerBlock]);
    usedHeight = headerBlock.height;
  }

  startPage(createHeaderBlock(letterhead));
  for (const section of sections) {
    section.rows.forEach((row, rowIndex) => {
      let sectionHeader = rowIndex === 0 ? section.header : EMPTY_BLOCK;
      const neededHeight =
        sectionHeader.height +
        row.height +
        (row === lastRow ? closingHeight : 0);
      if (usedHeight + neededHeight > availableHeight) {
        startPage(createContinuationHeaderBlock(letterhead));
        sectionHeader =
          rowIndex === 0 ? section.header : section.continuationHeader;
      }
      pages.at(-1).push(sectionHeader, row);
      usedHeight += sectionHeader.height + row.height;
    });
  }
  return pages;
}

/**
 * Lays `sections` out on portrait pages, each with header, footer and watermark, because
 * iOS repeats nothing on later pages by itself. `closingBlock` ends the last page.
 */
export function paginateSections({
  letterhead,
  sections,
  closingBlock = EMPTY_BLOCK,
  signature,
  watermarkText,
  precedingPageCount = 0,
}) {
  const { template, settings } = letterhead;
  const companyLine = joinDetails([
    settings.companyName,
    ...settings.companyAddress.split('\n'),
  ]);
  const footerText = `${template.footerText}\n${companyLine}`.trim();
  const createFooter = (pageNumber, pageCount) =>
    stackBlocks([
      createSpacer(20),
      createRuleBlock(),
      createSpacer(10),
      createFooterBlock({
        footerText,
        signature,
        pageNumber,
        pageCount,
        width: CONTENT_WIDTH,
      }),
    ]);
  const pages = distributeRows({
    letterhead,
    sections,
    availableHeight: CONTENT_HEIGHT - createFooter(1, 1).height,
    closingHeight: closingBlock.height,
  });
  return pages.map((blocks, pageIndex) => {
    const isLastPage = pageIndex === pages.length - 1;
    const footer = createFooter(
      precedingPageCount + pageIndex + 1,
      precedingPageCount + pages.length,
    );
    const bottomBlock = stackBlocks([
      isLastPage ? closingBlock : EMPTY_BLOCK,
      footer,
    ]);
    const content = overlayBlocks([
      stackBlocks(blocks),
      offsetBlock(bottomBlock, 0, CONTENT_HEIGHT - bottomBlock.height),
    ]);
    return {
      isLandscape: false,
      block: overlayBlocks([
        offsetBlock(content, PAGE_MARGIN.side, PAGE_MARGIN.top),
        createWatermarkBlock(watermarkText, PORTRAIT_PAGE),
      ]),
    };
  });
}
