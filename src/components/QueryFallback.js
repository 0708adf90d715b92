import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDelayedFlag } from '../hooks/useDelayedFlag';
import { useColors } from '../theme';
import { ErrorState } from './EmptyState';
import { Screen } from './Screen';

/** Stands in for the data of `query`: a delayed spinner, or its error with a retry. */
export function QueryFallback({ query }) {
  const colors = useColors();
  const showsSpinner = useDelayedFlag(!query.isError);
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return (
    showsSpinner && (
      <ActivityIndicator
        aria-label="Wird geladen"
        size="large"
        color={colors.primary}
        style={styles.spinner}
      />
    )
  );
}

export function QueryFallbackScreen({ query, ...screenProps }) {
  return (
    <Screen {...screenProps}>
      <QueryFallback query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
