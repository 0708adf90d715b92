import * as z from 'zod';
import { DAY_TYPES } from './dayType';
import { EXPORT_URI_PATTERN } from './fileNames';
import { FORM_FIELDS } from './formFields';
import { STATE_NAMES } from './holidays';
import { IMAGE_URI_PATTERN } from './images';
import {
  MAX_BREAK_MINUTES,
  MAX_DISTANCE_KM,
  MAX_MATERIAL_LINE_COUNT,
  MAX_QUANTITY,
  MAX_TEXT_LENGTHS,
  MAX_TRAVEL_MINUTES,
  MAX_WORKER_COUNT,
} from './limits';
import { calculateSignatureChecksum } from './signatureChecksum';
import { createContentSnapshot } from './snapshot';
import { hasValidSignature, STATUSES } from './status';
import { addDerivedMinutes } from './workingTime';

export const BACKUP_FORMAT = 'stundensiegel-backup';
export const BACKUP_FORMAT_VERSION = 1;
export const MANIFEST_FILE_NAME = 'manifest.json';
export const SETTINGS_FILE_NAME = 'settings.json';
export const CLIENTS_FILE_NAME = 'clients.json';

export function getBatchFileName(batchIndex) {
  return `timesheets/${String(batchIndex + 1).padStart(5, '0')}.json`;
}

/** True for an archive entry that would be extracted outside the target directory. */
export function isUnsafeEntryPath(entryPath) {
  return (
    /^([/\\]|[a-z]:)/i.test(entryPath) ||
    entryPath.split(/[/\\]/).includes('..')
  );
}

const id = z.guid();
const timestamp = z.iso.datetime();
const time = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/)
  .nullable();
const percent = z.number().min(0).max(100);
const imageUri = z.string().regex(IMAGE_URI_PATTERN).nullable();
const breakMinutes = z.int().min(0).max(MAX_BREAK_MINUTES);

function createStoredTextSchema(limitName) {
  return z.string().max(MAX_TEXT_LENGTHS[limitName]);
}

const jobNumber = createStoredTextSchema('jobNumber').regex(/^\S.*$/);

export const manifestHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: z.int().min(1),
});

export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: timestamp,
  batchCount: z.int().min(0),
  missingFileUris: z.array(z.string()),
});

export const backupSettingsSchema = z.object({
  companyName: createStoredTextSchema('companyName'),
  companyAddress: createStoredTextSchema('companyAddress'),
  logoUri: imageUri,
  defaultBreak: breakMinutes,
  jobPrefix: createStoredTextSchema('jobPrefix'),
  holidayState: z.enum(Object.keys(STATE_NAMES)).nullable(),
});

const templateSchema = z.object({
  id,
  title: createStoredTextSchema('templateTitle'),
  headerLogoUri: imageUri,
  footerText: createStoredTextSchema('footerText'),
  accentColor: z.string().regex(/^#[0-9a-f]{6}$/i),
  showMaterials: z.boolean(),
  showDistance: z.boolean(),
  showBreak: z.boolean(),
  backgroundImageUri: imageUri,
  fieldPositions: z.partialRecord(
    z.enum(Object.keys(FORM_FIELDS)),
    z.object({ x: percent, y: percent, w: percent, h: percent }),
  ),
  workerRowSpacing: percent,
});

export const backupClientsSchema = z.array(
  z.object({
    id,
    name: createStoredTextSchema('clientName').min(1),
    contact: createStoredTextSchema('clientContact'),
    notes: createStoredTextSchema('clientNotes'),
    createdAt: timestamp,
    updatedAt: timestamp,
    template: templateSchema.nullable(),
  }),
);

const workerEntrySchema = z.object({
  id,
  name: createStoredTextSchema('workerName'),
  start: time,
  end: time,
  breakMinutes,
  qualification: createStoredTextSchema('qualification'),
  travelMinutes: z.int().min(1).max(MAX_TRAVEL_MINUTES).nullable(),
});

const materialLineSchema = z.object({
  id,
  description: createStoredTextSchema('materialDescription'),
  quantity: z.number().min(0).max(MAX_QUANTITY).nullable(),
  unit: createStoredTextSchema('unit'),
});

const signatureSchema = z
  .object({
    id,
    timesheetId: id,
    signerName: createStoredTextSchema('signerName').min(1),
    remark: createStoredTextSchema('remark'),
    svgPath: z.string().regex(/^M[\d. MLQ]+$/),
    signedAt: timestamp,
    contentSnapshot: z.string(),
    clientSnapshot: z.string(),
    signatureChecksum: z.string(),
    valid: z.boolean(),
  })
  .refine(
    signature =>
      signature.signatureChecksum === calculateSignatureChecksum(signature),
    'signatureChecksum does not match',
  );

const exportSchema = z.object({
  id,
  timesheetId: id,
  fileUri: z.string().regex(EXPORT_URI_PATTERN),
  createdAt: timestamp,
  signedVersion: z.boolean(),
  contentSnapshot: z.string(),
});

function hasConsistentSignatures(timesheet) {
  const validSignatures = timesheet.signatures.filter(
    signature => signature.valid,
  );
  return (
    validSignatures.length === (hasValidSignature(timesheet) ? 1 : 0) &&
    validSignatures.every(
      signature =>
        signature.contentSnapshot === createContentSnapshot(timesheet),
    ) &&
    (timesheet.status === 'draft' || timesheet.signatures.length > 0)
  );
}

function hasMatchingTimesheetIds({
  id: timesheetId,
  signatures,
  exportRecords,
}) {
  return [...signatures, ...exportRecords].every(
    record => record.timesheetId === timesheetId,
  );
}

export const backupBatchSchema = z.array(
  z
    .object({
      id,
      jobNumber,
      baseJobNumber: jobNumber.nullable(),
      clientId: id.nullable(),
      billingDate: z.iso.date(),
      dayType: z.enum(DAY_TYPES),
      location: createStoredTextSchema('location'),
      distanceKm: z.number().min(0).max(MAX_DISTANCE_KM),
      workDescription: createStoredTextSchema('workDescription'),
      status: z.enum(STATUSES),
      createdAt: timestamp,
      updatedAt: timestamp,
      workerEntries: z.array(workerEntrySchema).min(1).max(MAX_WORKER_COUNT),
      materialLines: z.array(materialLineSchema).max(MAX_MATERIAL_LINE_COUNT),
      signatures: z.array(signatureSchema),
      exportRecords: z.array(exportSchema),
    })
    .refine(hasConsistentSignatures, 'status, content and signatures disagree')
    .refine(
      hasMatchingTimesheetIds,
      'a signature or export has another timesheetId',
    )
    .transform(addDerivedMinutes),
);
