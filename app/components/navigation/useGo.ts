import {
  CommonActions,
  type NavigationAction,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import {useMemo} from 'react';
import {isTab, type ScreenName} from './screenTypes';

type Move = <Name extends ScreenName>(
  name: Name,
  ...params: object extends ScreenParams[Name]
    ? [params?: ScreenParams[Name]]
    : [params: ScreenParams[Name]]
) => void;

export interface Go {
  /** Opens a screen. Opening a tab closes the screens above the tabs. */
  to: Move;
  /** Opens a second screen of the kind that is showing. */
  push: Move;
  /** Swaps this screen for another, so that Back skips it. */
  replace: Move;
  /** Returns to an earlier screen, or opens it in place of this one. */
  backTo: Move;
  back: () => void;
  /** Changes this screen's parameters, and so its address. */
  setParams: (params: Record<string, string | undefined>) => void;
}

export function useGo(): Go {
  const navigation = useNavigation();
  return useMemo(() => {
    const move =
      (action: (name: string, params?: object) => NavigationAction) =>
      (name: ScreenName, params?: object) =>
        navigation.dispatch(
          isTab(name)
            ? StackActions.popTo('Tabs', {screen: name, params})
            : action(name, params),
        );
    return {
      to: move(CommonActions.navigate),
      push: move(StackActions.push),
      replace: move(StackActions.replace),
      backTo: move(StackActions.popTo),
      back: () => {
        if (navigation.canGoBack()) {
          navigation.goBack();
        }
      },
      setParams: params => navigation.dispatch(CommonActions.setParams(params)),
    };
  }, [navigation]);
}
