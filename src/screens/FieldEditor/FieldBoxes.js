import { memo } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { SignatureDrawing } from '../../components/SignatureDrawing';
import { useImageQuery } from '../../hooks/queries';
import { layOutFormFields } from '../../pdf/formLayout';
import { getFormGeometry } from '../../pdf/formPages';
import { ABSOLUTE_FILL, FONT_FAMILIES, PAPER_COLORS, RADII } from '../../theme';
import { HANDLE_OFFSET } from './canvasGeometry';

const HANDLE_SIZE = 20;

function scaleLengths(lengths, scale) {
  return Object.fromEntries(
    Object.entries(lengths).map(([name, length]) => [name, length * scale]),
  );
}

function SampleText({ textLayout: { lines, style, left, top, width }, scale }) {
  return (
    <View style={[styles.sample, scaleLengths({ left, top, width }, scale)]}>
      {lines.map((line, index) => (
        <Text
          key={index}
          // The text shows the printed size, which the system text size does not change.
          allowFontScaling={false}
          numberOfLines={1}
          ellipsizeMode="clip"
          style={[
            styles.sampleLine,
            { textAlign: style.align },
            scaleLengths(
              { fontSize: style.size, lineHeight: style.lineHeight },
              scale,
            ),
          ]}
        >
          {line}
        </Text>
      ))}
    </View>
  );
}

function SampleImage({ imageUri, size }) {
  const { data: dataUri } = useImageQuery(imageUri);
  return (
    dataUri && <Image aria-hidden source={{ uri: dataUri }} style={size} />
  );
}

function FieldBox({
  fieldLayout: {
    field,
    rowIndex,
    box,
    svgPath,
    imageUri,
    imageSize,
    textLayout,
  },
  scale,
  isSelected,
  onSelect,
}) {
  const frame = scaleLengths(box, scale);
  const hasHandle = isSelected && rowIndex === 0;
  return (
    <View
      accessible
      role="button"
      aria-label={
        rowIndex === 0 ? field.label : `${field.label}, Zeile ${rowIndex + 1}`
      }
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => onSelect(field.key)}
      style={[styles.box, frame, isSelected && styles.selectedBox]}
    >
      <View style={[styles.outline, hasHandle && styles.selectedOutline]} />
      {textLayout && <SampleText textLayout={textLayout} scale={scale} />}
      {svgPath && (
        <SignatureDrawing
          svgPath={svgPath}
          width={frame.width}
          height={frame.height}
          preserveAspectRatio="xMinYMax"
        />
      )}
      {imageUri && (
        <SampleImage
          imageUri={imageUri}
          size={scaleLengths(imageSize, scale)}
        />
      )}
      {hasHandle && <View style={styles.handle} />}
    </View>
  );
}

/** Draws each field position with its sample value, from the same layout as the PDF. */
export const FieldBoxes = memo(function FieldBoxes({
  printData,
  formWidth,
  selectedKey,
  onSelect,
}) {
  const { formSize } = getFormGeometry(printData);
  return layOutFormFields(printData, formSize).map(fieldLayout => (
    <FieldBox
      key={`${fieldLayout.field.key}-${fieldLayout.rowIndex}`}
      fieldLayout={fieldLayout}
      scale={formWidth / formSize.width}
      isSelected={fieldLayout.field.key === selectedKey}
      onSelect={onSelect}
    />
  ));
});

const styles = StyleSheet.create({
  box: { position: 'absolute', backgroundColor: PAPER_COLORS.fieldFill },
  selectedBox: { zIndex: 1 },
  outline: {
    ...ABSOLUTE_FILL,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: PAPER_COLORS.fieldBorder,
  },
  selectedOutline: { margin: -1, borderWidth: 2, borderStyle: 'solid' },
  sample: { position: 'absolute' },
  sampleLine: { fontFamily: FONT_FAMILIES.regular, color: PAPER_COLORS.ink },
  handle: {
    position: 'absolute',
    right: -HANDLE_OFFSET - HANDLE_SIZE / 2,
    bottom: -HANDLE_OFFSET - HANDLE_SIZE / 2,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderWidth: 3,
    borderColor: PAPER_COLORS.fieldBorder,
    borderRadius: RADII.round,
    backgroundColor: PAPER_COLORS.page,
  },
});
