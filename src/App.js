import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  QueryClient,
  QueryClientProvider,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { DialogProvider } from './components/DialogProvider';
import { ErrorState } from './components/EmptyState';
import {
  OverlayBackground,
  OverlayProvider,
} from './components/OverlayProvider';
import { QueryFallback } from './components/QueryFallback';
import { ToastHost } from './components/Toast';
import { DependenciesContext } from './hooks/useDependencies';
import { Navigator } from './Navigator';
import { startApp } from './services/startApp';
import { createThemedStyles } from './theme';

function createQueryClient() {
  // Queries read local data, and nothing is cached once its screen has closed.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        gcTime: 0,
        refetchOnWindowFocus: false,
      },
    },
  });
}

/** The frame of the states that appear without a navigator. */
function StandaloneScreen({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.standaloneScreen, { marginTop: insets.top }]}>
      {children}
    </View>
  );
}

function CrashScreen({ error, resetErrorBoundary }) {
  return (
    <StandaloneScreen>
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </StandaloneScreen>
  );
}

function DependenciesProvider({ adapters, children }) {
  const queryClient = useQueryClient();
  const startQuery = useQuery({
    queryKey: ['dependencies'],
    queryFn: () =>
      startApp(adapters, { onCommit: () => queryClient.invalidateQueries() }),
    staleTime: 'static',
  });
  if (!startQuery.data) {
    return (
      <StandaloneScreen>
        <QueryFallback query={startQuery} />
      </StandaloneScreen>
    );
  }
  return (
    <DependenciesContext value={startQuery.data}>
      {children}
    </DependenciesContext>
  );
}

function NavigatorWithOverlays() {
  return (
    <OverlayProvider>
      <DialogProvider>
        <BottomSheetModalProvider>
          <OverlayBackground>
            <Navigator />
          </OverlayBackground>
        </BottomSheetModalProvider>
        <ToastHost />
      </DialogProvider>
    </OverlayProvider>
  );
}

export function App({ adapters }) {
  const styles = useStyles();
  const [queryClient] = useState(createQueryClient);
  useEffect(() => {
    adapters.orientation.restoreDefault();
  }, [adapters]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <DependenciesProvider adapters={adapters}>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <NavigatorWithOverlays />
              </ErrorBoundary>
            </DependenciesProvider>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(colors => ({
  root: { flex: 1, backgroundColor: colors.header },
  standaloneScreen: { flex: 1, backgroundColor: colors.background },
}));
