import { memo } from 'react';
import { useFormState } from 'react-hook-form';
import { CardList } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import {
  DECIMAL_INPUT_PROPS,
  FieldRow,
  FormTextField,
} from '../../components/TextField';
import { EMPTY_MATERIAL_LINE } from '../../domain/timesheet';
import { FIELD_LABELS } from '../../labels';
import { RowCard } from './RowCard';
import { SuggestionField } from './SuggestionField';
import { ValueChips } from './ValueChips';

const COMMON_UNITS = ['Stk.', 'm', 'm²', 'kg', 'l', 'Std.', 'pauschal'];

function MaterialCard({ form, index, knownMaterials, onFocus, onRemove }) {
  const path = `materialLines.${index}`;
  const suggestions = knownMaterials.map(({ description, unit }) => ({
    text: description,
    otherValues: { [`${path}.unit`]: unit },
  }));
  return (
    <RowCard title={`Material ${index + 1}`} onRemove={() => onRemove(index)}>
      <SuggestionField
        form={form}
        name={`${path}.description`}
        nextFieldName={`${path}.quantity`}
        label={FIELD_LABELS.description}
        autoCorrect={false}
        suggestions={suggestions}
        onFocus={onFocus}
      />
      <Column gap="xs">
        <FieldRow>
          <FormTextField
            form={form}
            name={`${path}.quantity`}
            nextFieldName={`${path}.unit`}
            label={FIELD_LABELS.quantity}
            minWidth={100}
            {...DECIMAL_INPUT_PROPS}
            onFocus={onFocus}
          />
          <FormTextField
            form={form}
            name={`${path}.unit`}
            label={FIELD_LABELS.unit}
            minWidth={100}
            autoCapitalize="none"
            autoCorrect={false}
            onFocus={onFocus}
          />
        </FieldRow>
        <ValueChips form={form} name={`${path}.unit`} values={COMMON_UNITS} />
      </Column>
    </RowCard>
  );
}

/** A card of inputs while it is open or invalid, and otherwise one line that opens on a tap. */
export const MaterialLine = memo(function MaterialLine({
  isOpen,
  onOpen,
  ...cardProps
}) {
  const { form, index } = cardProps;
  const path = `materialLines.${index}`;
  const { errors } = useFormState({
    control: form.control,
    name: path,
    exact: true,
  });
  const { id, description, quantity, unit } =
    form.getValues(path) ?? EMPTY_MATERIAL_LINE;
  const openLine = () => onOpen(id);
  if (isOpen || errors.materialLines?.[index]) {
    return <MaterialCard {...cardProps} onFocus={openLine} />;
  }
  return (
    <CardList>
      <ListRow
        title={description || `Material ${index + 1}`}
        value={`${quantity} ${unit}`.trim()}
        trailing={<Icon name="pencil-outline" size={20} />}
        onPress={openLine}
      />
    </CardList>
  );
});
