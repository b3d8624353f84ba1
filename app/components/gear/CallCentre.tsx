import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {callPhone} from '../../services/links';
import {Button} from '../generic/Button';
import {useToast} from '../generic/useToast';

export function CallCentre({phone}: {phone: string}): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  async function call(): Promise<void> {
    if (!(await callPhone(phone))) {
      toast(t('gear.order.cannotCall', {phone}));
    }
  }
  return (
    <Button kind="secondary" label={t('gear.order.call')} onPress={call} />
  );
}
