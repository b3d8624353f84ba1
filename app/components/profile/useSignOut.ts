import {selectUnsyncedCount} from '../../store/accountWork';
import {useAppDispatch, useAppStore} from '../../store/hooks';
import {signOut} from '../../store/session';
import {useTranslation} from '../../translation/useTranslation';
import {useConfirm} from '../generic/useConfirm';

/** Asks first when signing out would lose changes that aren't synced. */
export function useSignOut(): () => Promise<void> {
  const {t} = useTranslation();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  return async () => {
    const count = selectUnsyncedCount(store.getState());
    const agreed =
      count === 0 ||
      (await confirm({
        title: t('signOut.unsyncedTitle'),
        message: t('signOut.unsynced', {count}),
        confirmLabel: t('signOut.action'),
        cancelLabel: t('signOut.stay'),
        danger: true,
      }));
    if (agreed) {
      await dispatch(signOut);
    }
  };
}
