import { NO_CLIENT_LABEL, NO_NAME_LABEL } from '../labels';
import { groupBy, sumBy } from './collections';
import { DAY_TYPES } from './dayType';
import { hasValidSignature } from './status';
import { compareGermanText, toNameKey } from './text';
import { calculateTotalTravelMinutes } from './workingTime';

function sumMinutes(entries) {
  const sumDayType = dayType =>
    sumBy(entries, entry =>
      entry.timesheet.dayType === dayType ? entry.minutes : 0,
    );
  return {
    minutes: sumBy(entries, entry => entry.minutes),
    minutesByDayType: Object.fromEntries(
      DAY_TYPES.map(dayType => [dayType, sumDayType(dayType)]),
    ),
  };
}

/** Returns `{ key, name, minutes, minutesByDayType }` for each group, most minutes first. */
function sumGroups(entries, getKey, getName) {
  return [...groupBy(entries, getKey)]
    .map(([key, group]) => ({
      key,
      name: getName(group),
      ...sumMinutes(group),
    }))
    .sort(
      (left, right) =>
        right.minutes - left.minutes ||
        compareGermanText(left.name, right.name),
    );
}

function getMostFrequentName(entries) {
  const nameGroups = [...groupBy(entries, entry => entry.name).values()];
  const [largestGroup] = nameGroups.sort(
    (left, right) => right.length - left.length,
  );
  return largestGroup[0].name || NO_NAME_LABEL;
}

/** Sums `timesheets`, each with its `clientName`, from minutes. */
export function summarizeTimesheets(timesheets) {
  const entries = timesheets.flatMap(timesheet =>
    timesheet.workerEntries.map(entry => ({ ...entry, timesheet })),
  );
  const unsignedTimesheets = timesheets.filter(
    timesheet => !hasValidSignature(timesheet),
  );
  return {
    totals: {
      ...sumMinutes(entries),
      // Whole tenths add up without floating-point error.
      distanceKm:
        sumBy(timesheets, timesheet => Math.round(timesheet.distanceKm * 10)) /
        10,
      travelMinutes: calculateTotalTravelMinutes(entries),
      unsignedCount: unsignedTimesheets.length,
      unsignedMinutes: sumBy(
        unsignedTimesheets,
        timesheet => timesheet.totalMinutes,
      ),
    },
    workerTotals: sumGroups(
      entries,
      entry => toNameKey(entry.name),
      getMostFrequentName,
    ),
    clientTotals: sumGroups(
      entries,
      entry => entry.timesheet.clientId,
      ([entry]) => entry.timesheet.clientName || NO_CLIENT_LABEL,
    ),
  };
}
