import type {User} from '@dive/domain/models/account';
import {useDispatch, useSelector, useStore} from 'react-redux';
import type {Store} from '@reduxjs/toolkit';
import type {AppDispatch, RootState} from './slices';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<Store<RootState>>();

/** The signed-in user, also offline. Invalidate the tag `Me` to refresh it. */
export function useUser(): User {
  const user = useAppSelector(state => state.session.user);
  if (!user) {
    throw new Error('useUser needs a signed-in screen');
  }
  return user;
}

/** Whether our server answered the latest probe. */
export function useOnline(): boolean {
  return useAppSelector(state => state.api.config.online);
}
