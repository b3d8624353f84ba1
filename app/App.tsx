import type {ReactElement} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import './translation';

export function App(): ReactElement {
  return <SafeAreaProvider />;
}
