import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import {Platform} from 'react-native';
import {type DeclaredScreen, isTab} from '../navigation';

export type RootRoutes = {
  Tabs: NavigatorScreenParams<ParamListBase>;
  SignIn: ScreenParams['SignIn'];
};

type Options = LinkingOptions<RootRoutes>;
type Config = NonNullable<Options['config']>;
type LinkedState = ReturnType<typeof getStateFromPath>;

export interface Linking extends Options {
  getStateFromPath: (address: string) => LinkedState;
  getPathFromState: (state: Parameters<typeof getPathFromState>[0]) => string;
}

const BASE = Platform.OS === 'web' ? '/app' : '';
/** React Navigation drops this slash, which the service worker's scope needs. */
const HOME = `${BASE}/`;

function paths(screens: DeclaredScreen[]): Record<string, string> {
  return Object.fromEntries(screens.map(({name, path}) => [name, path]));
}

function parse(address: string, config: Config): LinkedState {
  try {
    const state = getStateFromPath(address, config);
    const route = state && findFocusedRoute(state);
    if (route?.path === BASE) {
      route.path = HOME;
    }
    return state;
  } catch {
    // Broken percent-encoding, as in a link that was cut short.
    return undefined;
  }
}

function linking(
  config: Config,
  toState: Linking['getStateFromPath'],
): Linking {
  return {
    prefixes: ['divecommunity://'],
    config,
    getStateFromPath: toState,
    getPathFromState(state) {
      const address = getPathFromState(state, config);
      return address === BASE ? HOME : address;
    },
  };
}

/** Signed out, any other address leads to Sign-in, and is opened after it. */
export function buildLinking(
  signedOutScreens: DeclaredScreen[],
  signedInScreens: DeclaredScreen[],
): {signedOut: Linking; signedIn: Linking} {
  const path = BASE.slice(1) || undefined;
  const outside: Config = {
    path,
    initialRouteName: 'SignIn',
    screens: paths(signedOutScreens),
  };
  const inside: Config = {
    path,
    // Puts the tabs under a deep link, so that it has somewhere to go back to.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {screens: paths(signedInScreens.filter(({name}) => isTab(name)))},
      ...paths(signedInScreens.filter(({name}) => !isTab(name))),
    },
  };
  return {
    signedOut: linking(outside, address => {
      const params = HOME.startsWith(address) ? undefined : {next: address};
      return parse(address, outside) ?? {routes: [{name: 'SignIn', params}]};
    }),
    signedIn: linking(inside, address => {
      if (address === HOME) {
        // Nearly every launch, which need not compile every screen's pattern.
        return {routes: [{name: 'Tabs', state: {routes: [{name: 'Home'}]}}]};
      }
      const signInStep = parse(address, outside);
      if (!signInStep) {
        return parse(address, inside);
      }
      const params: ScreenParams['SignIn'] =
        findFocusedRoute(signInStep)?.params ?? {};
      return parse(params.next ?? HOME, inside);
    }),
  };
}
