import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Browsers call a toggled button "pressed"; phones call it "selected". */
export function toggled(on: boolean | undefined): object {
  return {[Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: on};
}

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
