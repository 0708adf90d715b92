import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogProvider';
import { EmptyState } from '../../components/EmptyState';
import { FieldMessage } from '../../components/FieldMessage';
import { ProgressScreen } from '../../components/ProgressScreen';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { showSuccessToast } from '../../components/Toast';
import { formatCount, formatNumber } from '../../domain/formatting';
import { BYTES_PER_MEGABYTE } from '../../domain/limits';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useProgressQuery } from '../../hooks/useProgressQuery';
import { CREATE_BACKUP_LABEL } from '../../labels';
import { createBackup, shareBackup } from '../../services/createBackup';

const COMPLETION_DIALOG = {
  icon: 'shield-check-outline',
  title: 'Sicherung gespeichert?',
  message: 'Die Sicherung zählt erst, wenn sie außerhalb dieses Geräts liegt.',
  confirmLabel: 'Ja',
  cancelLabel: 'Nein',
};

function formatFileSize(sizeBytes) {
  return `${formatNumber(Math.ceil((sizeBytes / BYTES_PER_MEGABYTE) * 10) / 10)} MB`;
}

export function BackupScreen({ navigation, route }) {
  const dependencies = useDependencies();
  const showDialog = useDialog();
  const { query, progress } = useProgressQuery(route.key, onProgress =>
    createBackup(dependencies, onProgress),
  );
  const backup = query.data;

  const [shareArchive, isSharing] = useAction(async () => {
    if (
      await shareBackup(dependencies, backup, () =>
        showDialog(COMPLETION_DIALOG),
      )
    ) {
      navigation.goBack();
      showSuccessToast('Sicherung gespeichert');
    }
  });

  if (query.isError) {
    return <QueryFallbackScreen query={query} title={CREATE_BACKUP_LABEL} />;
  }
  if (!backup) {
    return (
      <ProgressScreen
        title={CREATE_BACKUP_LABEL}
        icon="tray-arrow-up"
        heading="Sicherung wird erstellt"
        progress={progress}
      />
    );
  }
  return (
    <Screen
      title={CREATE_BACKUP_LABEL}
      footer={
        <Button
          label="Speichern oder senden"
          icon="share-variant"
          isBusy={isSharing}
          onPress={shareArchive}
        />
      }
    >
      <EmptyState
        icon="tray-arrow-up"
        title={`Sicherung bereit (${formatFileSize(backup.sizeBytes)})`}
        message="Jetzt außerhalb dieses Geräts ablegen, etwa im Büro. Die Datei enthält alle Daten unverschlüsselt."
      >
        {backup.missingFileCount > 0 && (
          <FieldMessage
            color="warning"
            text={`${formatCount(backup.missingFileCount, 'Bild oder PDF fehlt', 'Bilder oder PDFs fehlen')} auf dem Gerät und in der Sicherung.`}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
