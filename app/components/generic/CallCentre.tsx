import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {callPhone} from '../../services/links';
import {Button} from './Button';
import {useToast} from './useToast';

export function CallCentre({phone}: {phone: string}): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  async function call(): Promise<void> {
    if (!(await callPhone(phone))) {
      toast(t('trips.cannotCall', {phone}));
    }
  }
  return (
    <Button
      kind="secondary"
      icon="phone"
      label={t('trips.call')}
      onPress={call}
    />
  );
}
