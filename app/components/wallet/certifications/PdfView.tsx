import {mkdir, writeFile} from '@dr.pogodin/react-native-fs';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Pdf from 'react-native-pdf';
import {randomId} from '../../../services/randomId';
import {OPEN_PDFS_FOLDER, removePath} from '../../../services/wallet/folders';
import {themedStyles} from '../../../stylesheets/theme';
import {EmptyState} from '../../generic/EmptyState';
import {Skeleton} from '../../generic/Skeleton';
import type {PdfViewProps} from './PdfView.types';

export function PdfView({base64, label}: PdfViewProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [uri, setUri] = useState<string>();
  const [hasFailed, setHasFailed] = useState(false);

  // Given the data itself, the library would leave a plain copy in its cache.
  useEffect(() => {
    const path = `${OPEN_PDFS_FOLDER}/${randomId()}.pdf`;
    const writing = mkdir(OPEN_PDFS_FOLDER)
      .then(() => writeFile(path, base64, 'base64'))
      .then(
        () => setUri(`file://${path}`),
        () => setHasFailed(true),
      );
    return () => {
      writing.then(() => removePath(path)).catch(console.warn);
    };
  }, [base64]);

  if (hasFailed) {
    return <EmptyState urgent message={t('wallet.files.pdfFailed')} />;
  }
  return uri ? (
    <View aria-label={label} style={styles.pdf}>
      <Pdf
        source={{uri}}
        trustAllCerts={false}
        onError={() => setHasFailed(true)}
        style={styles.pdf}
      />
    </View>
  ) : (
    <Skeleton />
  );
}

const useStyles = themedStyles(colors => ({
  pdf: {flex: 1, backgroundColor: colors.panel},
}));
