import {type ReactElement, useEffect, useState} from 'react';
import {StatusBar} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {Screens} from './components';
import {ErrorBoundary} from './components/generic/ErrorBoundary';
import {createAppStore, runStore} from './store';
import './translation';

export function App({startAt}: {startAt?: string}): ReactElement {
  const [store] = useState(createAppStore);
  useEffect(() => runStore(store), [store]);
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        <ErrorBoundary>
          <Screens startAt={startAt} />
        </ErrorBoundary>
      </SafeAreaProvider>
    </Provider>
  );
}
