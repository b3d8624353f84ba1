import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {afterNextFrame} from '../../services/afterNextFrame';

/**
 * Tabs and covered screens stay mounted; pass `refetch` to freshen them.
 * It listens, since `useIsFocused` would render the screen again as it is left.
 */
export function useOnReturn(action: () => unknown): void {
  const navigation = useNavigation();
  const onReturn = useEffectEvent(action);
  useEffect(() => {
    let hasLeft = !navigation.isFocused();
    let cancel: (() => void) | undefined;
    const stops = [
      () => cancel?.(),
      navigation.addListener('blur', () => {
        hasLeft = true;
      }),
      navigation.addListener('focus', () => {
        if (hasLeft) {
          hasLeft = false;
          cancel = afterNextFrame(() => onReturn());
        }
      }),
    ];
    return () => stops.forEach(stop => stop());
  }, [navigation]);
}
