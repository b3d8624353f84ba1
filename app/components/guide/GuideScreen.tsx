import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Page} from '../generic/Page';

export function GuideScreen(): ReactElement {
  const {t} = useTranslation();
  return <Page title={t('tabs.guide')}>{null}</Page>;
}
