import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, RADII, SIZES, SPACING, useColors } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { useOverlay } from './OverlayProvider';

// The library's own backdrop, background and handle carry English accessibility labels.
function Backdrop({ style, ...backdropProps }) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      style={[style, styles.backdrop]}
      opacity={1}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}

function Background({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

/**
 * A bottom sheet that is open while it is mounted. Each opening needs a new modal,
 * because dismiss() on a closed one blocks every later present().
 */
export function Sheet({
  title,
  subtitle,
  leading,
  background = 'surface',
  isContentDraggable = true,
  onClose,
  children,
}) {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef(null);

  useOverlay(onClose);
  useEffect(() => {
    const modal = modalRef.current;
    modal.present();
    // A hiding keyboard cancels the library's own closing animation, but not a forced one.
    return () => modal.forceClose();
  }, []);

  // An unmounted sheet reports its dismissal after the animation, when another may be open.
  function handleDismiss() {
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + SPACING.l}
      enableContentPanningGesture={isContentDraggable}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      backgroundStyle={{ backgroundColor: colors[background] }}
      handleComponent={Handle}
      style={{
        marginHorizontal: Math.max(
          insets.left,
          insets.right,
          (width - SIZES.maxContentWidth) / 2,
        ),
      }}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          gap="m"
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.l }]}
        >
          <Row gap="m" style={styles.titleRow}>
            {leading}
            <Column isFlexible>
              <AppText role="heading" size="title" weight="semiBold">
                {title}
              </AppText>
              {Boolean(subtitle) && (
                <AppText size="label" color="textSecondary">
                  {subtitle}
                </AppText>
              )}
            </Column>
            <IconButton icon="close" label="Schließen" onPress={onClose} />
          </Row>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: SPACING.s,
    borderRadius: RADII.round,
    backgroundColor: colors.inputBorder,
    opacity: 0.5,
  },
  content: { paddingHorizontal: SPACING.l },
  titleRow: { marginLeft: SPACING.xs, marginRight: -SPACING.s },
}));
