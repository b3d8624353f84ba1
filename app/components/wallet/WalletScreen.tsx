import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store/hooks';
import {selectWallet} from '../../store/wallet';
import {Notice} from '../generic/Notice';
import {Page} from '../generic/Page';
import {StaleBanner} from '../generic/StaleBanner';
import {CertificationList} from './certifications/CertificationList';
import {WalletGate} from './lock/WalletGate';
import {MedicalSection} from './medical/MedicalSection';
import {Readers} from './medical/Readers';

const COPY_TONES = {
  saving: 'info',
  complete: 'success',
  incomplete: 'warning',
} as const;

function CopyNotice({onRetry}: {onRetry: () => unknown}): ReactElement | null {
  const {t} = useTranslation();
  const status = useAppSelector(state => selectWallet(state).copy);
  return status ? (
    <Notice
      tone={COPY_TONES[status]}
      action={
        status === 'incomplete'
          ? {label: t('common.retry'), onPress: onRetry}
          : undefined
      }>
      {t(`wallet.copy.${status}`)}
    </Notice>
  ) : null;
}

export function WalletScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <WalletGate>
      {(wallet, query) => (
        <Page
          title={t('home.wallet')}
          banner={<StaleBanner query={query} />}
          onRefresh={query.refetch}>
          <CertificationList wallet={wallet} />
          <MedicalSection record={wallet.medical} />
          <Readers readers={wallet.readers} />
          <CopyNotice onRetry={query.refetch} />
        </Page>
      )}
    </WalletGate>
  );
}
