import type {ReactElement} from 'react';
import {useUnreadCount} from '../../store/inbox';
import {useTranslation} from '../../translation/useTranslation';
import {IconButton} from '../generic/IconButton';
import {useGo} from '../navigation';

export function InboxButton(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  return (
    <IconButton
      icon="bell"
      tone="onSky"
      label={t('home.inbox')}
      badge={useUnreadCount()}
      onPress={() => go.to('Inbox')}
    />
  );
}
