import * as z from 'zod';
import { formatNumber, formatUngroupedNumber } from './formatting';
import {
  MAX_BREAK_MINUTES,
  MAX_DISTANCE_KM,
  MAX_QUANTITY,
  MAX_TEXT_LENGTHS,
  MAX_TRAVEL_MINUTES,
} from './limits';
import { parseDecimal, parseMinutes, parseTime } from './parsing';
import { normalizeMultilineText, normalizeSingleLineText } from './text';

// Each schema turns the text of one input into its stored value.

function createParserSchema(parseText) {
  return z.string().transform((text, context) => {
    const { value, errorMessage } = parseText(text);
    if (errorMessage) {
      context.addIssue({ code: 'custom', message: errorMessage });
    }
    return value;
  });
}

export function createTextSchema(maxLength, { isMultiline = false } = {}) {
  return z
    .string()
    .overwrite(isMultiline ? normalizeMultilineText : normalizeSingleLineText)
    .refine(text => text.length <= maxLength, {
      error: ({ input }) =>
        `Höchstens ${formatNumber(maxLength)} Zeichen (${formatNumber(input.length - maxLength)} zu viel)`,
    });
}

/** Rejects an empty value with "<label> fehlt". */
export function requireValue(schema, label) {
  return schema.refine(Boolean, `${label} fehlt`);
}

/** Returns the first message of `schema` for `text`, or undefined for valid text. */
export function findErrorMessage(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

/** Returns the text that an input shows for each field of `schemas`. */
export function toInputTexts(record, schemas) {
  const toInputText = value =>
    typeof value === 'number' ? formatUngroupedNumber(value) : (value ?? '');
  return Object.fromEntries(
    Object.keys(schemas).map(name => [name, toInputText(record[name])]),
  );
}

/** Parses each field on its own. Returns `validValues` and `fieldErrors` as `{ fieldName, message }`. */
export function parseValidFields(texts, schemas) {
  const validValues = {};
  const fieldErrors = [];
  for (const [fieldName, schema] of Object.entries(schemas)) {
    const { success, data, error } = schema.safeParse(texts[fieldName]);
    if (success) {
      validValues[fieldName] = data;
    } else {
      fieldErrors.push({ fieldName, message: error.issues[0].message });
    }
  }
  return { validValues, fieldErrors };
}

export const startTimeSchema = createParserSchema(text =>
  parseTime(text, { allowEndOfDay: false }),
);

export const endTimeSchema = createParserSchema(text =>
  parseTime(text, { allowEndOfDay: true }),
);

export const breakMinutesSchema = createParserSchema(text =>
  parseMinutes(text, { maxMinutes: MAX_BREAK_MINUTES }),
);

export const travelMinutesSchema = createParserSchema(text =>
  parseMinutes(text, { maxMinutes: MAX_TRAVEL_MINUTES }),
).transform(minutes => minutes || null);

export const distanceSchema = createParserSchema(text =>
  parseDecimal(text.replace(/km\s*$/i, ''), {
    maxValue: MAX_DISTANCE_KM,
    maxDecimalCount: 1,
  }),
).transform(distanceKm => distanceKm ?? 0);

export const quantitySchema = createParserSchema(text =>
  parseDecimal(text, { maxValue: MAX_QUANTITY, maxDecimalCount: 3 }),
);

export const clientNameSchema = requireValue(
  createTextSchema(MAX_TEXT_LENGTHS.clientName),
  'Name',
);

export const signerInputSchema = z.object({
  signerName: requireValue(
    createTextSchema(MAX_TEXT_LENGTHS.signerName),
    'Name',
  ),
  remark: createTextSchema(MAX_TEXT_LENGTHS.remark),
});

export const settingsInputSchema = z.object({
  companyName: createTextSchema(MAX_TEXT_LENGTHS.companyName),
  companyAddress: createTextSchema(MAX_TEXT_LENGTHS.companyAddress, {
    isMultiline: true,
  }),
  defaultBreak: breakMinutesSchema,
  jobPrefix: createTextSchema(MAX_TEXT_LENGTHS.jobPrefix),
});
