import * as z from 'zod';
import { FIELD_LABELS } from '../labels';
import { pickFields } from './collections';
import {
  breakMinutesSchema,
  createTextSchema,
  distanceSchema,
  endTimeSchema,
  parseValidFields,
  quantitySchema,
  requireValue,
  startTimeSchema,
  toInputTexts,
  travelMinutesSchema,
} from './inputSchemas';
import { MAX_TEXT_LENGTHS } from './limits';
import { EMPTY_MATERIAL_LINE, EMPTY_WORKER_ENTRY } from './timesheet';
import { addDerivedMinutes, hasValidWorkingTime } from './workingTime';

// Form values have the shape of a timesheet, with the typed text in place of each value.

/** The wizard's steps in order, each with the fields that it validates. */
export const STEP_FIELDS = {
  job: ['jobNumber', 'location'],
  workers: ['workerEntries'],
  description: ['workDescription'],
  materials: ['distanceKm', 'materialLines'],
  review: [],
};
export const WIZARD_STEPS = Object.keys(STEP_FIELDS);

// These come from pickers and need no parsing.
const SELECTION_FIELDS = ['clientId', 'billingDate', 'dayType'];

// What a draft may store. Only the job number is required.
const JOB_SCHEMAS = {
  jobNumber: requireValue(
    createTextSchema(MAX_TEXT_LENGTHS.jobNumber),
    FIELD_LABELS.jobNumber,
  ),
  location: createTextSchema(MAX_TEXT_LENGTHS.location),
  workDescription: createTextSchema(MAX_TEXT_LENGTHS.workDescription, {
    isMultiline: true,
  }),
  distanceKm: distanceSchema,
};
const WORKING_TIME_SCHEMAS = {
  start: startTimeSchema,
  end: endTimeSchema,
  breakMinutes: breakMinutesSchema,
};
export const WORKING_TIME_FIELDS = Object.keys(WORKING_TIME_SCHEMAS);
const WORKER_SCHEMAS = {
  name: createTextSchema(MAX_TEXT_LENGTHS.workerName),
  ...WORKING_TIME_SCHEMAS,
  qualification: createTextSchema(MAX_TEXT_LENGTHS.qualification),
  travelMinutes: travelMinutesSchema,
};
const MATERIAL_SCHEMAS = {
  description: createTextSchema(MAX_TEXT_LENGTHS.materialDescription),
  quantity: quantitySchema,
  unit: createTextSchema(MAX_TEXT_LENGTHS.unit),
};

function isBlankMaterialLine({ description, quantity, unit }) {
  return description === '' && quantity === null && unit === '';
}

const workingTimeSchema = z.object(WORKING_TIME_SCHEMAS);

const completeWorkerSchema = z
  .object({
    ...WORKER_SCHEMAS,
    name: requireValue(WORKER_SCHEMAS.name, FIELD_LABELS.name),
    start: requireValue(WORKER_SCHEMAS.start, FIELD_LABELS.start),
    end: requireValue(WORKER_SCHEMAS.end, FIELD_LABELS.end),
  })
  .refine(entry => !entry.start || !entry.end || hasValidWorkingTime(entry), {
    path: ['end'],
    error: 'Ungültige Arbeitszeit',
  });

const completeMaterialSchema = z
  .object(MATERIAL_SCHEMAS)
  .refine(line => line.description !== '' || isBlankMaterialLine(line), {
    path: ['description'],
    error: 'Bezeichnung fehlt',
  });

/** What "Weiter" requires. */
export const timesheetFormSchema = z.object({
  ...JOB_SCHEMAS,
  location: requireValue(JOB_SCHEMAS.location, FIELD_LABELS.location),
  workerEntries: z.array(completeWorkerSchema),
  materialLines: z.array(completeMaterialSchema),
});

/** Returns `{ start, end, breakMinutes }`, or null while one of them does not parse. */
export function parseWorkingTime(workerValues) {
  return workingTimeSchema.safeParse(workerValues).data ?? null;
}

/** Returns `{ step, name }` of the first invalid field within `steps`, or undefined. */
export function findFirstInvalidField(formValues, steps) {
  const issues = timesheetFormSchema.safeParse(formValues).error?.issues ?? [];
  const [invalidField] = steps.flatMap(step =>
    issues
      .filter(({ path }) => STEP_FIELDS[step].includes(path[0]))
      .map(({ path }) => ({ step, name: path.join('.') })),
  );
  return invalidField;
}

export function toWorkerValues(workerEntry) {
  return { id: workerEntry.id, ...toInputTexts(workerEntry, WORKER_SCHEMAS) };
}

export function toMaterialValues(materialLine) {
  return {
    id: materialLine.id,
    ...toInputTexts(materialLine, MATERIAL_SCHEMAS),
  };
}

export function toFormValues(timesheet) {
  return {
    ...pickFields(timesheet, SELECTION_FIELDS),
    // A distance of 0 shows as an empty field.
    ...toInputTexts(
      { ...timesheet, distanceKm: timesheet.distanceKm || null },
      JOB_SCHEMAS,
    ),
    workerEntries: timesheet.workerEntries.map(toWorkerValues),
    materialLines: timesheet.materialLines.map(toMaterialValues),
  };
}

/**
 * Applies `formValues` to `storedTimesheet`. A field that does not parse keeps its
 * stored value and is listed in `fieldErrors` as `{ fieldName, message }`.
 */
export function parseDraft(formValues, storedTimesheet) {
  const fieldErrors = [];

  function parseRecord(values, schemas, storedRecord) {
    const parsed = parseValidFields(values, schemas);
    fieldErrors.push(...parsed.fieldErrors);
    return { ...storedRecord, ...parsed.validValues };
  }

  function parseRows(listName, schemas, emptyRow) {
    const storedRows = new Map(
      storedTimesheet[listName].map(row => [row.id, row]),
    );
    return formValues[listName].map(values =>
      parseRecord(
        values,
        schemas,
        storedRows.get(values.id) ?? { ...emptyRow, id: values.id },
      ),
    );
  }

  const draft = {
    ...parseRecord(formValues, JOB_SCHEMAS, storedTimesheet),
    ...pickFields(formValues, SELECTION_FIELDS),
    workerEntries: parseRows(
      'workerEntries',
      WORKER_SCHEMAS,
      EMPTY_WORKER_ENTRY,
    ),
    materialLines: parseRows(
      'materialLines',
      MATERIAL_SCHEMAS,
      EMPTY_MATERIAL_LINE,
    ).filter(line => !isBlankMaterialLine(line)),
  };
  return { draft: addDerivedMinutes(draft), fieldErrors };
}
