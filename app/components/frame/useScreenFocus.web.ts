import {useEffect, useRef} from 'react';
import type {View} from 'react-native';
import type * as Native from './useScreenFocus';

/** A screen that is shown takes the focus, where it was last if it can. */
export const useScreenFocus: typeof Native.useScreenFocus = isShown => {
  const content = useRef<View & HTMLElement>(null);
  const last = useRef<HTMLElement>(null);
  useEffect(() => {
    const main = content.current;
    const screen = main?.parentElement;
    if (!isShown || !main || !screen) {
      return undefined;
    }
    main.tabIndex = -1;
    for (const target of [last.current, main]) {
      if (!screen.contains(document.activeElement)) {
        target?.focus({preventScroll: true});
      }
    }
    const remember = ({target}: FocusEvent): void => {
      // Going back to a text field would raise a touch screen's keyboard.
      last.current =
        target instanceof HTMLElement && !target.matches('input, textarea')
          ? target
          : null;
    };
    screen.addEventListener('focusin', remember);
    return () => screen.removeEventListener('focusin', remember);
  }, [isShown]);
  return content;
};
