import {NavigationContainer} from '@react-navigation/native';
import {QueryClientProvider} from '@tanstack/react-query';
import {render} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';
import {createQueryClient} from '../../lib/Services/queryService';
import {RuntimeContext} from '../../lib/Services/runtimeService';
import {createStore} from '../../lib/Store/store';
import {i18n} from '../../locales/i18n';

/** Renders a part inside the app's providers. `cache` holds [queryKey, data] pairs, and nothing is fetched. */
export async function renderPart(part, {runtime = {}, cache = []} = {}) {
  const {store, persistor} = createStore();
  await new Promise(resolve => persistor.subscribe(resolve));
  const queryClient = createQueryClient();
  queryClient.setDefaultOptions({
    queries: {enabled: false, gcTime: Infinity},
    mutations: {networkMode: 'always', gcTime: Infinity},
  });
  cache.forEach(([key, data]) => queryClient.setQueryData(key, data));
  const fullRuntime = {
    firebase: {},
    region: {locale: 'en-US', country: 'US', currency: 'USD'},
    ...runtime,
  };

  const wrapper = ({children}) => (
    <RuntimeContext value={fullRuntime}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <Provider store={store}>
            <GestureHandlerRootView>
              <NavigationContainer>{children}</NavigationContainer>
            </GestureHandlerRootView>
          </Provider>
        </QueryClientProvider>
      </I18nextProvider>
    </RuntimeContext>
  );
  return {...render(part, {wrapper}), store, queryClient};
}
