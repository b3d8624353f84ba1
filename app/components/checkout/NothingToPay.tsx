import type {ReactElement} from 'react';
import {useTranslation} from '../../translation/useTranslation';
import {EmptyState} from '../generic/EmptyState';
import {Page} from '../generic/Page';
import {useGo} from '../navigation';

export function NothingToPay(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  return (
    <Page title={t('checkout.title')}>
      <EmptyState
        message={t('checkout.nothing')}
        action={{label: t('trips.seeAll'), onPress: () => go.to('Trips')}}
      />
    </Page>
  );
}
