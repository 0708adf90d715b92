import { useWatch } from 'react-hook-form';
import { ChipRow } from '../../components/Chip';
import { Column } from '../../components/Layout';
import { FormTextField } from '../../components/TextField';
import { narrowSuggestions } from '../../domain/suggestions';

/** Writes the texts of a tapped suggestion into their fields, and clears their errors. */
export function setFieldValues(form, valuesByName) {
  for (const [name, value] of Object.entries(valuesByName)) {
    form.setValue(name, value);
    form.clearErrors(name);
  }
}

/**
 * A FormTextField with one-tap suggestions that narrow as the user types. Each suggestion
 * is `{ text, label, icon, otherValues }`; `otherValues` fills further fields by name.
 */
export function SuggestionField({ suggestions, ...fieldProps }) {
  const { form, name } = fieldProps;
  const typedText = useWatch({ control: form.control, name, exact: true });
  const chips = narrowSuggestions(
    suggestions,
    typedText ?? '',
    ({ text }) => text,
  ).map(({ text, label = text, icon = 'history', otherValues }) => ({
    label,
    icon,
    onPress: () => setFieldValues(form, { [name]: text, ...otherValues }),
  }));
  return (
    <Column>
      <FormTextField {...fieldProps} />
      <ChipRow chips={chips} />
    </Column>
  );
}

/** Chips for the common values of the field `name`. */
export function ValueChips({
  form,
  name,
  title,
  values,
  getAccessibilityLabel = value => value,
  onSelect,
}) {
  const currentValue = useWatch({ control: form.control, name, exact: true });
  const chips = values.map(value => ({
    label: value,
    'aria-label': getAccessibilityLabel(value),
    isSelected: value === currentValue,
    onPress: () => {
      setFieldValues(form, { [name]: value });
      onSelect?.();
    },
  }));
  return <ChipRow title={title} chips={chips} />;
}
