import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../services/format/useFormat';
import {useDeliveringShopsQuery} from '../../../store/gearCatalogue';
import {Stack} from '../../generic/Layout';
import {MenuRow} from '../../generic/MenuRow';
import {Section} from '../../generic/Section';
import {useGo} from '../../navigation';

/** An extra on a site's page, so it shows nothing until there is a centre to show. */
export function DeliveringCentres({
  siteId,
}: {
  siteId: string;
}): ReactElement | null {
  const {t} = useTranslation();
  const format = useFormat();
  const go = useGo();
  const shops = useDeliveringShopsQuery(siteId).currentData?.items ?? [];
  if (shops.length === 0) {
    return null;
  }
  return (
    <Section title={t('gear.catalogue.delivering')} count={shops.length}>
      <Stack gap="none">
        {shops.map(({id, name, fee, currency}) => (
          <MenuRow
            key={id}
            icon="truck"
            label={name}
            detail={
              fee > 0
                ? t('gear.catalogue.paidDelivery', {
                    fee: format.money(fee, currency),
                  })
                : t('gear.catalogue.freeDelivery')
            }
            onPress={() => go.to('Gear', {operator: id})}
          />
        ))}
      </Stack>
    </Section>
  );
}
