import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Browsers call a toggled button "pressed"; phones call it "selected". */
export function toggled(on: boolean | undefined): object {
  return {[Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: on};
}

/** A group of radios is one stop for a browser's Tab key; arrows do the rest. */
export function radio(checked: boolean, isTabStop: boolean): object {
  return {
    role: 'radio',
    'aria-checked': checked,
    ...(Platform.OS === 'web' && {tabIndex: isTabStop ? 0 : -1}),
  };
}

/** On a phone, losing the focus is what puts the keyboard away. */
export const KEEP_FOCUS_ON_ENTER =
  Platform.OS === 'web' ? ({submitBehavior: 'submit'} as const) : {};

export function heading(level: 1 | 2 | 3): {
  role: 'heading';
  'aria-level': number;
} {
  return {role: 'heading', 'aria-level': level};
}

/** iOS has no live regions, so it is told what the others read by themselves. */
export function useAnnouncement(message: unknown): void {
  useEffect(() => {
    if (Platform.OS === 'ios' && typeof message === 'string') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
