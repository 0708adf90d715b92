import { Children } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADII, SHADOWS, SPACING } from '../theme';

export function Card({ style, ...viewProps }) {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...viewProps} />;
}

/** A card of rows with dividers. `isInset` suits a card that lies on a sheet. */
export function CardList({ isInset, children, ...viewProps }) {
  const styles = useStyles();
  return (
    <View style={isInset ? styles.inset : styles.card} {...viewProps}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.dividedRow}>
          {row}
        </View>
      ))}
    </View>
  );
}

/** One row of a card that a virtualised list draws row by row. */
export function CardSegment({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        isFirst ? styles.firstSegment : styles.dividedRow,
        isLast && styles.lastSegment,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  inset: { borderRadius: RADII.card, backgroundColor: colors.background },
  padded: { gap: SPACING.m, padding: SPACING.l },
  segment: { backgroundColor: colors.surface },
  firstSegment: {
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastSegment: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
