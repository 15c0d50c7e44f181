import { weakMapMemoize } from '@reduxjs/toolkit';
import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, type Metrics } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ToastProvider } from './src/components/ToastProvider';
import { DateFormatterProvider } from './src/context/DateFormatterContext';
import { DependenciesContext } from './src/context/DependenciesContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { useAppSelector } from './src/hooks/useRedux';
import './src/i18n/i18n';
import { AppRoot } from './src/navigation/AppRoot';
import { selectSettings } from './src/redux/settingsSelectors';
import { createAppStore } from './src/redux/store';
import type { AppDependencies } from './src/services/appDependencies';
import { launchApp, subscribeToSystemEvents } from './src/services/lifecycle/launchApp';

interface AppProps {
  dependencies: AppDependencies;
  initialMetrics?: Metrics | null;
}

// Android mounts the root again in the same process, as after a font size change. A download or
// an install that is running must keep its store.
const getStore = weakMapMemoize(createAppStore<AppDependencies>);

const StoredThemeProvider = ({ children }: PropsWithChildren) => {
  const preference = useAppSelector(state => selectSettings(state).themePreference);
  return <ThemeProvider preference={preference}>{children}</ThemeProvider>;
};

const App = ({ dependencies, initialMetrics }: AppProps) => {
  const store = getStore(dependencies);

  useEffect(() => {
    const unsubscribe = store.dispatch(subscribeToSystemEvents());
    void store.dispatch(launchApp());
    return unsubscribe;
  }, [store]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <DependenciesContext value={dependencies}>
          <Provider store={store}>
            <StoredThemeProvider>
              <DateFormatterProvider>
                <ToastProvider>
                  <AppRoot />
                </ToastProvider>
              </DateFormatterProvider>
            </StoredThemeProvider>
          </Provider>
        </DependenciesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;

const styles = StyleSheet.create({
  root: { flex: 1 },
});
