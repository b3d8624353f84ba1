import type {ReactElement} from 'react';
import type {ScreenProps} from '../../navigation';
import {WalletGate} from '../lock/WalletGate';
import {CertificationForm} from './CertificationForm';
import {MissingCertification} from './MissingCertification';

export function WalletCertificationScreen({
  params,
}: ScreenProps<'WalletCertification'>): ReactElement {
  return (
    <WalletGate keepsDraft>
      {wallet => {
        const card = wallet.certifications.find(({id}) => id === params.id);
        return params.id && !card ? (
          <MissingCertification />
        ) : (
          <CertificationForm
            key={params.id}
            card={card}
            isAside={params.aside !== undefined}
            stored={wallet.files}
          />
        );
      }}
    </WalletGate>
  );
}
