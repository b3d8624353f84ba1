import type {ReactElement} from 'react';
import {useTranslation} from '../../translation/useTranslation';
import {DownloadButton} from '../downloads';
import {Stack} from '../generic/Layout';
import {Notice} from '../generic/Notice';
import {Text} from '../generic/Text';

/** Part of the page, since iOS would open its picker beneath a sheet. */
export function ExportOffer({
  hasUnsynced,
}: {
  hasUnsynced: boolean;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Stack>
      <Text>{t('logbook.exportHint')}</Text>
      {hasUnsynced && (
        <Notice tone="warning">{t('logbook.exportUnsynced')}</Notice>
      )}
      <DownloadButton
        label={t('logbook.download')}
        url="/dive-logs.csv"
        fileName="logbook.csv"
        type="text/csv"
      />
    </Stack>
  );
}
