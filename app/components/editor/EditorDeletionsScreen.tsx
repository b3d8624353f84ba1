import {
  DELETION_DAYS,
  type DeletionRequest,
  LOOSE_ENDS,
} from '@dive/domain/models/privacy';
import type {ReactElement} from 'react';
import {useFormat} from '../../services/format/useFormat';
import {
  useCompleteDeletionMutation,
  useDeletionRequestsInfiniteQuery,
} from '../../store/editorQueues';
import {useTranslation} from '../../translation/useTranslation';
import {Button} from '../generic/Button';
import {ErrorNotice} from '../generic/ErrorNotice';
import {ListRow} from '../generic/ListRow';
import {Notice} from '../generic/Notice';
import {PagedList} from '../generic/PagedList';
import {Text} from '../generic/Text';
import {useConfirm} from '../generic/useConfirm';
import {useToast} from '../generic/useToast';

const URGENT_DAYS = 7;

function RequestRow({request}: {request: DeletionRequest}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const [complete, {error}] = useCompleteDeletionMutation();
  const {displayName: name, daysLeft} = request;

  async function ask(): Promise<void> {
    const agreed = await confirm({
      title: t('deletionQueue.confirmTitle', {name}),
      message: t('deletionQueue.confirm'),
      confirmLabel: t('deletionQueue.confirmAction'),
      danger: true,
    });
    if (agreed && (await complete(request.userId)).data) {
      toast(t('deletionQueue.done'));
    }
  }

  return (
    <ListRow
      title={name}
      subtitle={request.email}
      detail={t('deletionQueue.asked', {
        date: format.fullDay(request.deletionRequestedAt),
      })}
      note={t('deletionQueue.daysLeft', {count: daysLeft})}
      noteTone={daysLeft <= URGENT_DAYS ? 'danger' : 'muted'}
      footer={
        <>
          {LOOSE_ENDS.filter(end => request[end] > 0).map(end => (
            <Notice key={end} tone="warning">
              {t(`deletionQueue.${end}`, {count: request[end]})}
            </Notice>
          ))}
          <ErrorNotice error={error} />
          <Button
            kind="secondary"
            label={t('deletionQueue.complete')}
            aria-label={t('deletionQueue.completeFor', {name})}
            onPress={ask}
          />
        </>
      }
    />
  );
}

export function EditorDeletionsScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <PagedList
      query={useDeletionRequestsInfiniteQuery()}
      title={t('deletionQueue.title')}
      header={<Text>{t('deletionQueue.intro', {days: DELETION_DAYS})}</Text>}
      keyOf={request => request.userId}
      renderItem={request => <RequestRow request={request} />}
      empty={{message: t('deletionQueue.empty')}}
    />
  );
}
