import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { ImageRow } from '../../components/ImageRow';
import { formatCount } from '../../domain/formatting';
import { STANDARD_TEMPLATE } from '../../domain/template';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { pickFormPdf } from '../../services/formImport';
import { storeImage } from '../../services/images';

const TITLE = 'Formular des Kunden';

/** Imports, edits or removes the client's own form. */
export function ClientFormRow({ form, template, photoPicker }) {
  const navigation = useNavigation();
  const dependencies = useDependencies();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { backgroundImageUri, fieldPositions } = template;

  function openFieldEditor(imageUri) {
    navigation.navigate('FieldEditor', {
      client: form.getValues(),
      backgroundImageUri: imageUri,
    });
  }

  const [importPdf, isImporting] = useAction(async () => {
    const formPdf = await pickFormPdf(dependencies);
    if (formPdf?.firstPage.pageCount > 1) {
      navigation.navigate('FormPagePicker', {
        client: form.getValues(),
        pdfPath: formPdf.pdfPath,
        pageCount: formPdf.firstPage.pageCount,
      });
    } else if (formPdf) {
      openFieldEditor(
        await storeImage(dependencies.fileSystem, formPdf.firstPage),
      );
    }
  });

  function removeForm() {
    form.setValue('template.backgroundImageUri', null);
    form.setValue('template.fieldPositions', {});
    form.setValue(
      'template.workerRowSpacing',
      STANDARD_TEMPLATE.workerRowSpacing,
    );
  }

  const importActions = [
    { label: 'PDF wählen', icon: 'file-pdf-box', onPress: importPdf },
    {
      label: 'Foto wählen',
      icon: 'image-outline',
      isDisabled: photoPicker.isPermissionDenied,
      onPress: () => photoPicker.pickPhoto('form', openFieldEditor),
    },
  ];
  const editAction = {
    label: 'Felder platzieren',
    icon: 'vector-square-edit',
    onPress: () => openFieldEditor(backgroundImageUri),
  };
  const removeAction = {
    label: 'Formular entfernen',
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: removeForm,
  };
  const subtitle = backgroundImageUri
    ? `${formatCount(Object.keys(fieldPositions).length, 'Feld', 'Felder')} platziert`
    : 'PDF oder Foto als Hintergrund';

  return (
    <>
      <ImageRow
        title={TITLE}
        subtitle={isImporting ? 'PDF wird geöffnet …' : subtitle}
        icon="file-document-edit-outline"
        imageUri={backgroundImageUri}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet
          title={TITLE}
          subtitle="Am besten ein leeres Formular als PDF oder gerade fotografiert."
          actionGroups={
            backgroundImageUri
              ? [[editAction], importActions, [removeAction]]
              : [importActions]
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
