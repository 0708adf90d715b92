import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ActiveFilter } from '../../components/ActiveFilter';
import { CardList } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Note } from '../../components/Note';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stepper } from '../../components/Stepper';
import { addIsoMonths, getCurrentDate, toIsoMonth } from '../../domain/dates';
import {
  formatHours,
  formatMonth,
  formatNumber,
} from '../../domain/formatting';
import { useDependencies } from '../../hooks/useDependencies';
import { MONTHLY_REPORT_LABEL } from '../../labels';
import { getMonthlyReport } from '../../services/monthlyReport';
import { ExportButtons } from './ExportButtons';
import { HoursBars } from './HoursBars';
import { TotalsCard } from './TotalsCard';

const GROUPING_LABELS = { workers: 'Mitarbeiter', clients: 'Kunden' };

function ReportContent({ report, grouping, onGroupingChange, onClientSelect }) {
  const navigation = useNavigation();
  const { selection } = report;
  const { unsignedCount, unsignedMinutes } = report.totals;
  const canSelectClient =
    grouping === 'clients' && selection.clientId === undefined;
  if (report.timesheets.length === 0) {
    return (
      <EmptyState
        icon="chart-bar"
        title="Keine Stundenzettel"
        message={`Im ${formatMonth(report.month)} wurde nichts erfasst. Die Pfeile wechseln den Monat.`}
      />
    );
  }
  return (
    <ScreenScrollView key={JSON.stringify(selection)}>
      <TotalsCard report={report} />
      {unsignedCount > 0 && (
        <CardList>
          <ListRow
            icon="draw-pen"
            title={`${formatNumber(unsignedCount)} ohne gültige Unterschrift`}
            subtitle={`${formatHours(unsignedMinutes)} noch nicht bestätigt`}
            onPress={() => navigation.navigate('UnsignedTimesheets', selection)}
          />
        </CardList>
      )}
      <SegmentedControl
        label="Stunden je"
        optionLabels={GROUPING_LABELS}
        value={grouping}
        onChange={onGroupingChange}
      />
      <HoursBars
        groups={
          grouping === 'workers' ? report.workerTotals : report.clientTotals
        }
        onSelect={canSelectClient ? onClientSelect : null}
      />
      {canSelectClient && (
        <Note text="Kunden antippen, um Übersicht, Tabelle und Sammel-PDF auf ihn einzugrenzen." />
      )}
    </ScreenScrollView>
  );
}

export function MonthlyReportScreen() {
  const { database } = useDependencies();
  const [month, setMonth] = useState(() => toIsoMonth(getCurrentDate()));
  // undefined stands for every client, and null for timesheets without one.
  const [clientId, setClientId] = useState(undefined);
  const [grouping, setGrouping] = useState('workers');
  const selection = { month, clientId };
  const query = useQuery({
    queryKey: ['monthlyReport', selection],
    queryFn: () => getMonthlyReport(database, selection),
    placeholderData: keepPreviousData,
  });
  const report = query.data;
  return (
    <Screen
      title={MONTHLY_REPORT_LABEL}
      toolbar={
        <>
          <Stepper
            title={formatMonth(month)}
            previousLabel="Vorheriger Monat"
            nextLabel="Nächster Monat"
            onPrevious={() => setMonth(addIsoMonths(month, -1))}
            onNext={() => setMonth(addIsoMonths(month, 1))}
          />
          {Boolean(report?.clientName) && (
            <ActiveFilter
              label={report.clientName}
              onRemove={() => setClientId(undefined)}
            />
          )}
        </>
      }
      footer={
        report?.timesheets.length > 0 && (
          <ExportButtons
            disabled={query.isPlaceholderData}
            report={report}
            onChooseClient={() => setGrouping('clients')}
          />
        )
      }
    >
      {report ? (
        <ReportContent
          report={report}
          grouping={grouping}
          onGroupingChange={setGrouping}
          onClientSelect={setClientId}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
