import type { InitialState } from '@react-navigation/native';
import { FONT_SOURCES, UiProvider } from '@tabimikan/ui';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SpeechProvider } from '../components/speech/SpeechProvider';
import type { Services } from '../platform/services';
import { BOOTSTRAP_STRINGS } from './bootstrap.strings';
import { CrashScreen } from './CrashScreen';
import { RootNavigator } from './RootNavigator';
import { StateProvider } from './StateProvider';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
  /** The screens to open at launch. The default is Home. */
  initialNavigationState?: InitialState;
}

/** The entry point supplies the safe-area provider. */
export function App({ services, initialNavigationState }: AppProps): ReactElement | null {
  const [navigationState, setNavigationState] = useState(initialNavigationState);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <ErrorBoundary
          FallbackComponent={CrashScreen}
          onReset={() => setNavigationState(undefined)}
        >
          <StateProvider services={services}>
            <UiProvider labels={BOOTSTRAP_STRINGS.uiLabels}>
              <SpeechProvider>
                <RootNavigator initialState={navigationState} />
              </SpeechProvider>
            </UiProvider>
          </StateProvider>
        </ErrorBoundary>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
