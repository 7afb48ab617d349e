import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { LoadingSign } from './src/components/common/LoadingSign';
import { ToastHost } from './src/components/common/toast';
import { WriteNotice } from './src/components/common/WriteNotice';
import { CrashRescue, StorageRescue } from './src/features/rescue';
import { useLook } from './src/hooks/useLook';
import { RootStack } from './src/navigation/RootStack';
import { retryUnshown, useWrites } from './src/store/database';
import { startApp, useLifecycle } from './src/store/lifecycle';
import { themedStyles } from './src/theme/themedStyles';
import { ThemeProvider } from './src/theme/ThemeProvider';

function Writes() {
  const notice = useWrites(({ slowCount, unshown }) =>
    slowCount > 0 ? 'stillSaving' : unshown.length > 0 && 'savedNotShown',
  );
  return notice && <WriteNotice notice={notice} onRetry={retryUnshown} />;
}

const renderCrash = (reset: () => void) => <CrashRescue onRedraw={reset} />;

function Page() {
  const styles = useStyles();
  const phase = useLifecycle(state => state.phase);
  return (
    <GestureHandlerRootView style={styles.page}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {phase === 'ready' && (
          <ErrorBoundary fallback={renderCrash}>
            <RootStack />
          </ErrorBoundary>
        )}
        {phase === 'slow' && <LoadingSign />}
        {typeof phase === 'object' && <StorageRescue problem={phase.problem} />}
        <Writes />
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ThemedPage() {
  return (
    <ThemeProvider scheme={useLook()}>
      <Page />
    </ThemeProvider>
  );
}

export default function App() {
  // The browser starts it earlier, and Android can mount the app twice in one process.
  useEffect(() => void startApp(), []);
  // Nothing is drawn until the theme is known, so that the first frame has the right one.
  const drawn = useLifecycle(
    state => state.lookKnown || state.phase === 'slow',
  );
  return drawn && <ThemedPage />;
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
}));
