import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../generic/IconButton';
import {useGo} from '../navigation';

export function CartButton(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  return (
    <IconButton
      icon="cart"
      tone="onSky"
      label={t('home.cart')}
      onPress={() => go.to('Cart')}
    />
  );
}
