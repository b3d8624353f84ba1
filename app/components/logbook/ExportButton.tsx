import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSaveDownloadMutation} from '../../store/downloads';
import {IconButton} from '../generic/IconButton';
import {useErrorText} from '../generic/useErrorText';
import {useToast} from '../generic/useToast';

export function ExportButton({
  hasUnsynced,
}: {
  hasUnsynced: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const errorText = useErrorText();
  const [save, {isLoading}] = useSaveDownloadMutation();

  async function exportLogbook(): Promise<void> {
    const {data, error} = await save({
      url: '/dive-logs.csv',
      fileName: 'logbook.csv',
      type: 'text/csv',
    });
    if (error) {
      toast(errorText(error));
    } else if (data === 'failed') {
      toast(t('common.unexpected'));
    } else if (data === 'saved') {
      toast(t(hasUnsynced ? 'logbook.exportedSynced' : 'common.saved'));
    }
  }

  return (
    <IconButton
      icon="download"
      label={t('logbook.export')}
      disabled={isLoading}
      onPress={exportLogbook}
    />
  );
}
