import { useNavigation } from '@react-navigation/native';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { formatDate } from '../../domain/formatting';
import { useAction } from '../../hooks/useAction';
import { CREATE_BACKUP_LABEL, IMPORT_BACKUP_LABEL } from '../../labels';

export function BackupSection({ lastBackupAt, onBeforeOpen }) {
  const navigation = useNavigation();
  const [openScreen] = useAction(async screenName => {
    await onBeforeOpen();
    navigation.navigate(screenName);
  });
  return (
    <Section title="Datensicherung">
      <CardList>
        <ListRow
          icon="tray-arrow-up"
          title={CREATE_BACKUP_LABEL}
          subtitle={
            lastBackupAt
              ? `Zuletzt am ${formatDate(lastBackupAt)}`
              : 'Noch keine Sicherung'
          }
          onPress={() => openScreen('Backup')}
        />
        <ListRow
          icon="tray-arrow-down"
          title={IMPORT_BACKUP_LABEL}
          subtitle="Zum Beispiel auf einem neuen Handy"
          onPress={() => openScreen('Restore')}
        />
      </CardList>
    </Section>
  );
}
