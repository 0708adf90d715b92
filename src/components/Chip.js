import { ScrollView } from 'react-native';
import { createThemedStyles, RADII, SIZES, SPACING } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

export function Chip({ label, icon, isSelected, onPress, ...touchableProps }) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'primary';
  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={styles.touchTarget}
      {...touchableProps}
    >
      <Row gap="xs" style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText
          size="label"
          weight="medium"
          color={color}
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

/** One scrolling line of chips, so that they fit between a focused input and the keyboard. */
export function ChipRow({ leading, chips }) {
  const styles = useStyles();
  if (chips.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.chipRow}
      contentContainerStyle={styles.chipRowContent}
    >
      {leading}
      {chips.map(chip => (
        <Chip key={chip.label} {...chip} />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  touchTarget: {
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    maxWidth: 340,
    flexShrink: 1,
  },
  chip: {
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.s,
    borderRadius: RADII.round,
    backgroundColor: colors.primaryContainer,
  },
  selectedChip: { backgroundColor: colors.primary },
  // The row scrolls through the padding of its screen or card.
  chipRow: { flexGrow: 0, marginHorizontal: -SPACING.l },
  chipRowContent: {
    alignItems: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.l,
  },
}));
