import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Page} from '../generic/Page';

export function RecoverScreen(): ReactElement {
  const {t} = useTranslation();
  return <Page title={t('signIn.recover')}>{null}</Page>;
}
