import {type ReactElement, useEffect} from 'react';
import {useTranslation} from '../../translation/useTranslation';
import {Page} from '../generic/Page';
import {Skeleton} from '../generic/Skeleton';
import {awaitedHold, useGo} from '../navigation';
import {NothingToPay} from './NothingToPay';

/** The screen that asked for the hold says why it failed. */
export function AwaitingHold(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const hold = awaitedHold();
  useEffect(() => {
    let isOpen = true;
    hold
      ?.catch(() => undefined)
      .then(targets => isOpen && (targets ? go.setParams(targets) : go.back()));
    return () => {
      isOpen = false;
    };
  }, [go, hold]);
  return hold ? (
    <Page title={t('checkout.title')}>
      <Skeleton />
    </Page>
  ) : (
    <NothingToPay />
  );
}
