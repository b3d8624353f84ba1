import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Page} from '../generic/Page';

export function InboxScreen(): ReactElement {
  const {t} = useTranslation();
  return <Page title={t('home.inbox')}>{null}</Page>;
}
