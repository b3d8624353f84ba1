import {usePreventRemoveContext} from '@react-navigation/native';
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
  /** No screen covers the first. */
  isOnTabs: boolean;
  /** Closes those that do. */
  closeAll: () => void;
  children: ReactNode;
}

/**
 * A move renders the navigators and a new screen, and writes to the history.
 * So it waits for a frame, in which what is already built is shown.
 */
export function Opening({isOnTabs, closeAll, children}: Props): ReactElement {
  // Plain state could be rendered too late for that frame, unless a tap set it.
  const [waiting] = useState(createWaitingMove);
  const opening = useSyncExternalStore(waiting.subscribe, waiting.shows);
  useEffect(() => waiting.drop, [waiting]);

  const {preventedRoutes} = usePreventRemoveContext();
  const stack = useRef({isOnTabs, asksToLeave: false});
  useLayoutEffect(() => {
    const asksToLeave = Object.values(preventedRoutes).some(
      route => route.preventRemove,
    );
    stack.current = {isOnTabs, asksToLeave};
  });

  const makeMove = useCallback<MakeMove>(
    (move, shows = '') => {
      const now = stack.current;
      const closesScreens = shows === BELOW || (isTab(shows) && !now.isOnTabs);
      const isSure = !closesScreens || !(now.asksToLeave || now.isOnTabs);
      if (!shows || !isSure || waiting.shows()) {
        // Moves keep their order.
        waiting.finish();
        move();
        return;
      }
      if (closesScreens && isTab(shows)) {
        // In one step, the new tab would replace the last one in the history.
        closeAll();
      }
      waiting.putOff(move, shows);
    },
    [waiting, closeAll],
  );

  return (
    <MakeMoveContext value={makeMove}>
      <OpeningContext value={opening}>{children}</OpeningContext>
    </MakeMoveContext>
  );
}
