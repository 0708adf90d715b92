import { Button } from '../../components/Button';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { ProgressScreen } from '../../components/ProgressScreen';
import { Screen } from '../../components/Screen';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { IMPORT_BACKUP_LABEL } from '../../labels';
import { BackupContents } from './BackupContents';
import { ImportReport } from './ImportReport';
import { useRestore } from './useRestore';

const PROGRESS_HEADINGS = {
  inspecting: 'Sicherung wird geprüft',
  importing: 'Sicherung wird eingelesen',
};

export function RestoreScreen({ navigation }) {
  const { state, pickBackup, importPickedBackup } = useRestore();
  const { phase, progress, backup, report, error } = state;
  useLeaveGuard(async () => phase !== 'importing');

  if (phase in PROGRESS_HEADINGS) {
    return (
      <ProgressScreen
        title={IMPORT_BACKUP_LABEL}
        icon="tray-arrow-down"
        heading={PROGRESS_HEADINGS[phase]}
        progress={progress}
      />
    );
  }
  if (phase === 'inspected') {
    return (
      <Screen
        title={IMPORT_BACKUP_LABEL}
        footer={
          <Button
            label="Einlesen"
            icon="tray-arrow-down"
            onPress={importPickedBackup}
          />
        }
      >
        <BackupContents backup={backup} />
      </Screen>
    );
  }
  if (phase === 'imported') {
    return (
      <Screen
        title={IMPORT_BACKUP_LABEL}
        footer={<Button label="Fertig" onPress={navigation.goBack} />}
      >
        <ImportReport report={report} />
      </Screen>
    );
  }
  return (
    <Screen
      title={IMPORT_BACKUP_LABEL}
      footer={
        <Button
          label="Datei wählen"
          icon="folder-open-outline"
          onPress={pickBackup}
        />
      }
    >
      {error ? (
        <ErrorState error={error} />
      ) : (
        <EmptyState
          icon="tray-arrow-down"
          title="Daten zurückholen"
          message="Die ZIP-Datei einer Sicherung ergänzt, was auf diesem Gerät fehlt. Vorhandenes bleibt unverändert."
        />
      )}
    </Screen>
  );
}
