import type {StockedProduct} from '@dive/domain/models/gearConsole';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useArchiveGearMutation,
  useGearSetupQuery,
  useStockedGearQuery,
} from '../../../store/centreGear';
import {Button} from '../../generic/Button';
import {ErrorNotice} from '../../generic/ErrorNotice';
import {QueryPage} from '../../generic/QueryPage';
import {useConfirm} from '../../generic/useConfirm';
import {useToast} from '../../generic/useToast';
import {type ScreenProps, useGo} from '../../navigation';
import {ItemForm} from './ItemForm';
import {ServiceSection} from './ServiceSection';

function ArchiveButton({
  product: {id, name},
}: {
  product: StockedProduct;
}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const confirm = useConfirm();
  const toast = useToast();
  const [archive, {error}] = useArchiveGearMutation();
  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t('gearEditor.archiveTitle', {name}),
      message: t('gearEditor.archiveMessage'),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (agreed && (await archive(id)).data) {
      toast(t('gearEditor.archived', {name}));
      go.backTo('CentreGear');
    }
  }
  return (
    <>
      <ErrorNotice error={error} />
      <Button kind="danger" label={t('gearEditor.archive')} onPress={remove} />
    </>
  );
}

export function CentreGearItemScreen({
  params,
}: ScreenProps<'CentreGearItem'>): ReactElement {
  return (
    <QueryPage
      query={useStockedGearQuery(params.id)}
      title={product => product.name}>
      {product => (
        <>
          <ItemForm product={product} currency={product.currency} />
          <ServiceSection product={product} />
          <ArchiveButton product={product} />
        </>
      )}
    </QueryPage>
  );
}

export function CentreGearNewScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <QueryPage query={useGearSetupQuery()} title={t('gearStock.add')}>
      {({currency}) => <ItemForm currency={currency} />}
    </QueryPage>
  );
}
