import type {ReactElement} from 'react';
import {useTranslation} from '../../translation/useTranslation';
import {Stack} from '../generic/Layout';
import {MenuRow} from '../generic/MenuRow';
import {Section} from '../generic/Section';
import {shownCount} from '../generic/shownCount';
import {useGo} from '../navigation';
import {useManifestsAhead} from './useManifestsAhead';

const ROWS = [
  {screen: 'CentreBookings', icon: 'list', words: 'bookingQueue'},
  {screen: 'CentreSessions', icon: 'calendar', words: 'ownSessions'},
  {screen: 'CentrePackages', icon: 'boat', words: 'ownPackages'},
] as const;

export function CentreBookingsMenu({
  waiting,
}: {
  waiting?: number;
}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  useManifestsAhead();
  return (
    <Section title={t('centreBookings.menu')}>
      <Stack gap="none">
        {ROWS.map(({screen, icon, words}) => (
          <MenuRow
            key={screen}
            icon={icon}
            label={t(`${words}.title`)}
            detail={t(`${words}.menuDetail`)}
            count={
              screen === 'CentreBookings' ? shownCount(waiting) : undefined
            }
            onPress={() => go.to(screen)}
          />
        ))}
      </Stack>
    </Section>
  );
}
