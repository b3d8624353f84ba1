import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DownloadButton} from '../downloads';
import {IconButton} from '../generic/IconButton';
import {Notice} from '../generic/Notice';
import {Sheet} from '../generic/Sheet';
import {Text} from '../generic/Text';

export function ExportButton({
  hasUnsynced,
}: {
  hasUnsynced: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="download"
        label={t('logbook.export')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('logbook.export')}
        onClose={() => setIsOpen(false)}>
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
      </Sheet>
    </>
  );
}
