import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { fitStrokes, hasSufficientStroke } from '../../domain/signaturePath';
import { useDependencies } from '../../hooks/useDependencies';
import { CONFIRMATION_SENTENCE } from '../../labels';
import { PAPER_COLORS, RADII, SPACING } from '../../theme';

export function SignaturePaper({ strokes, onStrokesChange }) {
  const { SignaturePad } = useDependencies();
  const [hasFailed, setHasFailed] = useState(false);

  // The pad does not rescale its ink when the device rotates.
  function refitStrokes({ nativeEvent: { layout } }) {
    if (layout.width > 0 && layout.height > 0) {
      onStrokesChange(currentStrokes => fitStrokes(currentStrokes, layout));
    }
  }

  if (hasFailed) {
    return (
      <View style={[styles.paper, styles.failure]}>
        <Button
          label="Unterschriftenfeld neu laden"
          icon="refresh"
          onPress={() => setHasFailed(false)}
        />
      </View>
    );
  }
  return (
    <View
      role="group"
      accessible
      aria-label={`Unterschriftenfeld. ${CONFIRMATION_SENTENCE}`}
      accessibilityHint="Zweimal tippen, halten und dann unterschreiben"
      style={styles.paper}
      onLayout={refitStrokes}
    >
      <SignaturePad
        strokes={strokes}
        inkColor={PAPER_COLORS.ink}
        onStrokesChange={onStrokesChange}
        onError={() => setHasFailed(true)}
      />
      <View style={styles.baseline}>
        <AppText size="label" hasCappedScale style={styles.sentence}>
          {CONFIRMATION_SENTENCE}
        </AppText>
      </View>
      {!hasSufficientStroke(strokes) && (
        <View style={styles.prompt}>
          <AppText
            size="label"
            weight="medium"
            hasCappedScale
            style={styles.sentence}
          >
            {strokes.length > 0
              ? 'Bitte vollständig unterschreiben'
              : 'Hier mit dem Finger unterschreiben'}
          </AppText>
        </View>
      )}
    </View>
  );
}

const OVERLAY = {
  position: 'absolute',
  left: SPACING.l,
  right: SPACING.l,
  pointerEvents: 'none',
};

const styles = StyleSheet.create({
  paper: {
    flex: 1,
    maxHeight: 560,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: PAPER_COLORS.page,
  },
  failure: { alignItems: 'center', justifyContent: 'center' },
  baseline: {
    ...OVERLAY,
    bottom: SPACING.s,
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: PAPER_COLORS.line,
  },
  prompt: { ...OVERLAY, top: SPACING.s },
  sentence: { color: PAPER_COLORS.textSecondary },
});
