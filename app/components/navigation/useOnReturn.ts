import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';

/** Tabs and covered screens stay mounted; pass `refetch` to freshen them. */
export function useOnReturn(action: () => unknown): void {
  const isFocused = useIsFocused();
  const hasLeft = useRef(false);
  const onReturn = useEffectEvent(action);
  useEffect(() => {
    if (isFocused && hasLeft.current) {
      onReturn();
    }
    hasLeft.current = !isFocused;
  }, [isFocused]);
}
