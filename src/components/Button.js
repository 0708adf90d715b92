import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDelayedFlag } from '../hooks/useDelayedFlag';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { RADII, SIZES, SPACING, useColors } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { color: 'onPrimary', container: 'primary' },
  secondary: { color: 'primary', container: 'primaryContainer' },
  destructive: { color: 'onPrimary', container: 'error' },
  header: { color: 'onHeader', container: 'headerControl' },
};

/** `flexGrow` is the button's share of the spare width in a ButtonRow. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  flexGrow,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const { color, container } = VARIANTS[variant];
  const showsSpinner = useDelayedFlag(isBusy);
  const isNarrow = useIsNarrowWindow();
  const showsIcon = icon && !showsSpinner && !(isNarrow && flexGrow);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={[
        styles.button,
        { backgroundColor: colors[container], flexGrow },
        style,
      ]}
      {...touchableProps}
    >
      {showsSpinner && <ActivityIndicator aria-hidden color={colors[color]} />}
      {showsIcon && <Icon name={icon} size={20} color={color} />}
      <AppText weight="semiBold" color={color} isCentered hasCappedScale>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Puts buttons side by side, and below each other when their labels do not fit. */
export function ButtonRow({ children }) {
  return <View style={styles.buttonRow}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.s,
    maxWidth: '100%',
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.l + SPACING.xs,
    paddingVertical: SPACING.s,
    borderRadius: RADII.round,
  },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.s },
});
