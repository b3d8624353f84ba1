import type {ReactElement} from 'react';
import {useVerifyPasswordMutation} from '../../store/account';
import {selectUnsyncedCount} from '../../store/accountWork';
import {useAppSelector} from '../../store/hooks';
import {useTranslation} from '../../translation/useTranslation';
import {DownloadButton} from '../downloads';
import {Notice} from '../generic/Notice';
import {Page} from '../generic/Page';
import {Text} from '../generic/Text';
import {useOnReturn} from '../navigation';
import {PasswordGate} from './PasswordGate';

export function DownloadDataScreen(): ReactElement {
  const {t} = useTranslation();
  const unsynced = useAppSelector(selectUnsyncedCount);
  const [verify, {isSuccess, reset}] = useVerifyPasswordMutation();
  useOnReturn(reset);
  return (
    <Page title={t('myData.title')}>
      <Text>{t('myData.contents')}</Text>
      <Notice icon="lock">{t('myData.sensitive')}</Notice>
      {unsynced > 0 && (
        <Notice tone="warning">
          {t('myData.unsynced', {count: unsynced})}
        </Notice>
      )}
      {isSuccess ? (
        <>
          <DownloadButton
            label={t('myData.everything')}
            url="/me/export"
            fileName="my-data.json"
            type="application/json"
          />
          <DownloadButton
            label={t('myData.logbook')}
            url="/dive-logs.csv"
            fileName="logbook.csv"
            type="text/csv"
          />
        </>
      ) : (
        <PasswordGate
          label={t('common.next')}
          onSubmit={typed => verify(typed).unwrap()}
        />
      )}
    </Page>
  );
}
