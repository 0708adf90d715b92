import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Column } from '../../components/Layout';
import { NAME_INPUT_PROPS, TextField } from '../../components/TextField';
import { findErrorMessage, signerInputSchema } from '../../domain/inputSchemas';
import { narrowSuggestions } from '../../domain/suggestions';
import { useDependencies } from '../../hooks/useDependencies';
import { SIGNER_NAME_LABEL } from '../../labels';
import { suggestSignerName } from '../../services/suggestions';
import { SPACING } from '../../theme';

/** The signer's name. It offers the client's last signer while that matches the typed text. */
export function SignerNameField({ clientId, value, onChangeText }) {
  const { database } = useDependencies();
  const { data: lastSignerName } = useQuery({
    queryKey: ['lastSignerName', clientId],
    queryFn: () => suggestSignerName(database, clientId),
  });
  const errorMessage = findErrorMessage(
    signerInputSchema.shape.signerName,
    value,
  );
  const [suggestedName] = narrowSuggestions(
    lastSignerName ? [lastSignerName] : [],
    value,
    name => name,
  );
  return (
    <Column isFlexible>
      <TextField
        label={SIGNER_NAME_LABEL}
        value={value}
        errorMessage={value.trim() === '' ? undefined : errorMessage}
        {...NAME_INPUT_PROPS}
        returnKeyType="done"
        disableFullscreenUI
        onChangeText={onChangeText}
      />
      {suggestedName && (
        <View style={styles.suggestion}>
          <Chip
            label={suggestedName}
            icon="history"
            onPress={() => onChangeText(suggestedName)}
          />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Inside the input, because a row of its own would resize the pad.
  suggestion: {
    position: 'absolute',
    right: SPACING.s,
    bottom: 2,
    maxWidth: '66%',
  },
});
