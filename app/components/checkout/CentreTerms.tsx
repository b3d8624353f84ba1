import {skipToken} from '@reduxjs/toolkit/query';
import type {ReactElement} from 'react';
import {paymentsApi} from '../../store/payments';
import {useTranslation} from '../../translation/useTranslation';
import {FoldedText} from '../generic/FoldedText';
import {Section} from '../generic/Section';
import {Text} from '../generic/Text';
import type {Bill} from './bill';

const LONGEST_IN_FULL = 400;

export function CentreTerms({bill}: {bill: Bill}): ReactElement | null {
  const {t} = useTranslation();
  const {booking, order} = bill;
  const shop = paymentsApi.useCentreTermsQuery(
    !booking && order ? order.operatorId : skipToken,
  );
  const terms = booking?.terms ?? shop.currentData;
  if (!terms) {
    return null;
  }
  return (
    <Section title={t('checkout.terms')} hint={t('checkout.termsAccepted')}>
      {terms.length <= LONGEST_IN_FULL ? (
        <Text>{terms}</Text>
      ) : (
        <FoldedText
          label={t('checkout.terms')}
          summary={t('checkout.readTerms')}>
          {terms}
        </FoldedText>
      )}
    </Section>
  );
}
