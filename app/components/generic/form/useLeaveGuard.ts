import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect} from 'react';
import {type FieldValues, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {askBeforeUnload} from '../../../services/pageUnload';
import {useConfirm} from '../useConfirm';
import type {ZodForm} from './useZodForm';

/** Asks before a screen with unsaved changes is left. */
export function useLeaveGuard<Input extends FieldValues, Output>(
  form: ZodForm<Input, Output>,
): void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {isDirty} = useFormState({control: form.control});
  useEffect(() => (isDirty ? askBeforeUnload() : undefined), [isDirty]);
  usePreventRemove(isDirty, async ({data}) => {
    // A save navigates before the render that would lift this guard.
    const mayLeave =
      form.isSaving() ||
      (await confirm({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        danger: true,
      }));
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });
}
