import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorPicker from 'react-native-wheel-color-picker';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldLabel } from '../../components/FieldMessage';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { getReadableTextColor } from '../../domain/colors';
import { STANDARD_TEMPLATE } from '../../domain/template';
import { RADII, SIZES, SPACING, useColors } from '../../theme';

const SWATCH_LABELS = {
  [STANDARD_TEMPLATE.accentColor]: 'Dunkelblau',
  '#0B62B0': 'Blau',
  '#1B7F46': 'Grün',
  '#C2550A': 'Orange',
  '#B3261E': 'Rot',
  '#65309C': 'Violett',
};

function Swatch({ label, color, icon, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.swatch, { backgroundColor: color }]}>
        {icon && (
          <Icon
            name={icon}
            size={20}
            style={{ color: getReadableTextColor(color) }}
          />
        )}
      </View>
    </Touchable>
  );
}

function ColorWheel({ initialColor, onSelect }) {
  const [color, setColor] = useState(initialColor);
  return (
    <>
      <View style={[styles.sample, { backgroundColor: color }]}>
        <AppText
          weight="semiBold"
          isCentered
          style={{ color: getReadableTextColor(color) }}
        >
          {color}
        </AppText>
      </View>
      <View style={styles.wheel}>
        <ColorPicker
          color={initialColor}
          swatches={false}
          thumbSize={36}
          sliderSize={32}
          noSnap
          onColorChange={newColor => setColor(newColor.toUpperCase())}
        />
      </View>
      <Button label="Übernehmen" onPress={() => onSelect(color)} />
    </>
  );
}

export function AccentColorField({ color, onChange }) {
  const colors = useColors();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCustom = !(color in SWATCH_LABELS);

  function selectCustomColor(customColor) {
    onChange(customColor);
    setIsSheetOpen(false);
  }

  return (
    <Column>
      <FieldLabel text="Akzentfarbe" />
      <Row
        role="radiogroup"
        aria-label="Akzentfarbe"
        gap="none"
        isWrapping
        style={styles.swatches}
      >
        {Object.entries(SWATCH_LABELS).map(([swatchColor, label]) => (
          <Swatch
            key={label}
            label={label}
            color={swatchColor}
            icon={swatchColor === color && 'check'}
            isSelected={swatchColor === color}
            onPress={() => onChange(swatchColor)}
          />
        ))}
        <Swatch
          label="Eigene Farbe"
          color={isCustom ? color : colors.primaryContainer}
          icon="palette-outline"
          isSelected={isCustom}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {isSheetOpen && (
        <Sheet
          title="Eigene Farbe"
          isContentDraggable={false}
          onClose={() => setIsSheetOpen(false)}
        >
          <ColorWheel initialColor={color} onSelect={selectCustomColor} />
        </Sheet>
      )}
    </Column>
  );
}

const CENTERED = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  swatches: { marginHorizontal: -SPACING.xs - 1 },
  touchTarget: {
    ...CENTERED,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
  },
  swatch: { ...CENTERED, width: 38, height: 38, borderRadius: RADII.round },
  sample: { padding: SPACING.m, borderRadius: RADII.input },
  wheel: { height: 280 },
});
