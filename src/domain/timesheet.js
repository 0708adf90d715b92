import { getDefaultDayType } from './dayType';
import { createId } from './ids';
import { hasValidWorkingTime } from './workingTime';

export const EMPTY_WORKER_ENTRY = {
  name: '',
  start: null,
  end: null,
  breakMinutes: 0,
  qualification: '',
  travelMinutes: null,
};

export const EMPTY_MATERIAL_LINE = {
  description: '',
  quantity: null,
  unit: '',
};

/** The fields that a signature covers, each with its empty value. */
export const EMPTY_CONTENT = {
  jobNumber: '',
  clientId: null,
  billingDate: null,
  dayType: null,
  location: '',
  distanceKm: 0,
  workDescription: '',
  workerEntries: [],
  materialLines: [],
};

export function createWorkerEntry(values) {
  return { ...EMPTY_WORKER_ENTRY, ...values, id: createId() };
}

export function createMaterialLine(values) {
  return { ...EMPTY_MATERIAL_LINE, ...values, id: createId() };
}

/** Returns an unsaved draft with new ids and the day type of its `billingDate`. */
export function createDraft(content, holidayState) {
  const draft = { ...EMPTY_CONTENT, baseJobNumber: null, ...content };
  return {
    ...draft,
    id: createId(),
    status: 'draft',
    dayType: getDefaultDayType(draft.billingDate, holidayState),
    workerEntries: draft.workerEntries.map(createWorkerEntry),
    materialLines: draft.materialLines.map(createMaterialLine),
  };
}

/** Lists what prevents signing, each with the wizard step that holds the field. */
export function findMissingFields({ location, workerEntries, materialLines }) {
  return [
    { step: 'job', label: 'Einsatzort', isMissing: !location },
    {
      step: 'workers',
      label: 'Name des Mitarbeiters',
      isMissing: workerEntries.some(entry => !entry.name),
    },
    {
      step: 'workers',
      label: 'Arbeitszeit',
      isMissing: !workerEntries.every(hasValidWorkingTime),
    },
    {
      step: 'materials',
      label: 'Bezeichnung des Materials',
      isMissing: materialLines.some(line => !line.description),
    },
  ]
    .filter(field => field.isMissing)
    .map(({ step, label }) => ({ step, label }));
}
