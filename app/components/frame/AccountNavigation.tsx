import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useScheme} from '../../stylesheets/theme';
import type {DeclaredScreen} from '../navigation';
import type {Linking, RootRoutes} from './linking';

interface Props {
  screens: DeclaredScreen[];
  linking: Linking;
  navigator: ReactElement;
  /** Where to start; when undefined, the address that opened the app. */
  getStart: () => string | undefined;
  onAddress: (address: string) => void;
}

/** The navigation of one account, or of nobody. It is remade on each change. */
export function AccountNavigation({
  screens,
  linking,
  navigator,
  getStart,
  onAddress,
}: Props): ReactElement {
  const {t} = useTranslation();
  const container = useNavigationContainerRef<RootRoutes>();
  const [initialState] = useState(() => {
    const start = getStart();
    return start === undefined ? undefined : linking.getStateFromPath(start);
  });
  const reportAddress = (): void => {
    const state = container.getRootState();
    if (state) {
      onAddress(linking.getPathFromState(state));
    }
  };
  const titleOf = (name?: string): string => {
    const screen = screens.find(each => each.name === name);
    return screen ? t('app.pageTitle', {page: t(screen.title)}) : t('app.name');
  };
  return (
    <NavigationContainer
      ref={container}
      theme={useScheme() === 'dark' ? DarkTheme : DefaultTheme}
      linking={linking}
      initialState={initialState}
      documentTitle={{formatter: (_options, route) => titleOf(route?.name)}}
      onReady={reportAddress}
      onStateChange={reportAddress}>
      {navigator}
    </NavigationContainer>
  );
}
