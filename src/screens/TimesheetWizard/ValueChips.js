import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { FieldLabel } from '../../components/FieldMessage';
import { Row } from '../../components/Layout';
import { SPACING } from '../../theme';
import { setFieldValues } from './setFieldValues';

/** One chip for each common value of the field `name`. */
export function ValueChips({
  form,
  name,
  title,
  values,
  getAccessibilityLabel = value => value,
  onSelect,
}) {
  const currentValue = useWatch({ control: form.control, name, exact: true });

  function selectValue(value) {
    setFieldValues(form, { [name]: value });
    onSelect?.();
  }

  return (
    <Row gap="xs" isWrapping>
      {title && (
        <View style={styles.title}>
          <FieldLabel text={title} />
        </View>
      )}
      {values.map(value => (
        <Chip
          key={value}
          label={value}
          aria-label={getAccessibilityLabel(value)}
          isSelected={value === currentValue}
          onPress={() => selectValue(value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { marginRight: SPACING.xs },
});
