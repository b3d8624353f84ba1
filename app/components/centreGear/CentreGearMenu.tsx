import type {ReactElement} from 'react';
import {useGearCountsQuery} from '../../store/centreGear';
import {useTranslation} from '../../translation/useTranslation';
import {Stack} from '../generic/Layout';
import {MenuRow} from '../generic/MenuRow';
import {Section} from '../generic/Section';
import {shownCount} from '../generic/shownCount';
import {useGo, useOnReturn} from '../navigation';

const ROWS = [
  {screen: 'CentreGearDay', icon: 'truck', words: 'gearToday'},
  {screen: 'CentreGearOrders', icon: 'list', words: 'gearQueue'},
  {screen: 'CentreGearCounter', icon: 'cart', words: 'gearCounter'},
  {screen: 'CentreGear', icon: 'tank', words: 'gearStock'},
  {screen: 'CentreGearSettings', icon: 'clock', words: 'gearSettings'},
] as const;

export function CentreGearMenu(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {data: counts, refetch} = useGearCountsQuery();
  useOnReturn(refetch);
  return (
    <Section title={t('centreGear.menu')}>
      <Stack gap="none">
        {ROWS.map(({screen, icon, words}) => (
          <MenuRow
            key={screen}
            icon={icon}
            label={t(`${words}.title`)}
            detail={t(`${words}.menuDetail`)}
            count={
              screen === 'CentreGearOrders'
                ? shownCount(counts?.paid)
                : undefined
            }
            onPress={() => go.to(screen)}
          />
        ))}
      </Stack>
    </Section>
  );
}
