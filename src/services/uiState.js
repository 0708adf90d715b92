const STATUS_FILTER_KEY = 'statusFilter';

function getWizardStepKey(timesheetId) {
  return `wizardStep.${timesheetId}`;
}

export function getWizardStep(keyValueStore, timesheetId) {
  return keyValueStore.getItem(getWizardStepKey(timesheetId));
}

export function saveWizardStep(keyValueStore, timesheetId, step) {
  keyValueStore.setItem(getWizardStepKey(timesheetId), step);
}

export function removeWizardStep(keyValueStore, timesheetId) {
  keyValueStore.removeItem(getWizardStepKey(timesheetId));
}

/** Returns a status, or null for all timesheets. */
export function getStatusFilter(keyValueStore) {
  return keyValueStore.getItem(STATUS_FILTER_KEY);
}

export function saveStatusFilter(keyValueStore, status) {
  if (status) {
    keyValueStore.setItem(STATUS_FILTER_KEY, status);
  } else {
    keyValueStore.removeItem(STATUS_FILTER_KEY);
  }
}
