import { useWatch } from 'react-hook-form';
import { ChipRow } from '../../components/Chip';
import { Column } from '../../components/Layout';
import { FormTextField } from '../../components/TextField';
import { narrowSuggestions } from '../../domain/suggestions';
import { setFieldValues } from './setFieldValues';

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
