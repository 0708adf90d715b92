import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { OptionRow } from '../../components/ListRow';
import { Note } from '../../components/Note';
import { SelectField } from '../../components/SelectField';
import { Sheet } from '../../components/Sheet';
import { NAME_INPUT_PROPS, TextField } from '../../components/TextField';
import { formatCount } from '../../domain/formatting';
import { clientNameSchema } from '../../domain/inputSchemas';
import { filterClients } from '../../domain/search';
import { toComparisonKey } from '../../domain/text';
import { useClientsQuery } from '../../hooks/queries';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { FIELD_LABELS, NO_CLIENT_LABEL } from '../../labels';
import { saveClient } from '../../services/clients';

const MAX_LISTED_CLIENT_COUNT = 30;
const MIN_SEARCHABLE_CLIENT_COUNT = 7;

function NewClientForm({ clients, initialName, onSelect }) {
  const { database, SheetTextInput } = useDependencies();
  const [name, setName] = useState(initialName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { data: parsedName, error } = clientNameSchema.safeParse(name);

  const [createClient, isBusy] = useAction(async () => {
    setWasSubmitted(true);
    if (!error) {
      const existingClient = clients.find(
        client => toComparisonKey(client.name) === toComparisonKey(parsedName),
      );
      const client =
        existingClient ?? (await saveClient(database, { name: parsedName }));
      onSelect(client.id);
    }
  });

  return (
    <>
      <TextField
        InputComponent={SheetTextInput}
        label="Name des Kunden"
        value={name}
        errorMessage={wasSubmitted ? error?.issues[0].message : undefined}
        autoFocus
        {...NAME_INPUT_PROPS}
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={createClient}
      />
      <Button
        label="Kunde anlegen"
        icon="check"
        isBusy={isBusy}
        onPress={createClient}
      />
    </>
  );
}

function ClientPicker({ clients, clientId, onSelect }) {
  const { SheetTextInput } = useDependencies();
  const [searchQuery, setSearchQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  if (isCreating) {
    return (
      <NewClientForm
        clients={clients}
        initialName={searchQuery}
        onSelect={onSelect}
      />
    );
  }
  const matchingClients = filterClients(clients, searchQuery);
  const hiddenCount = matchingClients.length - MAX_LISTED_CLIENT_COUNT;
  return (
    <>
      {clients.length >= MIN_SEARCHABLE_CLIENT_COUNT && (
        <TextField
          InputComponent={SheetTextInput}
          label="Kunde suchen"
          value={searchQuery}
          {...NAME_INPUT_PROPS}
          onChangeText={setSearchQuery}
        />
      )}
      <Button
        label="Neu"
        icon="plus"
        variant="secondary"
        onPress={() => setIsCreating(true)}
      />
      <CardList isInset role="radiogroup">
        {matchingClients
          .slice(0, MAX_LISTED_CLIENT_COUNT)
          .map(({ id, name, contact }) => (
            <OptionRow
              key={id}
              title={name}
              subtitle={contact}
              isSelected={id === clientId}
              onPress={() => onSelect(id)}
            />
          ))}
        <OptionRow
          title={NO_CLIENT_LABEL}
          isSelected={clientId === null}
          onPress={() => onSelect(null)}
        />
      </CardList>
      {hiddenCount > 0 && (
        <Note
          text={`${formatCount(hiddenCount, 'weiterer Kunde', 'weitere Kunden')} – bitte suchen`}
        />
      )}
    </>
  );
}

export function ClientField({ form }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: clients = [] } = useClientsQuery();
  const clientId = useWatch({ control: form.control, name: 'clientId' });

  function selectClient(newClientId) {
    form.setValue('clientId', newClientId);
    setIsSheetOpen(false);
  }

  return (
    <>
      <SelectField
        label={FIELD_LABELS.clientId}
        value={clients.find(client => client.id === clientId)?.name}
        placeholder="Wählen oder neu anlegen"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={FIELD_LABELS.clientId}
          onClose={() => setIsSheetOpen(false)}
        >
          <ClientPicker
            clients={clients}
            clientId={clientId}
            onSelect={selectClient}
          />
        </Sheet>
      )}
    </>
  );
}
