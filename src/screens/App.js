import {observer} from 'mobx-react';
import {useEffect, useMemo, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar, useColorScheme, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {AppContext, useIsCompanion, useStore} from '../components/app_context';
import {registerSheets} from '../components/sheets/registry';
import {ToastProvider} from '../components/toast';
import {useLayoutDirection} from '../i18n/direction';
import {createRootStore} from '../stores/Root';
import {createThemedStyles, ThemeProvider, useTheme} from '../theme';
import {
  usePlatformDirection,
  watchInterfaceLanguage,
} from './launch/interface_language';
import Launch, {RenderFailure} from './launch/Launch';
import Welcome from './sign_in/Welcome';
import Navigation from './stacks/Navigation';

registerSheets();

const Content = observer(({linking}) => {
  const store = useStore();
  const isCompanion = useIsCompanion();
  usePlatformDirection();

  if (!store.isReady) {
    return <Launch />;
  }
  // Navigation mounts after sign-in, and then opens the URL that the user asked for.
  return isCompanion && !store.account.isSignedIn ? (
    <Welcome />
  ) : (
    <Navigation linking={linking} />
  );
});

function Window({children}) {
  const styles = useStyles();
  const {colorScheme} = useTheme();
  const direction = useLayoutDirection();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.window,
        {direction, paddingHorizontal: Math.max(insets.left, insets.right)},
      ]}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <ToastProvider>{children}</ToastProvider>
    </View>
  );
}

/**
 * `linking` enables URLs. `createStore(services)` builds the root store. With `keepsStoreRunning`,
 * the store outlives this component, as Android's process outlives its activity.
 */
export default function App({
  services,
  linking,
  isCompanion = false,
  createStore = createRootStore,
  keepsStoreRunning = false,
}) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [store] = useState(() => createStore(services));
  const context = useMemo(
    () => ({store, services, isCompanion}),
    [store, services, isCompanion],
  );

  useEffect(
    () => watchInterfaceLanguage(store, services.locale),
    [store, services],
  );

  useEffect(() => {
    if (!(keepsStoreRunning && store.isReady)) {
      store.start();
    }
    return keepsStoreRunning ? undefined : () => store.stop();
  }, [store, keepsStoreRunning]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppContext value={context}>
            <ThemeProvider
              colorScheme={colorScheme}
              bodyFontFamily={services.bodyFontFamily}>
              <Window>
                <ErrorBoundary FallbackComponent={RenderFailure}>
                  <Content linking={linking} />
                </ErrorBoundary>
              </Window>
            </ThemeProvider>
          </AppContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(colors => ({
  window: {flex: 1, backgroundColor: colors.background},
}));
