import type {ReactElement} from 'react';
import type {Download} from '../../services/files/transfer';
import {useSaveDownloadMutation} from '../../store/downloads';
import {useTranslation} from '../../translation/useTranslation';
import {Button} from '../generic/Button';
import {ErrorNotice} from '../generic/ErrorNotice';
import {Notice} from '../generic/Notice';
import {useToast} from '../generic/useToast';

/** Offers a file to the device, after fetching it if it is the server's. */
export function DownloadButton({
  label,
  ...download
}: Download & {label: string}): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const [save, {data: outcome, error}] = useSaveDownloadMutation();
  async function start(): Promise<void> {
    if ((await save(download)).data === 'saved') {
      toast(t('download.saved', {name: download.fileName}));
    }
  }
  return (
    <>
      <Button kind="secondary" icon="download" label={label} onPress={start} />
      <ErrorNotice error={error} />
      {outcome === 'failed' && (
        <Notice tone="danger">{t('download.failed')}</Notice>
      )}
    </>
  );
}
