import {AppState} from 'react-native';

export function watchForeground(
  onChange: (inFront: boolean) => void,
): () => void {
  const subscription = AppState.addEventListener('change', state => {
    // iOS is "inactive" under a Face ID prompt or the control centre.
    if (state !== 'inactive') {
      onChange(state === 'active');
    }
  });
  return () => subscription.remove();
}
