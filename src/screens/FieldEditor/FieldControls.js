import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { ChipRow } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import {
  changeRowSpacing,
  moveField,
  removeField,
  resizeField,
} from '../../domain/fieldPositions';
import { FORM_FIELDS } from '../../domain/formFields';
import { findUnpositionedFields } from '../../pdf/formLayout';
import { createThemedStyles, RADII, SIZES, SPACING } from '../../theme';

// About half a millimetre on A4.
const NUDGE_PERCENT = 0.2;

const ARROWS = [
  {
    icon: 'arrow-left',
    x: -1,
    y: 0,
    labels: { move: 'Nach links', resize: 'Schmaler' },
  },
  {
    icon: 'arrow-up',
    x: 0,
    y: -1,
    labels: {
      move: 'Nach oben',
      resize: 'Niedriger',
      rowSpacing: 'Zeilenabstand verkleinern',
    },
  },
  {
    icon: 'arrow-down',
    x: 0,
    y: 1,
    labels: {
      move: 'Nach unten',
      resize: 'Höher',
      rowSpacing: 'Zeilenabstand vergrößern',
    },
  },
  {
    icon: 'arrow-right',
    x: 1,
    y: 0,
    labels: { move: 'Nach rechts', resize: 'Breiter' },
  },
];

const MODES = {
  move: { label: 'Position', applyDelta: moveField },
  resize: { label: 'Größe', applyDelta: resizeField },
  // A quarter step, because the last row moves three times as far.
  rowSpacing: {
    label: 'Zeilenabstand',
    applyDelta: (template, fieldKey, delta) =>
      changeRowSpacing(template, delta.y / 4),
  },
};

function CoverageNote({ printData }) {
  const styles = useStyles();
  const missingLabels = findUnpositionedFields(printData).map(
    field => field.label,
  );
  const isComplete = missingLabels.length === 0;
  return (
    <Column style={styles.panel}>
      <AppText weight="semiBold" hasCappedScale>
        {isComplete
          ? 'Die Grundangaben haben ein Feld'
          : 'Noch ohne Feld – steht in der Anlage'}
      </AppText>
      <AppText
        size="label"
        color="textSecondary"
        numberOfLines={3}
        hasCappedScale
      >
        {isComplete
          ? 'Zu lange Texte stehen in einer Anlage, ebenso Qualifikation, Fahrzeit und Anmerkung ohne Feld.'
          : missingLabels.join(', ')}
      </AppText>
    </Column>
  );
}

/** Nudges, resizes or removes the field `fieldKey`. Without one, it lists what lacks a field. */
export function FieldControls({ printData, fieldKey, onChange }) {
  const styles = useStyles();
  const [mode, setMode] = useState('move');
  if (!fieldKey) {
    return <CoverageNote printData={printData} />;
  }
  const { template } = printData;
  const field = FORM_FIELDS[fieldKey];
  const chips = (
    field.isPerWorker ? ['move', 'resize', 'rowSpacing'] : ['move', 'resize']
  ).map(chipMode => ({
    label: MODES[chipMode].label,
    isSelected: chipMode === mode,
    onPress: () => setMode(chipMode),
  }));
  const nudgeField = ({ x, y }) =>
    onChange(
      MODES[mode].applyDelta(template, fieldKey, {
        x: x * NUDGE_PERCENT,
        y: y * NUDGE_PERCENT,
      }),
    );
  return (
    <Column style={styles.panel}>
      <ChipRow
        leading={
          <AppText weight="semiBold" hasCappedScale>
            {field.label}
          </AppText>
        }
        chips={chips}
      />
      <Row>
        {ARROWS.filter(arrow => arrow.labels[mode]).map(arrow => (
          <IconButton
            key={arrow.icon}
            icon={arrow.icon}
            label={arrow.labels[mode]}
            color="text"
            style={styles.arrow}
            onPress={() => nudgeField(arrow)}
          />
        ))}
        <IconButton
          icon="trash-can-outline"
          label="Feld entfernen"
          color="error"
          onPress={() => onChange(removeField(template, fieldKey))}
        />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  // One height for both states, so that selecting a field does not resize the canvas.
  panel: {
    justifyContent: 'center',
    gap: SPACING.xs,
    height: 2 * SIZES.touchTarget + SPACING.xs,
    marginTop: -SPACING.s,
  },
  arrow: {
    flex: 1,
    borderRadius: RADII.input,
    backgroundColor: colors.background,
  },
}));
