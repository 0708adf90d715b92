import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { PageThumbnail } from '../../components/PageThumbnail';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { FloatingButton, ScreenRowList } from '../../components/ScreenList';
import { SearchField } from '../../components/SearchField';
import { filterClients } from '../../domain/search';
import { useClientsQuery } from '../../hooks/queries';
import { NEW_CLIENT_LABEL } from '../../labels';

function describeTemplate(template) {
  if (!template) {
    return 'Standardvorlage';
  }
  return template.backgroundImageUri ? 'Eigenes Formular' : 'Eigene Vorlage';
}

function ClientList({ clients, searchQuery, onClearSearch }) {
  const navigation = useNavigation();
  const openEditor = clientId =>
    navigation.navigate('ClientEditor', { clientId });
  const matchingClients = filterClients(clients, searchQuery);

  function getRowProps({ id, name, contact, template }) {
    return {
      leading: <PageThumbnail accentColor={template?.accentColor} />,
      title: name,
      subtitle: `${contact}\n${describeTemplate(template)}`.trim(),
      onPress: () => openEditor(id),
    };
  }

  if (clients.length === 0) {
    return (
      <EmptyState
        icon="account-group"
        title="Noch keine Kunden"
        message="Jeder Kunde kann sein eigenes Logo, seine Farbe oder sein Formular bekommen."
      >
        <Button label={NEW_CLIENT_LABEL} icon="plus" onPress={openEditor} />
      </EmptyState>
    );
  }
  if (matchingClients.length === 0) {
    return (
      <NoMatchState
        message="Die Suche findet Name und Kontaktzeile."
        onReset={onClearSearch}
      />
    );
  }
  return (
    <>
      <ScreenRowList items={matchingClients} getRowProps={getRowProps} />
      <FloatingButton label={NEW_CLIENT_LABEL} onPress={openEditor} />
    </>
  );
}

export function ClientListScreen() {
  const [searchQuery, setSearchQuery] = useState('');
  const query = useClientsQuery();
  const clients = query.data;
  return (
    <Screen
      title="Kunden"
      headerContent={
        clients?.length > 0 && (
          <SearchField
            value={searchQuery}
            placeholder="Name oder Kontakt"
            onChangeText={setSearchQuery}
          />
        )
      }
    >
      {clients ? (
        <ClientList
          clients={clients}
          searchQuery={searchQuery}
          onClearSearch={() => setSearchQuery('')}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
