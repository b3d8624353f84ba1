import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Page} from '../generic/Page';

export function CentreConsoleScreen(): ReactElement {
  const {t} = useTranslation();
  return <Page title={t('home.centreConsole')}>{null}</Page>;
}
