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

/** Only the screen that is shown can move. From any other, a move does nothing. */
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
    // A diver who left during a slow request must not be moved when it ends.
    const ifShown = (move: () => void, shows?: string): void => {
      if (navigation.isFocused()) {
        // On the way to a tab, the move itself may close this screen first.
        makeMove(
          () => (navigation.isFocused() || isTab(shows ?? '')) && move(),
          shows,
        );
      }
    };
    const move =
      (
        action: (name: string, params?: object) => NavigationAction,
        {isAhead = false} = {},
      ) =>
      (name: ScreenName, params?: object) =>
        ifShown(
          () =>
            navigation.dispatch(
              isTab(name)
                ? StackActions.popTo('Tabs', {screen: name, params})
                : action(name, params),
            ),
          isAhead ? name : undefined,
        );
    return {
      to: move(CommonActions.navigate, {isAhead: true}),
      push: move(StackActions.push, {isAhead: true}),
      replace: move(StackActions.replace),
      backTo: move(StackActions.popTo),
      back: () =>
        ifShown(() => navigation.canGoBack() && navigation.goBack(), BELOW),
      setParams: params =>
        makeMove(() => navigation.dispatch(CommonActions.setParams(params))),
    };
  }, [navigation, makeMove]);
}
