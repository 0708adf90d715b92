import { AccessibilityInfo, Keyboard, View } from 'react-native';
import FlashMessage, { showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorMessage } from '../errorMessages';
import {
  CONTENT_COLUMN,
  createThemedStyles,
  RADII,
  SHADOWS,
  SIZES,
  SPACING,
} from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

// Leaves the footer free, whose button is the retry after an error.
const FOOTER_CLEARANCE = 2 * SIZES.control + SPACING.l;

function showToast({ title, message, type, duration }) {
  showMessage({ message: title, description: message, type, duration });
  // react-native-flash-message makes no announcement of its own.
  AccessibilityInfo.announceForAccessibility(
    message ? `${title}. ${message}` : title,
  );
}

export function showSuccessToast(title) {
  showToast({ title, type: 'success', duration: 2500 });
}

export function showErrorToast(error) {
  // An open keyboard would cover the toast.
  Keyboard.dismiss();
  showToast({ ...getErrorMessage(error), type: 'danger', duration: 6000 });
}

function Toast({ message: { message: title, description, type } }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isError = type === 'danger';
  return (
    <View
      style={[
        styles.container,
        { paddingBottom: insets.bottom + FOOTER_CLEARANCE },
      ]}
    >
      <Row
        role="alert"
        gap="m"
        style={[styles.toast, isError && styles.errorToast]}
      >
        <Icon
          name={isError ? 'alert-circle' : 'check-circle'}
          color="surface"
        />
        <Column isFlexible>
          <AppText weight="semiBold" color="surface" hasCappedScale>
            {title}
          </AppText>
          {Boolean(description) && (
            <AppText size="label" color="surface" hasCappedScale>
              {description}
            </AppText>
          )}
        </Column>
      </Row>
    </View>
  );
}

// A fade also suits users who have reduced motion.
function getFadeStyle(opacity) {
  return { opacity };
}

export function ToastHost() {
  return (
    <FlashMessage
      position="bottom"
      MessageComponent={Toast}
      transitionConfig={getFadeStyle}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.l,
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.m,
    borderRadius: RADII.card,
    backgroundColor: colors.text,
    boxShadow: SHADOWS.floating,
  },
  errorToast: { backgroundColor: colors.error },
}));
