import {PDF_TYPE} from '@dive/domain/models/wallet';
import {toByteArray} from 'base64-js';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../generic/EmptyState';
import type {PdfViewProps} from './PdfView.types';

const FRAME = {flex: 1, border: 0};

export function PdfView({base64, label}: PdfViewProps): ReactElement | null {
  const {t} = useTranslation();
  const [url, setUrl] = useState<string>();
  useEffect(() => {
    const bytes = new Uint8Array(toByteArray(base64));
    const address = URL.createObjectURL(new Blob([bytes], {type: PDF_TYPE}));
    setUrl(address);
    return () => URL.revokeObjectURL(address);
  }, [base64]);

  if (!navigator.pdfViewerEnabled) {
    return <EmptyState message={t('wallet.files.pdfFailed')} />;
  }
  return url ? (
    <iframe title={label} src={`${url}#toolbar=0&view=FitH`} style={FRAME} />
  ) : null;
}
