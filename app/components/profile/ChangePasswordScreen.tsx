import type {ReactElement} from 'react';
import {useUser} from '../../store/hooks';
import {useTranslation} from '../../translation/useTranslation';
import {Notice} from '../generic/Notice';
import {Page} from '../generic/Page';
import {Text} from '../generic/Text';
import {useGo} from '../navigation';
import {PasswordForm} from './PasswordForm';

export function ChangePasswordScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const {hasRecoveryCode} = useUser();
  return (
    <Page title={t('password.title')}>
      <Text>{t('password.signsOut')}</Text>
      {hasRecoveryCode && (
        <Notice tone="warning">{t('password.voidsCode')}</Notice>
      )}
      <PasswordForm
        currentLabel={t('password.current')}
        onChanged={() => go.backTo('Profile')}
      />
    </Page>
  );
}
