import { useQuery } from '@tanstack/react-query';
import { useDialog } from '../../components/DialogProvider';
import { DocumentScreen } from '../../components/DocumentScreen';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { StatusChip, ToneChip } from '../../components/StatusChip';
import { showSuccessToast } from '../../components/Toast';
import { useDependencies } from '../../hooks/useDependencies';
import { EARLIER_VERSION_LABEL } from '../../labels';
import {
  shareSignedVersion,
  shareTimesheet,
} from '../../services/shareTimesheet';
import { getTimesheetPreview } from '../../services/timesheetDocuments';

const TITLE = 'PDF-Vorschau';

/** Route parameters: `timesheetId`, and `signatureId` for a version from the history. */
export function PdfPreviewScreen({ route }) {
  const { timesheetId, signatureId } = route.params;
  const dependencies = useDependencies();
  const showDialog = useDialog();
  const query = useQuery({
    queryKey: ['timesheetPreview', timesheetId, signatureId],
    queryFn: () =>
      getTimesheetPreview(dependencies, { timesheetId, signatureId }),
  });
  const preview = query.data;
  if (!preview) {
    return <QueryFallbackScreen query={query} title={TITLE} />;
  }

  function confirmCompletion() {
    return showDialog({
      icon: 'send-check-outline',
      title: 'PDF gesendet?',
      message: 'Bei „Ja“ wird das PDF im Verlauf abgelegt.',
      confirmLabel: 'Ja',
      cancelLabel: 'Nein',
    });
  }

  async function sharePdf() {
    if (signatureId) {
      await shareSignedVersion(dependencies, preview);
    } else if (await shareTimesheet(dependencies, preview, confirmCompletion)) {
      showSuccessToast('PDF geteilt');
    }
  }

  const isEarlierVersion = preview.printData.signature?.valid === false;
  return (
    <DocumentScreen
      title={TITLE}
      description={`Vorlage: ${preview.templateName}`}
      chip={
        isEarlierVersion ? (
          <ToneChip
            label={EARLIER_VERSION_LABEL}
            icon="history"
            tone="warning"
          />
        ) : (
          <StatusChip status={preview.status} />
        )
      }
      pdfDocument={preview.pdfDocument}
      onShare={sharePdf}
    />
  );
}
