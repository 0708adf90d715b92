import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatCount, joinDetails } from '../domain/formatting';
import { useAction } from '../hooks/useAction';
import { useDependencies } from '../hooks/useDependencies';
import { createThemedStyles, SPACING } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { FieldMessage } from './FieldMessage';
import { HeaderButton } from './IconButton';
import { Column, Row } from './Layout';
import { Screen } from './Screen';

const ZOOM_FACTOR = 2.2;

function ShareButton({ onShare }) {
  const [hasFailed, setHasFailed] = useState(false);
  const [shareDocument, isSharing] = useAction(async () => {
    try {
      await onShare();
      setHasFailed(false);
    } catch (error) {
      setHasFailed(true);
      throw error;
    }
  });
  return (
    <Button
      label={hasFailed ? 'Erneut versuchen' : 'Teilen'}
      icon={hasFailed ? 'refresh' : 'share-variant'}
      isBusy={isSharing}
      onPress={shareDocument}
    />
  );
}

/** Shows the pages of a `pdfDocument` with zoom. With `onShare` it offers "Teilen". */
export function DocumentScreen({
  title,
  description,
  chip,
  pdfDocument,
  onShare,
}) {
  const styles = useStyles();
  const { HtmlView } = useDependencies();
  const { width } = useWindowDimensions();
  const [isZoomed, setIsZoomed] = useState(false);
  const fitScale = width / pdfDocument.previewWidth;
  return (
    <Screen
      title={title}
      headerActions={
        <HeaderButton
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={isZoomed ? 'Verkleinern' : 'Vergrößern'}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      }
      toolbar={
        <Column gap="xs" style={styles.toolbar}>
          <Row isSpread isWrapping>
            <AppText
              size="label"
              color="textSecondary"
              numberOfLines={1}
              ellipsizeMode="middle"
              hasCappedScale
            >
              {joinDetails([
                description,
                formatCount(pdfDocument.pageCount, 'Seite', 'Seiten'),
              ])}
            </AppText>
            {chip}
          </Row>
          {pdfDocument.hasMissingImage && (
            <FieldMessage
              color="warning"
              icon="image-off-outline"
              text="Ein Logo oder Formular fehlt auf dem Gerät. Bitte neu wählen."
            />
          )}
        </Column>
      }
      footer={onShare && <ShareButton onShare={onShare} />}
    >
      <View style={styles.canvas}>
        <HtmlView
          label="Seiten des PDFs"
          html={pdfDocument.html}
          contentWidth={pdfDocument.previewWidth}
          minScale={fitScale}
          scale={isZoomed ? fitScale * ZOOM_FACTOR : fitScale}
        />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  toolbar: { paddingVertical: SPACING.s },
  canvas: { flex: 1, backgroundColor: colors.canvas },
}));
