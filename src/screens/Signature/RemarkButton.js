import { useState } from 'react';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { findErrorMessage, signerInputSchema } from '../../domain/inputSchemas';
import { useDependencies } from '../../hooks/useDependencies';
import { REMARK_LABEL } from '../../labels';
import { createThemedStyles, RADII, SIZES } from '../../theme';

export function RemarkButton({ remark, onChange }) {
  const styles = useStyles();
  const { SheetTextInput } = useDependencies();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const errorMessage = findErrorMessage(signerInputSchema.shape.remark, remark);
  const closeSheet = () => setIsSheetOpen(false);
  const icon = remark === '' ? 'comment-plus-outline' : 'comment-check';
  return (
    <>
      <IconButton
        icon={errorMessage ? 'comment-alert' : icon}
        label={REMARK_LABEL}
        accessibilityHint={errorMessage}
        color={errorMessage ? 'error' : 'primary'}
        style={styles.button}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={REMARK_LABEL}
          subtitle="Wird mitgedruckt und lässt sich später nicht ändern."
          onClose={closeSheet}
        >
          <TextField
            InputComponent={SheetTextInput}
            label={REMARK_LABEL}
            isLabelHidden
            // Uncontrolled, because a sheet receives new props one render late.
            defaultValue={remark}
            placeholder="z. B. Stunden vorbehaltlich Prüfung"
            errorMessage={errorMessage}
            returnKeyType="done"
            onChangeText={onChange}
            onSubmitEditing={errorMessage ? undefined : closeSheet}
          />
          <Button
            label="Fertig"
            disabled={Boolean(errorMessage)}
            onPress={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: SIZES.control,
    height: SIZES.control,
    borderRadius: RADII.round,
    backgroundColor: colors.primaryContainer,
  },
}));
