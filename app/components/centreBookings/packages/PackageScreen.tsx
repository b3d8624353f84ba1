import type {ReactElement} from 'react';
import {usePackageOptionsQuery} from '../../../store/centreBookings';
import {usePackageQuery} from '../../../store/packages';
import {useTranslation} from '../../../translation/useTranslation';
import {Page} from '../../generic/Page';
import {QueryPending} from '../../generic/QueryView';
import type {ScreenProps} from '../../navigation';
import {PackageForm} from './PackageForm';

export function CentrePackageNewScreen(): ReactElement {
  const {t} = useTranslation();
  const options = usePackageOptionsQuery();
  return options.data ? (
    <PackageForm options={options.data} />
  ) : (
    <Page title={t('ownPackages.add')}>
      <QueryPending query={options} />
    </Page>
  );
}

export function CentrePackageScreen({
  params,
}: ScreenProps<'CentrePackage'>): ReactElement {
  const {t} = useTranslation();
  const options = usePackageOptionsQuery();
  const offer = usePackageQuery(params.id);
  return options.data && offer.currentData ? (
    <PackageForm
      key={params.id}
      options={options.data}
      offer={offer.currentData}
    />
  ) : (
    <Page title={t('packageEditor.title')}>
      <QueryPending query={options.data ? offer : options} />
    </Page>
  );
}
