import {NavigationContainerRefContext} from '@react-navigation/native';
import {useCallback, useContext} from 'react';
import {type OverlayControls, useOverlayControls} from './overlays';

/** Leaving the screen, as by a browser's Back, declines its question. */
export function useConfirm(): OverlayControls['confirm'] {
  const {confirm, answer} = useOverlayControls();
  const root = useContext(NavigationContainerRefContext);
  return useCallback(
    question => {
      const askedOn = root?.getCurrentRoute()?.key;
      const stop = root?.addListener('state', () => {
        if (root.getCurrentRoute()?.key !== askedOn) {
          answer(false);
        }
      });
      return confirm(question).finally(stop);
    },
    [confirm, answer, root],
  );
}
