import { EmptyState } from '../../components/EmptyState';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { TimesheetList } from '../../components/TimesheetList';
import { getMonthBounds } from '../../domain/dates';
import { formatMonth } from '../../domain/formatting';
import { hasValidSignature, STATUSES } from '../../domain/status';
import { useTimesheetPagesQuery } from '../../hooks/queries';

const TITLE = 'Ohne gültige Unterschrift';
const UNSIGNED_STATUSES = STATUSES.filter(
  status => !hasValidSignature({ status }),
);

/** Route parameters: `month` and `clientId` of the monthly report. */
export function UnsignedTimesheetsScreen({ route }) {
  const { month, clientId } = route.params;
  const query = useTimesheetPagesQuery({
    statuses: UNSIGNED_STATUSES,
    clientId,
    dateBounds: getMonthBounds(month),
  });
  if (!query.data) {
    return <QueryFallbackScreen query={query} title={TITLE} />;
  }
  return (
    <Screen title={TITLE}>
      {query.data.pages[0].rows.length > 0 ? (
        <TimesheetList query={query} />
      ) : (
        <EmptyState
          icon="check-bold"
          title="Alles unterschrieben"
          message={`Im ${formatMonth(month)} fehlt keine Unterschrift mehr.`}
        />
      )}
    </Screen>
  );
}
