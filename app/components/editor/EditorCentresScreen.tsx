import {
  CENTRE_STATUSES,
  type CentreInReview,
  type CentreStatus,
} from '@dive/domain/models/centre';
import {type ReactElement, useState} from 'react';
import {useCentresInReviewInfiniteQuery} from '../../store/editorQueues';
import {useTranslation} from '../../translation/useTranslation';
import {Chip, ChipRow} from '../generic/Chip';
import {ListRow} from '../generic/ListRow';
import {PagedList} from '../generic/PagedList';
import {SearchField} from '../generic/SearchField';
import {CentreReview} from './CentreReview';

export function EditorCentresScreen(): ReactElement {
  const {t} = useTranslation();
  const [status, setStatus] = useState<CentreStatus>('pending');
  const [q, setQ] = useState('');
  const [opened, setOpened] = useState<CentreInReview>();
  const query = useCentresInReviewInfiniteQuery({status, q: q.slice(0, 100)});
  return (
    <>
      <PagedList
        query={query}
        title={t('centreReview.title')}
        header={
          <>
            <SearchField
              label={t('centreReview.search')}
              value={q}
              onChange={setQ}
            />
            <ChipRow>
              {CENTRE_STATUSES.map(each => (
                <Chip
                  key={each}
                  label={t(`centreStatus.${each}`)}
                  selected={each === status}
                  onPress={() => setStatus(each)}
                />
              ))}
            </ChipRow>
          </>
        }
        renderItem={centre => (
          <ListRow
            title={centre.name}
            subtitle={centre.destinationName}
            detail={centre.applicant?.email}
            note={t(`centreStatus.${centre.status}`)}
            onPress={() => setOpened(centre)}
          />
        )}
        empty={{
          message: t(q ? 'common.noMatches' : `centreReview.empty.${status}`),
        }}
      />
      {opened && (
        <CentreReview centre={opened} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}
