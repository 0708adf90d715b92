import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';

/** Stacks children vertically. `gap` names a spacing token; `isFlexible` fills the parent. */
export function Column({ gap, isFlexible, style, ...viewProps }) {
  return (
    <View
      style={[{ gap: SPACING[gap] }, isFlexible && styles.flexible, style]}
      {...viewProps}
    />
  );
}

/** Lines children up horizontally. `isSpread` moves them to both ends. */
export function Row({
  gap = 's',
  align = 'center',
  isSpread,
  isWrapping,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[
        styles.row,
        { columnGap: SPACING[gap], alignItems: align },
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
