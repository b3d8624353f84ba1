import {type ReactElement, useEffect} from 'react';
import {useTranslation} from '../../translation/useTranslation';
import {Page} from '../generic/Page';
import {Skeleton} from '../generic/Skeleton';
import {Text} from '../generic/Text';
import {awaitedHold, useGo} from '../navigation';

/** The screen that asked for the hold says why it failed. */
export function AwaitingHold(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const hold = awaitedHold();
  useEffect(() => {
    if (!hold) {
      // A reload lost the reply. If the hold was made, Trips offers to finish it.
      go.to('Trips');
    }
    let isOpen = true;
    hold
      ?.catch(() => undefined)
      .then(targets => isOpen && (targets ? go.setParams(targets) : go.back()));
    return () => {
      isOpen = false;
    };
  }, [go, hold]);
  return (
    <Page title={t('checkout.title')}>
      <Skeleton />
      <Text tone="muted" center>
        {t('checkout.holding')}
      </Text>
    </Page>
  );
}
