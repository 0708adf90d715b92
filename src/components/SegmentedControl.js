import { View } from 'react-native';
import { createThemedStyles, RADII, SHADOWS, SIZES, SPACING } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** `optionLabels` maps each value to its label. */
export function SegmentedControl({ label, optionLabels, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {Object.entries(optionLabels).map(([optionValue, optionLabel]) => {
        const isSelected = optionValue === value;
        return (
          <Touchable
            key={optionValue}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(optionValue)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              size="label"
              weight={isSelected ? 'semiBold' : 'medium'}
              color={isSelected ? 'primary' : 'neutral'}
            >
              {optionLabel}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: RADII.input + TRACK_PADDING,
    backgroundColor: colors.divider,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.s,
    borderRadius: RADII.input,
  },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: SHADOWS.card },
}));
