import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button } from '../../components/Button';
import { ChipRow } from '../../components/Chip';
import { Column } from '../../components/Layout';
import { Note } from '../../components/Note';
import { Section } from '../../components/Section';
import { DECIMAL_INPUT_PROPS, FormTextField } from '../../components/TextField';
import { MAX_MATERIAL_LINE_COUNT } from '../../domain/limits';
import { MAX_SUGGESTION_COUNT } from '../../domain/suggestions';
import { createMaterialLine } from '../../domain/timesheet';
import { toMaterialValues } from '../../domain/timesheetForm';
import { FIELD_LABELS } from '../../labels';
import { MaterialLine } from './MaterialLine';

export function MaterialsStep({ form, suggestions }) {
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'materialLines',
    keyName: 'key',
  });
  // One line at a time shows its inputs, so that 200 lines stay quick.
  const [openLineId, setOpenLineId] = useState(null);
  const lines = form.getValues('materialLines');
  const isLimitReached = fields.length >= MAX_MATERIAL_LINE_COUNT;

  function addLine(material, focusedField) {
    const line = createMaterialLine(material);
    setOpenLineId(line.id);
    append(toMaterialValues(line), {
      focusName: `materialLines.${fields.length}.${focusedField}`,
    });
  }

  const usedDescriptions = new Set(lines.map(line => line.description));
  const chips = suggestions.materials
    .filter(({ description }) => !usedDescriptions.has(description))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(material => ({
      label: material.description,
      icon: 'plus',
      onPress: () => addLine(material, 'quantity'),
    }));

  return (
    <>
      <FormTextField
        form={form}
        name="distanceKm"
        label="Fahrtstrecke (km)"
        placeholder="0"
        {...DECIMAL_INPUT_PROPS}
        onBlur={() => form.trigger('distanceKm')}
      />
      <Section title={FIELD_LABELS.materialLines}>
        {fields.map((field, index) => (
          <MaterialLine
            key={field.key}
            form={form}
            index={index}
            isOpen={field.id === openLineId}
            knownMaterials={suggestions.materials}
            onOpen={setOpenLineId}
            onRemove={remove}
          />
        ))}
        <Column gap="xs">
          <Button
            label="Material hinzufügen"
            icon="plus"
            variant="secondary"
            disabled={isLimitReached}
            onPress={() => addLine({}, 'description')}
          />
          {isLimitReached ? (
            <Note
              text={`Höchstens ${MAX_MATERIAL_LINE_COUNT} Zeilen je Stundenzettel`}
            />
          ) : (
            <ChipRow chips={chips} />
          )}
        </Column>
      </Section>
    </>
  );
}
