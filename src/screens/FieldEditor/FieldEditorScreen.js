import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { HeaderButton } from '../../components/IconButton';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { pickFields } from '../../domain/collections';
import { buildExamplePrintData } from '../../domain/exampleTimesheet';
import { addField } from '../../domain/fieldPositions';
import { getImageSize } from '../../domain/images';
import { useImageQuery, useSettingsQuery } from '../../hooks/queries';
import { useDiscardDialog } from '../../hooks/useDiscardDialog';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { FieldControls } from './FieldControls';
import { FieldSheet } from './FieldSheet';
import { FormCanvas } from './FormCanvas';
import { useUndoHistory } from './useUndoHistory';
import { useViewport } from './useViewport';

const FORM_SETTING_NAMES = [
  'backgroundImageUri',
  'fieldPositions',
  'workerRowSpacing',
];
const TITLE = 'Felder platzieren';

function FieldEditor({ client, backgroundImageUri, imageDataUri, settings }) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardDialog();
  const history = useUndoHistory({ ...client.template, backgroundImageUri });
  const viewport = useViewport(getImageSize(backgroundImageUri));
  const [lastSelectedKey, setSelectedKey] = useState(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const template = history.value;
  const selectedKey =
    lastSelectedKey in template.fieldPositions ? lastSelectedKey : null;
  const printData = useMemo(
    () => buildExamplePrintData({ client, template, settings }),
    [client, template, settings],
  );

  const disableLeaveGuard = useLeaveGuard(async () => {
    const hasChanges =
      history.canUndo ||
      backgroundImageUri !== client.template.backgroundImageUri;
    return !hasChanges || confirmDiscard();
  });

  function applyChanges() {
    disableLeaveGuard();
    navigation.popTo(
      'ClientEditor',
      { formSettings: pickFields(template, FORM_SETTING_NAMES) },
      { merge: true },
    );
  }

  function addOrSelectField(fieldKey) {
    if (!template.fieldPositions[fieldKey]) {
      history.pushValue(addField(template, fieldKey, viewport.center));
    }
    setSelectedKey(fieldKey);
    setIsSheetOpen(false);
  }

  return (
    <Screen
      title={TITLE}
      headerActions={
        <>
          <HeaderButton
            icon="undo"
            label="Rückgängig"
            disabled={!history.canUndo}
            onPress={history.undoChange}
          />
          <HeaderButton
            icon="check"
            label="Übernehmen"
            onPress={applyChanges}
          />
        </>
      }
      footer={
        <>
          <FieldControls
            key={selectedKey}
            printData={printData}
            fieldKey={selectedKey}
            onChange={history.pushValue}
          />
          <Button
            label="Feld hinzufügen"
            icon="plus"
            variant="secondary"
            onPress={() => setIsSheetOpen(true)}
          />
        </>
      }
    >
      <FormCanvas
        printData={printData}
        imageDataUri={imageDataUri}
        viewport={viewport}
        history={history}
        selectedKey={selectedKey}
        onSelect={setSelectedKey}
      />
      {isSheetOpen && (
        <FieldSheet
          fieldPositions={template.fieldPositions}
          onSelect={addOrSelectField}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

/** Route parameters: the `client` as currently entered, and the form's `backgroundImageUri`. */
export function FieldEditorScreen({ route }) {
  const settingsQuery = useSettingsQuery();
  const imageQuery = useImageQuery(route.params.backgroundImageUri);
  const pendingQuery = [settingsQuery, imageQuery].find(
    query => !query.isSuccess,
  );
  if (pendingQuery) {
    return <QueryFallbackScreen query={pendingQuery} title={TITLE} />;
  }
  if (imageQuery.data === null) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="image-off"
          title="Bilddatei fehlt"
          message="Bitte das Formular neu wählen. Die platzierten Felder bleiben erhalten."
          isError
        />
      </Screen>
    );
  }
  return (
    <FieldEditor
      {...route.params}
      imageDataUri={imageQuery.data}
      settings={settingsQuery.data}
    />
  );
}
