import { useNavigation } from '@react-navigation/native';
import { ActionSheet } from '../../components/ActionSheet';
import { useDialog } from '../../components/DialogProvider';
import { PageThumbnail } from '../../components/PageThumbnail';
import { showSuccessToast } from '../../components/Toast';
import { formatHours, joinDetails } from '../../domain/formatting';
import { hasValidSignature } from '../../domain/status';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { deleteTimesheet } from '../../services/deleteTimesheet';

function getDeletionMessage({ signatures, exportRecords }) {
  if (signatures.length > 0) {
    return 'Die Unterschrift und alle gespeicherten PDFs werden ebenfalls gelöscht.';
  }
  return exportRecords.length > 0
    ? 'Alle gespeicherten PDFs werden ebenfalls gelöscht.'
    : 'Der Entwurf wird gelöscht.';
}

export function DetailActionSheet({ details, isOpen, onClose }) {
  const navigation = useNavigation();
  const dependencies = useDependencies();
  const showDialog = useDialog();
  const { timesheet, client } = details;
  const timesheetId = timesheet.id;
  const openWizard = mode =>
    navigation.navigate('TimesheetWizard', { mode, timesheetId });

  const [confirmAndDelete] = useAction(async () => {
    const isConfirmed = await showDialog({
      icon: 'trash-can-outline',
      title: `${timesheet.jobNumber} löschen?`,
      message: `${getDeletionMessage(details)} Das lässt sich nicht rückgängig machen.`,
      confirmLabel: 'Löschen',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteTimesheet(dependencies, timesheetId);
      navigation.goBack();
      showSuccessToast('Stundenzettel gelöscht');
    }
  });

  if (!isOpen) {
    return null;
  }
  return (
    <ActionSheet
      title={timesheet.jobNumber}
      subtitle={joinDetails([
        client?.name,
        formatHours(timesheet.totalMinutes),
      ])}
      leading={
        <PageThumbnail
          accentColor={client?.template?.accentColor}
          isSigned={hasValidSignature(timesheet)}
        />
      }
      actionGroups={[
        [
          {
            label: 'Bearbeiten',
            icon: 'pencil-outline',
            onPress: () => openWizard('edit'),
          },
          {
            label: 'Folgetag anlegen',
            icon: 'calendar-arrow-right',
            onPress: () => openWizard('followUp'),
          },
          {
            label: 'Duplizieren',
            icon: 'content-copy',
            onPress: () => openWizard('duplicate'),
          },
          {
            label: 'Verlauf',
            icon: 'history',
            onPress: () => navigation.navigate('History', { timesheetId }),
          },
        ],
        [
          {
            label: 'Löschen',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: confirmAndDelete,
          },
        ],
      ]}
      onClose={onClose}
    />
  );
}
