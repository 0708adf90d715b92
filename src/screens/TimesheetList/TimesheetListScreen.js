import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActiveFilter } from '../../components/ActiveFilter';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { HeaderButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { FloatingButton } from '../../components/ScreenList';
import { TimesheetList } from '../../components/TimesheetList';
import { useTimesheetPagesQuery } from '../../hooks/queries';
import { useDependencies } from '../../hooks/useDependencies';
import {
  MONTHLY_REPORT_LABEL,
  NEW_TIMESHEET_LABEL,
  STATUS_LABELS,
} from '../../labels';
import { getStatusFilter, saveStatusFilter } from '../../services/uiState';
import { SPACING } from '../../theme';
import { BackupReminder } from './BackupReminder';
import { FilterBar } from './FilterBar';

function HeaderActions() {
  const navigation = useNavigation();
  return (
    <>
      <HeaderButton
        icon="chart-box-outline"
        label={MONTHLY_REPORT_LABEL}
        onPress={() => navigation.navigate('MonthlyReport')}
      />
      <HeaderButton
        icon="account-group-outline"
        label="Kunden"
        onPress={() => navigation.navigate('ClientList')}
      />
      <HeaderButton
        icon="cog-outline"
        label="Einstellungen"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}

function FirstStartState({ onCreate }) {
  const insets = useSafeAreaInsets();
  return (
    <>
      <EmptyState
        icon="check-bold"
        title="Noch keine Stundenzettel"
        message="Zeiten erfassen, vor Ort unterschreiben lassen und als PDF senden."
      >
        <Button label={NEW_TIMESHEET_LABEL} icon="plus" onPress={onCreate} />
      </EmptyState>
      <Row
        gap="xs"
        style={[styles.privacyNote, { marginBottom: insets.bottom }]}
      >
        <Icon name="lock-outline" size={16} />
        <AppText size="label" color="textSecondary" hasCappedScale>
          Ohne Konto. Die App sendet keine Daten.
        </AppText>
      </Row>
    </>
  );
}

function getNoMatchMessage({ searchQuery, status }) {
  return searchQuery
    ? 'Die Suche findet Auftragsnummer, Kunde, Einsatzort und Prüfcode.'
    : `Kein Stundenzettel hat den Status „${STATUS_LABELS[status]}“.`;
}

function ListContent({ query, searchQuery, status, onResetFilter, onCreate }) {
  if (!query.data || query.isError) {
    return <QueryFallback query={query} />;
  }
  const hasFilter = Boolean(searchQuery || status);
  if (hasFilter && query.data.pages[0].rows.length === 0) {
    return (
      <NoMatchState
        message={getNoMatchMessage({ searchQuery, status })}
        onReset={onResetFilter}
      >
        <Button label={NEW_TIMESHEET_LABEL} icon="plus" onPress={onCreate} />
      </NoMatchState>
    );
  }
  return (
    <>
      <TimesheetList
        query={query}
        header={searchQuery ? null : <BackupReminder />}
      />
      <FloatingButton label={NEW_TIMESHEET_LABEL} onPress={onCreate} />
    </>
  );
}

export function TimesheetListScreen({ navigation }) {
  const { keyValueStore } = useDependencies();
  const [searchQuery, setSearchQuery] = useState('');
  const [status, setStatus] = useState(() => getStatusFilter(keyValueStore));
  const query = useTimesheetPagesQuery({
    searchQuery,
    statuses: status && [status],
  });
  const hasTimesheets = query.data?.pages[0].hasTimesheets;
  const openWizard = () =>
    navigation.navigate('TimesheetWizard', { mode: 'new' });

  function changeStatus(newStatus) {
    setStatus(newStatus);
    saveStatusFilter(keyValueStore, newStatus);
  }

  function resetFilter() {
    setSearchQuery('');
    changeStatus(null);
  }

  return (
    <Screen
      title="Stundenzettel"
      headerVariant="home"
      headerActions={<HeaderActions />}
      headerContent={
        hasTimesheets && (
          <FilterBar
            searchQuery={searchQuery}
            status={status}
            onSearchQueryChange={setSearchQuery}
            onStatusChange={changeStatus}
          />
        )
      }
      toolbar={
        hasTimesheets &&
        status && (
          <ActiveFilter
            label={`Status: ${STATUS_LABELS[status]}`}
            onRemove={() => changeStatus(null)}
          />
        )
      }
    >
      {hasTimesheets === false ? (
        <FirstStartState onCreate={openWizard} />
      ) : (
        <ListContent
          query={query}
          searchQuery={searchQuery}
          status={status}
          onResetFilter={resetFilter}
          onCreate={openWizard}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacyNote: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.s,
    paddingVertical: SPACING.l,
  },
});
