import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform, TextInput, useWindowDimensions } from 'react-native';
import {
  createThemedStyles,
  FONT_FAMILIES,
  RADII,
  SIZES,
  SPACING,
  TEXT_SIZES,
  useColors,
} from '../theme';
import { FieldLabel, FieldMessage } from './FieldMessage';
import { Column, Row } from './Layout';

export const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false };
export const INTEGER_INPUT_PROPS = {
  inputMode: 'numeric',
  selectTextOnFocus: true,
};
export const DECIMAL_INPUT_PROPS = {
  inputMode: 'decimal',
  selectTextOnFocus: true,
};

/**
 * A labelled input with its error. It sets no maxLength, which would cut pasted text
 * silently. `minWidth` is the width that it needs in a FieldRow at normal text size.
 */
export function TextField({
  label,
  isLabelHidden,
  errorMessage,
  isErrorMessageHidden,
  minWidth,
  InputComponent = TextInput,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const movesFocus = inputProps.returnKeyType === 'next';

  function handleFocus() {
    // iOS applies selectTextOnFocus to a focus() call, but not to a tap.
    if (Platform.OS === 'ios' && inputProps.selectTextOnFocus) {
      TextInput.State.currentlyFocusedInput().setSelection(
        0,
        inputProps.value.length,
      );
    }
    setIsFocused(true);
    onFocus?.();
  }

  return (
    <Column
      gap="xs"
      style={minWidth && [styles.rowField, { flexBasis: minWidth * fontScale }]}
    >
      {!isLabelHidden && <FieldLabel text={label} />}
      <InputComponent
        aria-label={label}
        accessibilityHint={errorMessage}
        placeholderTextColor={colors.textSecondary}
        submitBehavior={movesFocus ? 'submit' : undefined}
        // Number pads on iOS have no return key; this labels the button that replaces it.
        inputAccessoryViewButtonLabel={movesFocus ? 'Nächstes Feld' : 'OK'}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          (isFocused || errorMessage) && styles.emphasized,
          errorMessage && styles.invalid,
          style,
        ]}
        onFocus={handleFocus}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        {...inputProps}
      />
      {!isErrorMessageHidden && <FieldMessage text={errorMessage} />}
    </Column>
  );
}

/**
 * A TextField bound to the field `name` of a react-hook-form `form`. The return key
 * focuses `nextFieldName`. A shown error is checked again on each change.
 */
export function FormTextField({
  form,
  name,
  nextFieldName,
  onChangeText,
  ...textFieldProps
}) {
  const { field, fieldState } = useController({ control: form.control, name });
  const returnKeyProps = nextFieldName
    ? {
        returnKeyType: 'next',
        onSubmitEditing: () => form.setFocus(nextFieldName),
      }
    : { returnKeyType: textFieldProps.multiline ? undefined : 'done' };
  const errorMessage = fieldState.error?.message;

  function handleChangeText(text) {
    field.onChange(text);
    if (errorMessage) {
      form.trigger(name);
    }
    onChangeText?.(text, field.value);
  }

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      errorMessage={errorMessage}
      onChangeText={handleChangeText}
      {...returnKeyProps}
      {...textFieldProps}
    />
  );
}

/** Puts fields side by side, and below each other when large text needs the width. */
export function FieldRow({ children }) {
  const styles = useStyles();
  return (
    <Row align="flex-start" isWrapping style={styles.fieldRow}>
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.m,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADII.input,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_SIZES.body.fontSize,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  // The padding gives way to the wider border, so the text does not move.
  emphasized: {
    paddingHorizontal: SPACING.m - 1,
    paddingVertical: SPACING.m - 1,
    borderWidth: 2,
    borderColor: colors.link,
  },
  invalid: { borderColor: colors.error },
  fieldRow: { rowGap: SPACING.m },
  rowField: { flexGrow: 1, flexShrink: 1 },
}));
