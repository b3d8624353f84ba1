import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {isApiError} from '../../../services/apiError';
import {useSharedMedicalQuery} from '../../../store/wallet';
import {useTranslation} from '../../../translation/useTranslation';
import {ErrorNotice} from '../../generic/ErrorNotice';
import {Notice} from '../../generic/Notice';
import {Section} from '../../generic/Section';
import {Skeleton} from '../../generic/Skeleton';
import {Text} from '../../generic/Text';
import {useErrorText} from '../../generic/useErrorText';
import {MedicalFacts} from './MedicalFacts';

function LiveRecord({bookingId}: {bookingId: string}): ReactElement {
  const {t} = useTranslation();
  const errorText = useErrorText();
  const {currentData, error, refetch} = useSharedMedicalQuery(bookingId);
  // Any failure hides an earlier reply, since sharing may have ended.
  if (error) {
    return isApiError(error) && error.httpStatus === 403 ? (
      <Notice icon="lock">{errorText(error)}</Notice>
    ) : (
      <ErrorNotice error={error} onRetry={refetch} />
    );
  }
  return currentData ? (
    <>
      <MedicalFacts record={currentData} emptyText={t('wallet.shared.empty')} />
      <Text variant="small" tone="muted">
        {t('wallet.shared.recorded')}
      </Text>
    </>
  ) : (
    <Skeleton rows={1} />
  );
}

/** For a centre's booking page. It is held in memory, and only while it shows. */
export function SharedMedicalRecord({
  bookingId,
}: {
  bookingId: string;
}): ReactElement {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  return (
    <Section title={t('wallet.medical.title')}>
      {isFocused && <LiveRecord bookingId={bookingId} />}
    </Section>
  );
}
