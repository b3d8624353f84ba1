import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePackagesInfiniteQuery} from '../../../store/packages';
import {Stack} from '../../generic/Layout';
import {Section} from '../../generic/Section';
import {SidePart} from '../../generic/SidePart';
import {useGo} from '../../navigation';
import {PackageRow} from './PackageRow';

const SHOWN = 3;

interface Props {
  site?: string;
  destination?: string;
  title?: string;
}

/** The next few packages at a site or in a destination. */
export function PackagesHere({site, destination, title}: Props): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const query = usePackagesInfiniteQuery({site, destination, limit: SHOWN});
  const first = query.currentData?.pages[0];
  return (
    <Section
      title={title ?? t('packages.here')}
      count={first?.totalCapped ? undefined : first?.total}
      action={
        first?.next
          ? {
              label: t('common.seeAll'),
              onPress: () => go.to('Packages', {site, destination}),
            }
          : undefined
      }>
      <SidePart
        query={{...query, data: first, currentData: first}}
        none={t('packages.noneHere')}>
        {cards => (
          <Stack gap="none">
            {cards.map(card => (
              <PackageRow key={card.id} card={card} />
            ))}
          </Stack>
        )}
      </SidePart>
    </Section>
  );
}
