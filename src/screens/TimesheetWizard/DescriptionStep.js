import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Layout';
import { FormTextField } from '../../components/TextField';
import { formatNumber } from '../../domain/formatting';
import { MAX_TEXT_LENGTHS } from '../../domain/limits';
import { FIELD_LABELS } from '../../labels';

function CharacterCount({ form }) {
  const { length } = useWatch({
    control: form.control,
    name: 'workDescription',
  });
  const maxLength = MAX_TEXT_LENGTHS.workDescription;
  return (
    <AppText
      size="label"
      color={length > maxLength ? 'error' : 'textSecondary'}
      isTabular
      style={styles.characterCount}
    >
      {formatNumber(length)} von {formatNumber(maxLength)} Zeichen
    </AppText>
  );
}

export function DescriptionStep({ form }) {
  return (
    <Column gap="xs">
      <FormTextField
        form={form}
        name="workDescription"
        label={FIELD_LABELS.workDescription}
        placeholder="Was wurde gemacht? Der Kunde liest diesen Text vor der Unterschrift."
        multiline
        style={styles.input}
      />
      <CharacterCount form={form} />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 220 },
  characterCount: { alignSelf: 'flex-end' },
});
