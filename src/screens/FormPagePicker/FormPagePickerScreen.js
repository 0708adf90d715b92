import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Image, View } from 'react-native';
import { Button } from '../../components/Button';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { Stepper } from '../../components/Stepper';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { renderFormPage } from '../../services/formImport';
import { readDataUri, storeImage } from '../../services/images';
import { createThemedStyles, SPACING } from '../../theme';

/** Route parameters: the edited `client`, and `pdfPath` and `pageCount` of the picked PDF. */
export function FormPagePickerScreen({ navigation, route }) {
  const { client, pdfPath, pageCount } = route.params;
  const styles = useStyles();
  const dependencies = useDependencies();
  const [pageIndex, setPageIndex] = useState(0);
  const query = useQuery({
    queryKey: ['formPage', pdfPath, pageIndex],
    queryFn: async () => {
      const page = await renderFormPage(dependencies, pdfPath, pageIndex);
      return {
        ...page,
        dataUri: await readDataUri(dependencies.fileSystem, page.path),
      };
    },
    staleTime: 'static',
  });
  const pageLabel = `Seite ${pageIndex + 1} von ${pageCount}`;

  const [selectPage, isBusy] = useAction(async () => {
    const backgroundImageUri = await storeImage(
      dependencies.fileSystem,
      query.data,
    );
    navigation.replace('FieldEditor', { client, backgroundImageUri });
  });

  return (
    <Screen
      title="Seite wählen"
      toolbar={
        <Stepper
          title={pageLabel}
          previousLabel="Vorherige Seite"
          nextLabel="Nächste Seite"
          onPrevious={pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : null}
          onNext={
            pageIndex < pageCount - 1 ? () => setPageIndex(pageIndex + 1) : null
          }
        />
      }
      footer={
        <Button
          label="Diese Seite verwenden"
          icon="check"
          disabled={!query.data}
          isBusy={isBusy}
          onPress={selectPage}
        />
      }
    >
      <View style={styles.canvas}>
        {query.data ? (
          <Image
            accessible
            aria-label={pageLabel}
            source={{ uri: query.data.dataUri }}
            resizeMode="contain"
            style={styles.page}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  canvas: { flex: 1, padding: SPACING.l, backgroundColor: colors.canvas },
  page: { flex: 1 },
}));
