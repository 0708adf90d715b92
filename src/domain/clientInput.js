import stringify from 'fast-json-stable-stringify';
import * as z from 'zod';
import { pickFields } from './collections';
import { clientNameSchema, createTextSchema } from './inputSchemas';
import { MAX_TEXT_LENGTHS } from './limits';
import { STANDARD_TEMPLATE } from './template';

export const clientInputSchema = z.object({
  name: clientNameSchema,
  contact: createTextSchema(MAX_TEXT_LENGTHS.clientContact),
  notes: createTextSchema(MAX_TEXT_LENGTHS.clientNotes, { isMultiline: true }),
  template: z.looseObject({
    title: createTextSchema(MAX_TEXT_LENGTHS.templateTitle).transform(
      title => title || STANDARD_TEMPLATE.title,
    ),
    footerText: createTextSchema(MAX_TEXT_LENGTHS.footerText),
  }),
});

/** `client` is null for a new client. */
export function toClientInput(client) {
  return {
    name: client?.name ?? '',
    contact: client?.contact ?? '',
    notes: client?.notes ?? '',
    template: client?.template ?? STANDARD_TEMPLATE,
  };
}

/** A client whose template settings are all standard has no template. */
export function applyClientInput(client, formValues) {
  const templateSettings = pickFields(
    formValues.template,
    Object.keys(STANDARD_TEMPLATE),
  );
  const isStandard =
    stringify(templateSettings) === stringify(STANDARD_TEMPLATE);
  return {
    ...client,
    ...formValues,
    template: isStandard ? null : formValues.template,
  };
}
