import type {ReactElement} from 'react';
import {useTranslation} from '../../translation/useTranslation';
import {Button} from './Button';
import {useCall} from './useCall';

export function CallCentre({phone}: {phone: string}): ReactElement {
  const {t} = useTranslation();
  const call = useCall();
  return (
    <Button
      kind="secondary"
      icon="phone"
      label={t('trips.call')}
      onPress={() => call(phone)}
    />
  );
}
