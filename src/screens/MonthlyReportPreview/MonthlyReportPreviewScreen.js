import { DocumentScreen } from '../../components/DocumentScreen';
import { ProgressScreen } from '../../components/ProgressScreen';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { formatMonth, joinDetails } from '../../domain/formatting';
import { useDependencies } from '../../hooks/useDependencies';
import { useProgressQuery } from '../../hooks/useProgressQuery';
import {
  getMonthlyReport,
  getMonthlyReportDocument,
  shareMonthlyReportPdf,
} from '../../services/monthlyReport';

const TITLE = 'Sammel-PDF';

/** Route parameters: `month` and `clientId`, as `getMonthlyReport` takes them. */
export function MonthlyReportPreviewScreen({ route }) {
  const dependencies = useDependencies();
  const { query, progress } = useProgressQuery(route.key, async onProgress => {
    const report = await getMonthlyReport(dependencies.database, route.params);
    return {
      report,
      pdfDocument: await getMonthlyReportDocument(
        dependencies,
        report,
        onProgress,
      ),
    };
  });
  if (query.isError) {
    return <QueryFallbackScreen query={query} title={TITLE} />;
  }
  if (!query.data) {
    return (
      <ProgressScreen
        title={TITLE}
        icon="file-multiple"
        heading="Seiten werden erstellt"
        progress={progress}
      />
    );
  }
  const { report, pdfDocument } = query.data;
  return (
    <DocumentScreen
      title={TITLE}
      description={joinDetails([
        formatMonth(report.month),
        report.clientName || 'Alle Kunden',
      ])}
      pdfDocument={pdfDocument}
      onShare={() => shareMonthlyReportPdf(dependencies, report, pdfDocument)}
    />
  );
}
