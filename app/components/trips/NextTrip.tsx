import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PageTitle} from '../generic/PageTitle';

export function NextTrip(): ReactElement {
  const {t} = useTranslation();
  return <PageTitle>{t('tabs.home')}</PageTitle>;
}
