import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ErrorFallback } from './components/ErrorFallback';
import { ToastBanner } from './components/ToastBanner';
import { DependencyProvider } from './context/DependencyContext';
import { LearnerProvider } from './context/LearnerContext';
import { ThemeProvider } from './context/ThemeContext';
import { ToastProvider } from './context/ToastContext';
import { useDateRefresh } from './hooks/useDateRefresh';
import { useDependencies } from './hooks/useDependencies';
import { useLearnerStore, useProfileField } from './hooks/useLearner';
import { RootNavigator } from './navigation/RootNavigator';

const renderErrorFallback = restart => (
  <ThemeProvider preference="system">
    <ErrorFallback onRestart={restart} />
  </ThemeProvider>
);

const LearnerApp = () => {
  const { setNativeColorScheme } = useDependencies();
  const store = useLearnerStore();
  const themePreference = useProfileField('theme');
  useDateRefresh();

  // Saves what launch reconciled, or what was unsaved before a restart.
  useEffect(() => store.savePendingChanges(), [store]);

  // The keyboard and the system bars follow the native colour scheme.
  useEffect(() => {
    setNativeColorScheme(
      themePreference === 'system' ? 'unspecified' : themePreference,
    );
  }, [setNativeColorScheme, themePreference]);

  return (
    <ThemeProvider preference={themePreference}>
      <RootNavigator />
      <ToastBanner />
    </ThemeProvider>
  );
};

/**
 * The props are storage, soundPlayer, clock, LinearGradient, content, announce
 * and setNativeColorScheme; docs/architecture.md describes them. The learner
 * store is above the error boundary, so a restart keeps unsaved changes.
 */
export const App = dependencies => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <DependencyProvider dependencies={dependencies}>
        <ToastProvider>
          <LearnerProvider>
            <ErrorBoundary renderFallback={renderErrorFallback}>
              <LearnerApp />
            </ErrorBoundary>
          </LearnerProvider>
        </ToastProvider>
      </DependencyProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
