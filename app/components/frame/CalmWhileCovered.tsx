import {useNavigation} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useMemo} from 'react';
import {Provider} from 'react-redux';
import {useAppStore} from '../../store/hooks';
import {withRepliesHeld} from '../../store/heldReplies';

/** A covered screen would render at every step of every request that it shares. */
export function CalmWhileCovered({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation();
  const calm = useMemo(
    () =>
      withRepliesHeld(store, {
        isShown: navigation.isFocused,
        onShown: listener => navigation.addListener('focus', listener),
      }),
    [store, navigation],
  );
  return <Provider store={calm}>{children}</Provider>;
}
