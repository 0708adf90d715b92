import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import {
  ABSOLUTE_FILL,
  createThemedStyles,
  RADII,
  SHADOWS,
  SPACING,
} from '../theme';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Button } from './Button';
import { Column } from './Layout';
import { useOverlay } from './OverlayProvider';

const DialogContext = createContext(null);

// Not a Modal: iOS cannot present a share sheet or picker while a Modal is closing.
function Dialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Abbrechen',
  isDestructive,
  onAnswer,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dismissDialog = () => onAnswer(null);
  useOverlay(dismissDialog);
  useAnnouncement(title);
  useEffect(() => {
    // The stack navigator focuses the last input again after a prevented back swipe.
    const subscription = Keyboard.addListener('keyboardWillShow', () =>
      Keyboard.dismiss(),
    );
    return () => subscription.remove();
  }, []);
  return (
    <View
      style={[
        styles.scrim,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={dismissDialog}
          style={styles.dialog}
        >
          <Avatar
            icon={icon}
            tone={isDestructive ? 'error' : 'primary'}
            size={56}
          />
          <AppText role="heading" size="title" weight="bold" isCentered>
            {title}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
          <Column gap="s" style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button
              label={cancelLabel}
              variant="secondary"
              onPress={() => onAnswer(false)}
            />
          </Column>
        </View>
      </ScrollView>
    </View>
  );
}

export function DialogProvider({ children }) {
  const [requests, setRequests] = useState([]);
  const showDialog = useCallback(
    dialogProps =>
      new Promise(resolve =>
        setRequests(queue => [...queue, { dialogProps, resolve }]),
      ),
    [],
  );
  const [request] = requests;

  function answerRequest(answer) {
    setRequests(queue =>
      queue.filter(queuedRequest => queuedRequest !== request),
    );
    request.resolve(answer);
  }

  return (
    <DialogContext value={showDialog}>
      {children}
      {request && <Dialog {...request.dialogProps} onAnswer={answerRequest} />}
    </DialogContext>
  );
}

/** Returns `showDialog`, which resolves to true (confirm), false (cancel) or null (back button). */
export function useDialog() {
  return useContext(DialogContext);
}

const useStyles = createThemedStyles(colors => ({
  // Toasts have a zIndex of 99 and must not cover a button.
  scrim: { ...ABSOLUTE_FILL, zIndex: 100, backgroundColor: colors.scrim },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.l,
  },
  buttons: { alignSelf: 'stretch', marginTop: SPACING.m },
  dialog: {
    alignItems: 'center',
    gap: SPACING.s,
    width: '100%',
    maxWidth: 344,
    padding: SPACING.xl,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
}));
