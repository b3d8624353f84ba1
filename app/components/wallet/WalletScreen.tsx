import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Page} from '../generic/Page';

export function WalletScreen(): ReactElement {
  const {t} = useTranslation();
  return <Page title={t('home.wallet')}>{null}</Page>;
}
