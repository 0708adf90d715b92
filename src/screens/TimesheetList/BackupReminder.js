import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { CREATE_BACKUP_LABEL } from '../../labels';
import {
  dismissBackupReminder,
  isBackupReminderDue,
  REMINDER_INTERVAL_DAYS,
} from '../../services/backupReminder';
import { SPACING } from '../../theme';

export function BackupReminder() {
  const navigation = useNavigation();
  const { database } = useDependencies();
  const { data: isDue } = useQuery({
    queryKey: ['backupReminder'],
    queryFn: () => isBackupReminderDue(database),
  });
  const [dismissReminder] = useAction(() => dismissBackupReminder(database));
  if (!isDue) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Row gap="m" align="flex-start">
        <Avatar icon="shield-alert-outline" tone="warning" />
        <Column isFlexible>
          <AppText weight="semiBold">Zeit für eine Sicherung</AppText>
          <AppText size="label" color="textSecondary">
            Unterschriebene Stundenzettel sind seit {REMINDER_INTERVAL_DAYS}{' '}
            Tagen oder länger ungesichert.
          </AppText>
        </Column>
      </Row>
      <ButtonRow>
        <Button
          label="Später"
          variant="secondary"
          flexGrow={1}
          onPress={dismissReminder}
        />
        <Button
          label={CREATE_BACKUP_LABEL}
          flexGrow={2}
          onPress={() => navigation.navigate('Backup')}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.l },
});
