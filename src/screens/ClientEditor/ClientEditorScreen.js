import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { hasChangedValues } from '../../components/hasChangedValues';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { FormTextField, NAME_INPUT_PROPS } from '../../components/TextField';
import { showSuccessToast } from '../../components/Toast';
import {
  applyClientInput,
  clientInputSchema,
  toClientInput,
} from '../../domain/clientInput';
import { EXAMPLE_CLIENT_NAME } from '../../domain/exampleTimesheet';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useDiscardDialog } from '../../hooks/useDiscardDialog';
import { useImageCleanup } from '../../hooks/useImageCleanup';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { FIELD_LABELS, NEW_CLIENT_LABEL } from '../../labels';
import { findClient, saveClient } from '../../services/clients';
import { ClientActions } from './ClientActions';
import { TemplateSection } from './TemplateSection';

function ClientFields({ form }) {
  return (
    <Card>
      <FormTextField
        form={form}
        name="name"
        nextFieldName="contact"
        label={FIELD_LABELS.name}
        {...NAME_INPUT_PROPS}
      />
      <FormTextField
        form={form}
        name="contact"
        nextFieldName="notes"
        label="Kontaktzeile"
        placeholder="Person oder Anschrift"
        {...NAME_INPUT_PROPS}
      />
      <FormTextField
        form={form}
        name="notes"
        label="Abrechnungshinweise"
        placeholder="Nur intern, wird nie gedruckt"
        multiline
      />
    </Card>
  );
}

function ClientEditor({ client, formSettings }) {
  const navigation = useNavigation();
  const dependencies = useDependencies();
  const confirmDiscard = useDiscardDialog();
  const form = useForm({
    defaultValues: toClientInput(client),
    resolver: zodResolver(clientInputSchema),
  });
  const disableLeaveGuard = useLeaveGuard(
    async () => !hasChangedValues(form) || confirmDiscard(),
  );
  useImageCleanup();

  useEffect(() => {
    for (const [name, value] of Object.entries(formSettings ?? {})) {
      form.setValue(`template.${name}`, value);
    }
  }, [form, formSettings]);

  function closeEditor(toastTitle) {
    disableLeaveGuard();
    navigation.goBack();
    showSuccessToast(toastTitle);
  }

  const [submitForm, isSaving] = useAction(
    form.handleSubmit(async formValues => {
      await saveClient(
        dependencies.database,
        applyClientInput(client, formValues),
      );
      closeEditor('Kunde gespeichert');
    }),
  );

  const [openPreview] = useAction(async () => {
    const formValues = form.getValues();
    // The preview also works before a name has been entered.
    const { data: previewClient } = clientInputSchema.safeParse({
      ...formValues,
      name: formValues.name.trim() || EXAMPLE_CLIENT_NAME,
    });
    if (previewClient) {
      navigation.navigate('TemplatePreview', { client: previewClient });
    } else {
      await form.trigger(undefined, { shouldFocus: true });
    }
  });

  return (
    <Screen
      title={client?.name ?? NEW_CLIENT_LABEL}
      headerActions={
        client && (
          <ClientActions
            client={client}
            onDeleted={() => closeEditor('Kunde gelöscht')}
          />
        )
      }
      footer={
        <ButtonRow>
          <Button
            label="Vorschau"
            icon="eye-outline"
            variant="secondary"
            flexGrow={1}
            onPress={openPreview}
          />
          <Button
            label="Speichern"
            flexGrow={6}
            isBusy={isSaving}
            onPress={submitForm}
          />
        </ButtonRow>
      }
    >
      <ScreenScrollView>
        <ClientFields form={form} />
        <TemplateSection form={form} />
      </ScreenScrollView>
    </Screen>
  );
}

/** Route parameters: `clientId` unless the client is new, and `formSettings` from the field editor. */
export function ClientEditorScreen({ route }) {
  const { clientId = null, formSettings } = route.params;
  const { database } = useDependencies();
  const query = useQuery({
    queryKey: ['clientEditor', route.key],
    queryFn: () => findClient(database, clientId),
    staleTime: 'static',
  });
  if (!query.isSuccess) {
    return <QueryFallbackScreen query={query} title={FIELD_LABELS.clientId} />;
  }
  return <ClientEditor client={query.data} formSettings={formSettings} />;
}
