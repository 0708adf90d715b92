import { useNavigation } from '@react-navigation/native';
import { Button, ButtonRow } from '../../components/Button';
import { useDialog } from '../../components/DialogProvider';
import { MAX_REPORT_TIMESHEET_COUNT } from '../../domain/limits';
import { ERROR_MESSAGES } from '../../errorMessages';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { shareMonthlyCsv } from '../../services/monthlyReport';

export function ExportButtons({ report, disabled, onChooseClient }) {
  const navigation = useNavigation();
  const dependencies = useDependencies();
  const showDialog = useDialog();
  const [shareTable, isSharing] = useAction(() =>
    shareMonthlyCsv(dependencies, report),
  );

  const [openPreview] = useAction(async () => {
    if (report.timesheets.length <= MAX_REPORT_TIMESHEET_COUNT) {
      navigation.navigate('MonthlyReportPreview', report.selection);
      return;
    }
    const canNarrow = report.clientTotals.length > 1;
    const confirmLabel = canNarrow ? 'Kunden wählen' : 'Tabelle teilen';
    if (
      await showDialog({
        icon: 'file-multiple-outline',
        ...ERROR_MESSAGES.reportTooLarge,
        confirmLabel,
      })
    ) {
      await (canNarrow ? onChooseClient() : shareTable());
    }
  });

  return (
    <ButtonRow>
      <Button
        label="Tabelle"
        icon="table"
        variant="secondary"
        flexGrow={2}
        disabled={disabled}
        isBusy={isSharing}
        onPress={shareTable}
      />
      <Button
        label="Sammel-PDF"
        icon="file-multiple-outline"
        flexGrow={1}
        disabled={disabled}
        onPress={openPreview}
      />
    </ButtonRow>
  );
}
