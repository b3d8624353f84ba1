import {
  type NavigationState,
  usePreventRemoveContext,
} from '@react-navigation/native';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import {BELOW, isTab, type MakeMove, MakeMoveContext} from '../navigation';
import {createWaitingMove} from './waitingMove';

/** Where a move leads, during the one frame before it is made. */
export const OpeningContext = createContext<string | undefined>(undefined);

interface Props {
  stack: NavigationState;
  children: ReactNode;
}

/**
 * A move renders the navigators and a new screen, and writes to the history.
 * So it waits for a frame, in which what is already built is shown.
 */
export function Opening({stack, children}: Props): ReactElement {
  // Plain state could be rendered too late for that frame, unless a tap set it.
  const [waiting] = useState(createWaitingMove);
  const opening = useSyncExternalStore(waiting.subscribe, waiting.shows);
  useEffect(() => waiting.drop, [waiting]);

  const {preventedRoutes} = usePreventRemoveContext();
  const top = useRef({isFirst: true, asksToLeave: false});
  useLayoutEffect(() => {
    const key = stack.routes[stack.index]?.key ?? '';
    top.current = {
      isFirst: stack.index === 0,
      asksToLeave: preventedRoutes[key]?.preventRemove === true,
    };
  });

  const makeMove = useCallback<MakeMove>(
    (move, shows) => {
      const {isFirst, asksToLeave} = top.current;
      const isSure =
        shows === BELOW
          ? !isFirst && !asksToLeave
          : shows !== undefined && (isFirst || !isTab(shows));
      if (shows && isSure && !waiting.shows()) {
        waiting.putOff(move, shows);
      } else {
        // Moves keep their order.
        waiting.finish();
        move();
      }
    },
    [waiting],
  );

  return (
    <MakeMoveContext value={makeMove}>
      <OpeningContext value={opening}>{children}</OpeningContext>
    </MakeMoveContext>
  );
}
