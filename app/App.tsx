import {type ReactElement, useEffect, useState} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {Screens} from './components';
import {ErrorBoundary} from './components/generic/ErrorBoundary';
import {createAppStore, runStore} from './store';
import {SchemeContext} from './stylesheets/theme';
import {TranslationProvider} from './translation/useTranslation';

export function App({startAt}: {startAt?: string}): ReactElement {
  const [store] = useState(createAppStore);
  useEffect(() => runStore(store), [store]);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        <SchemeContext value={scheme}>
          <TranslationProvider>
            <ErrorBoundary>
              <Screens startAt={startAt} />
            </ErrorBoundary>
          </TranslationProvider>
        </SchemeContext>
      </SafeAreaProvider>
    </Provider>
  );
}
