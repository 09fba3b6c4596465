import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {AppShell} from './components/App/AppShell';
import {createOfflineCopy} from './lib/Services/offlineCopyService';
import {createQueryClient} from './lib/Services/queryService';
import {RuntimeContext} from './lib/Services/runtimeService';
import {createStore} from './lib/Store/store';
import {i18n} from './locales/i18n';
import {IsDarkContext} from './styles/theme';
import type {Runtime} from './types/runtime';

interface AppProps {
  runtime: Runtime;
}

export const App = ({runtime}: AppProps) => {
  const [{store, persistor}] = useState(createStore);
  const [queryClient] = useState(createQueryClient);
  const [offlineCopy] = useState(createOfflineCopy);
  const isDark = useColorScheme() === 'dark';

  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={i18n}>
        <PersistQueryClientProvider
          client={queryClient}
          persistOptions={offlineCopy}>
          <StoreProvider store={store}>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <PersistGate persistor={persistor}>
                  <IsDarkContext value={isDark}>
                    <AppShell />
                  </IsDarkContext>
                </PersistGate>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </StoreProvider>
        </PersistQueryClientProvider>
      </I18nextProvider>
    </RuntimeContext>
  );
};
