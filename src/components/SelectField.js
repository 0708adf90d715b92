import { createThemedStyles, RADII, SIZES, SPACING } from '../theme';
import { AppText } from './AppText';
import { FieldLabel } from './FieldMessage';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

/** Looks like an input and opens a picker. */
export function SelectField({
  label,
  value,
  placeholder,
  icon = 'chevron-down',
  onPress,
}) {
  const styles = useStyles();
  const text = value ?? placeholder;
  return (
    <Column gap="xs">
      <FieldLabel text={label} />
      <Touchable
        aria-label={label}
        accessibilityValue={{ text }}
        onPress={onPress}
        style={styles.field}
      >
        <AppText color={value ? 'text' : 'textSecondary'}>{text}</AppText>
        <Icon name={icon} />
      </Touchable>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.s,
    minHeight: SIZES.control,
    padding: SPACING.m,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADII.input,
    backgroundColor: colors.surface,
  },
}));
