import {
  CommonActions,
  type NavigationAction,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import {useContext, useMemo} from 'react';
import {BELOW, MakeMoveContext} from './opening';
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
  const makeMove = useContext(MakeMoveContext);
  return useMemo(() => {
    const send = (action: NavigationAction, opens?: ScreenName): void =>
      makeMove(() => navigation.dispatch(action), opens);
    const toward =
      (
        action: (name: string, params?: object) => NavigationAction,
        isAhead = false,
      ) =>
      (name: ScreenName, params?: object) =>
        send(
          isTab(name)
            ? StackActions.popTo('Tabs', {screen: name, params})
            : action(name, params),
          isAhead ? name : undefined,
        );
    return {
      to: toward(CommonActions.navigate, true),
      push: toward(StackActions.push, true),
      replace: toward(StackActions.replace),
      backTo: toward(StackActions.popTo),
      back: () =>
        makeMove(
          () => {
            if (navigation.canGoBack()) {
              navigation.goBack();
            }
          },
          navigation.isFocused() ? BELOW : undefined,
        ),
      setParams: params => send(CommonActions.setParams(params)),
    };
  }, [navigation, makeMove]);
}
