import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Layout';
import { WIZARD_STEPS } from '../../domain/timesheetForm';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { STEP_LABELS } from '../../labels';
import { createThemedStyles, RADII, SPACING } from '../../theme';

export function StepProgress({ step }) {
  const styles = useStyles();
  const stepNumber = WIZARD_STEPS.indexOf(step) + 1;
  const progressText = `Schritt ${stepNumber} von ${WIZARD_STEPS.length}`;
  useAnnouncement(`${STEP_LABELS[step]}, ${progressText}`);
  return (
    <Column gap="s" style={styles.container}>
      <Row isSpread>
        <AppText
          role="heading"
          size="title"
          weight="semiBold"
          color="primary"
          hasCappedScale
        >
          {STEP_LABELS[step]}
        </AppText>
        <AppText size="label" color="textSecondary" isTabular hasCappedScale>
          {progressText}
        </AppText>
      </Row>
      <Row gap="xs">
        {WIZARD_STEPS.map((segmentStep, index) => (
          <View
            key={segmentStep}
            style={[
              styles.segment,
              index < stepNumber && styles.reachedSegment,
            ]}
          />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { paddingTop: SPACING.s, paddingBottom: SPACING.m },
  segment: {
    flex: 1,
    height: 5,
    borderRadius: RADII.round,
    backgroundColor: colors.divider,
  },
  reachedSegment: { backgroundColor: colors.accent },
}));
