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
    const move =
      (
        action: (name: string, params?: object) => NavigationAction,
        {isAhead = false} = {},
      ) =>
      (name: ScreenName, params?: object) =>
        makeMove(
          () =>
            navigation.dispatch(
              isTab(name)
                ? StackActions.popTo('Tabs', {screen: name, params})
                : action(name, params),
            ),
          isAhead ? name : undefined,
        );
    function back(): void {
      const wasShown = navigation.isFocused();
      makeMove(
        () => {
          // Asked twice before the first is made, it still goes back once.
          if (navigation.canGoBack() && navigation.isFocused() === wasShown) {
            navigation.goBack();
          }
        },
        wasShown ? BELOW : undefined,
      );
    }
    return {
      to: move(CommonActions.navigate, {isAhead: true}),
      push: move(StackActions.push, {isAhead: true}),
      replace: move(StackActions.replace),
      backTo: move(StackActions.popTo),
      back,
      setParams: params =>
        makeMove(() => navigation.dispatch(CommonActions.setParams(params))),
    };
  }, [navigation, makeMove]);
}
