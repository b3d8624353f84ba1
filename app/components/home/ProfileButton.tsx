import type {ReactElement} from 'react';
import {useTranslation} from '../../translation/useTranslation';
import {IconButton} from '../generic/IconButton';
import {useGo} from '../navigation';

export function ProfileButton(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  return (
    <IconButton
      icon="user"
      tone="onSky"
      label={t('home.profile')}
      onPress={() => go.to('Profile')}
    />
  );
}
