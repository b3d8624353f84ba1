import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useUser} from '../../store/hooks';
import {Button} from '../generic/Button';
import {Facts} from '../generic/Facts';
import {Page} from '../generic/Page';
import {useSignOut} from './useSignOut';

export function ProfileScreen(): ReactElement {
  const {t} = useTranslation();
  const user = useUser();
  const signOut = useSignOut();
  return (
    <Page title={t('home.profile')}>
      <Facts
        columns={1}
        items={[
          {label: t('signIn.displayName'), value: user.displayName},
          {label: t('signIn.email'), value: user.email},
        ]}
      />
      <Button
        kind="secondary"
        icon="signOut"
        label={t('signOut.action')}
        onPress={signOut}
      />
    </Page>
  );
}
