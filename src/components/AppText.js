import { StyleSheet, Text } from 'react-native';
import {
  FONT_FAMILIES,
  CAPPED_FONT_SCALE,
  TEXT_SIZES,
  useColors,
} from '../theme';

/** `size`, `weight` and `color` name theme tokens. `hasCappedScale` caps the system text size. */
export function AppText({
  size = 'body',
  weight = 'regular',
  color = 'text',
  isCentered,
  isTabular,
  hasCappedScale,
  style,
  ...textProps
}) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={hasCappedScale ? CAPPED_FONT_SCALE : undefined}
      style={[
        styles.text,
        TEXT_SIZES[size],
        { fontFamily: FONT_FAMILIES[weight], color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  tabular: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
