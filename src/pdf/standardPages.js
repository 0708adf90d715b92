import { darkenUntilReadable } from '../domain/colors';
import { createConfirmationBlock } from './confirmation';
import { getWatermarkText } from './pageMarks';
import { paginateSections } from './paginate';
import {
  createDescriptionSection,
  createJobSection,
  createMaterialsSection,
  createWorkersSection,
} from './timesheetSections';

const SECTION_BUILDERS = {
  workers: createWorkersSection,
  description: createDescriptionSection,
  materials: createMaterialsSection,
};

function buildPages(printData, { title, sectionNames, precedingPageCount }) {
  const { timesheet, template, settings, signature } = printData;
  const color = darkenUntilReadable(template.accentColor);
  const sections = Object.entries(SECTION_BUILDERS)
    .filter(([sectionName]) => sectionNames.includes(sectionName))
    .map(([, createSection]) => createSection(printData, color));
  return paginateSections({
    letterhead: {
      title,
      subtitle: `Auftrag ${timesheet.jobNumber}`,
      template,
      settings,
    },
    sections: [createJobSection(printData), ...sections],
    closingBlock: createConfirmationBlock(signature, color),
    signature,
    watermarkText: getWatermarkText(signature),
    precedingPageCount,
  });
}

export function buildStandardPages(printData) {
  return buildPages(printData, {
    title: printData.template.title,
    sectionNames: Object.keys(SECTION_BUILDERS),
    precedingPageCount: 0,
  });
}

/** The pages after a client's form: the job's facts, `sectionNames` and the signature. */
export function buildAttachmentPages(printData, sectionNames) {
  return buildPages(printData, {
    title: 'Anlage',
    sectionNames,
    precedingPageCount: 1,
  });
}
