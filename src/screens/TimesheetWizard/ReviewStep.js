import { QueryFallback } from '../../components/QueryFallback';
import { TimesheetSummary } from '../../components/TimesheetSummary';
import { useTimesheetDetailsQuery } from '../../hooks/queries';

/** Every step change saves, so the stored timesheet is what the user has entered. */
export function ReviewStep({ storedTimesheet }) {
  const query = useTimesheetDetailsQuery(storedTimesheet.id);
  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  return (
    <TimesheetSummary
      timesheet={query.data.timesheet}
      client={query.data.client}
    />
  );
}
