import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Column } from '../../components/Layout';
import { ScreenRowList } from '../../components/ScreenList';
import {
  formatDate,
  formatHours,
  formatNumber,
  joinDetails,
} from '../../domain/formatting';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../theme';
import { RecordCounts } from './BackupContents';

function toListItems(timesheets, reason) {
  return timesheets.map(({ id, jobNumber, billingDate, totalMinutes }) => ({
    id,
    title: jobNumber,
    subtitle: `${reason}\nIn der Sicherung: ${joinDetails([formatDate(billingDate), formatHours(totalMinutes)])}`,
  }));
}

function ReportSummary({ report, skippedCount }) {
  const hasAdditions =
    report.copiedFileCount > 0 ||
    Object.values(report.counts).some(count => count > 0);
  const title = hasAdditions
    ? 'Sicherung eingelesen'
    : 'Nichts Neues eingelesen';
  useAnnouncement(title);
  return (
    <Column gap="m" style={styles.summary}>
      <Banner tone="success" icon="check-circle-outline" title={title} />
      {hasAdditions && (
        <RecordCounts title="Hinzugefügt" counts={report.counts} />
      )}
      {skippedCount > 0 && (
        <Banner
          tone="warning"
          icon="alert-outline"
          title={`${formatNumber(skippedCount)} Stundenzettel nicht übernommen`}
          message="Für die Fassung aus der Sicherung: den Stundenzettel auf diesem Gerät löschen oder die belegte Auftragsnummer ändern, dann erneut einlesen."
        />
      )}
    </Column>
  );
}

export function ImportReport({ report }) {
  const items = [
    ...toListItems(
      report.conflictingTimesheets,
      'Ein anderer Stundenzettel hat diese Nummer',
    ),
    ...toListItems(
      report.differingTimesheets,
      'Weicht von der Fassung auf dem Gerät ab',
    ),
  ];
  return (
    <ScreenRowList
      items={items}
      getRowProps={({ title, subtitle }) => ({ title, subtitle })}
      header={<ReportSummary report={report} skippedCount={items.length} />}
    />
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: SPACING.m },
});
