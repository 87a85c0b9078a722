import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {ThemeProvider as PaperThemeProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {ToastHost} from './src/components/ToastHost';
import {ServicesContext} from './src/hooks/useServices';
import {Navigation} from './src/navigation/Navigation';
import {StoreGate} from './src/navigation/StoreGate';
import type {AppServices} from './src/services/appServices';
import {paperTheme} from './src/theme/paperTheme';

interface Props {
  services: AppServices;
}

export const App = ({services}: Props) => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <KeyboardProvider>
        <PaperThemeProvider theme={paperTheme}>
          <ServicesContext value={services}>
            <StatusBar barStyle="light-content" />
            <StoreGate>
              <Navigation />
            </StoreGate>
            <ToastHost />
          </ServicesContext>
        </PaperThemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
