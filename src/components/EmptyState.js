import { ScrollView, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { STANDARD_TEMPLATE } from '../domain/template';
import { getErrorMessage } from '../errorMessages';
import { useAnnouncement } from '../hooks/useAnnouncement';
import {
  createThemedStyles,
  PAPER_COLORS,
  RADII,
  SPACING,
  useColors,
} from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const MAX_ILLUSTRATION_SIZE = 184;

function Illustration({ icon, isError }) {
  const styles = useStyles();
  const colors = useColors();
  const size = Math.min(
    MAX_ILLUSTRATION_SIZE,
    useWindowDimensions().height / 4.5,
  );
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={size} height={size} viewBox="0 0 184 184">
        <Circle
          cx={92}
          cy={92}
          r={92}
          fill={isError ? colors.errorContainer : colors.primaryContainer}
        />
        <G transform="rotate(-6 92 92)" fill="none" strokeLinecap="round">
          <Rect
            x={40}
            y={20}
            width={104}
            height={140}
            rx={10}
            fill={PAPER_COLORS.page}
          />
          <Path
            d="M50 20h84a10 10 0 0 1 10 10v16H40V30a10 10 0 0 1 10-10z"
            fill={STANDARD_TEMPLATE.accentColor}
          />
          <Path
            d="M55 66h66M55 80h48M55 94h58"
            stroke={PAPER_COLORS.divider}
            strokeWidth={6}
          />
          <Path
            d="M56 138c5-14 10-22 12-20s-3 22 1 22s8-17 12-16s0 12 4 12s5-7 8-7s2 3 5 2l9-4"
            stroke={PAPER_COLORS.ink}
            strokeWidth={3}
          />
        </G>
      </Svg>
      <View style={[styles.badge, isError && styles.errorBadge]}>
        <Icon
          name={icon}
          size={size / 6}
          color={isError ? 'surface' : 'onHeader'}
        />
      </View>
    </View>
  );
}

/** An illustrated state that fills its screen. `children` hold the next action. */
export function EmptyState({ icon, title, message, isError, children }) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Illustration icon={icon} isError={isError} />
      <AppText
        role="heading"
        size="title"
        weight="bold"
        color="primary"
        isCentered
      >
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </ScrollView>
  );
}

export function NoMatchState({ message, onReset, children }) {
  return (
    <EmptyState icon="magnify" title="Keine Treffer" message={message}>
      <Button label="Alle anzeigen" variant="secondary" onPress={onReset} />
      {children}
    </EmptyState>
  );
}

export function ErrorState({ error, onRetry }) {
  const { title, message } = getErrorMessage(error);
  useAnnouncement(title);
  return (
    <EmptyState
      icon="exclamation-thick"
      title={title}
      message={message}
      isError
    >
      {onRetry && (
        <Button label="Erneut versuchen" icon="refresh" onPress={onRetry} />
      )}
    </EmptyState>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.s,
    padding: SPACING.xl,
  },
  illustration: { marginBottom: SPACING.l },
  badge: {
    position: 'absolute',
    right: '6%',
    bottom: '8%',
    width: '29%',
    height: '29%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.accent,
  },
  errorBadge: { backgroundColor: colors.error },
  message: { maxWidth: 320, marginBottom: SPACING.l },
}));
