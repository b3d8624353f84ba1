import {placeOf} from '@dive/domain/rules/logbook/details';
import type {ShownDive} from '@dive/domain/rules/logbook/device';
import {memo, type ReactElement} from 'react';
import {useFormat} from '../../services/format/useFormat';
import {useAppSelector} from '../../store/hooks';
import {selectQueue} from '../../store/logbookStorage';
import {useTranslation} from '../../translation/useTranslation';
import {DepthThumb} from '../generic/DepthThumb';
import {joinFacts} from '../generic/joinFacts';
import {ListRow} from '../generic/ListRow';
import {Text} from '../generic/Text';
import {useGo} from '../navigation';

function Dive({dive, number}: {dive: ShownDive; number: number}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const go = useGo();
  const queued = useAppSelector(state => selectQueue(state)[dive.id]);
  const visibility = format.depth(dive.visibilityM);
  return (
    <ListRow
      thumb={<DepthThumb figure={number} depthM={dive.maxDepthM} />}
      title={placeOf(dive)}
      subtitle={joinFacts([
        format.fullDay(dive.date),
        format.time(dive.entryTime),
      ])}
      detail={joinFacts([
        format.temperature(dive.waterTempC),
        visibility && t('logbook.rowVisibility', {visibility}),
      ])}
      figure={format.depth(dive.maxDepthM)}
      note={t('units.minutes', {minutes: dive.bottomMin})}
      onPress={() => go.to('DiveLogForm', {id: dive.id})}>
      {queued && (
        <Text variant="small" bold tone={queued.refusal ? 'danger' : 'warning'}>
          {t(queued.refusal ? 'logbook.refused' : 'logbook.pending')}
        </Text>
      )}
    </ListRow>
  );
}

export const DiveRow = memo(Dive);
