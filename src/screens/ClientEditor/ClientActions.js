import { useState } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { useDialog } from '../../components/DialogProvider';
import { MoreActionsButton } from '../../components/IconButton';
import { PageThumbnail } from '../../components/PageThumbnail';
import { formatCount } from '../../domain/formatting';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { deleteClient, getClientUsage } from '../../services/clients';

function getDeletionTexts(client, { timesheetCount, signedCount }) {
  if (timesheetCount === 0) {
    return {
      title: `${client.name} löschen?`,
      message: 'Der Kunde und seine Vorlage werden gelöscht.',
      confirmLabel: 'Löschen',
    };
  }
  const sentences = [
    `${formatCount(timesheetCount, 'Stundenzettel gehört', 'Stundenzettel gehören')} zu diesem Kunden.`,
    'Er lässt sich nur löschen, wenn diese Zuordnung aufgehoben wird.',
    signedCount > 0 &&
      `${formatCount(signedCount, 'Unterschrift wird', 'Unterschriften werden')} dadurch ungültig.`,
  ];
  return {
    title: 'Kunde wird noch verwendet',
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: 'Aufheben und löschen',
  };
}

export function ClientActions({ client, onDeleted }) {
  const dependencies = useDependencies();
  const showDialog = useDialog();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const [confirmAndDelete] = useAction(async () => {
    const usage = await getClientUsage(dependencies.database, client.id);
    if (
      await showDialog({
        icon: 'trash-can-outline',
        isDestructive: true,
        ...getDeletionTexts(client, usage),
      })
    ) {
      await deleteClient(dependencies, client.id, {
        detachesTimesheets: usage.timesheetCount > 0,
      });
      onDeleted();
    }
  });

  return (
    <>
      <MoreActionsButton onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ActionSheet
          title={client.name}
          subtitle={client.contact}
          leading={<PageThumbnail accentColor={client.template?.accentColor} />}
          actionGroups={[
            [
              {
                label: 'Löschen',
                icon: 'trash-can-outline',
                isDestructive: true,
                onPress: confirmAndDelete,
              },
            ],
          ]}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
