import {
  type LedgerEntry,
  type LedgerRange,
  MAX_LEDGER_DAYS,
} from '@dive/domain/models/ledger';
import {addDays} from '@dive/domain/rules/days';
import {memo, type ReactElement, useState} from 'react';
import {useFormat} from '../../services/format/useFormat';
import {useLedgerInfiniteQuery} from '../../store/centres';
import {useTranslation} from '../../translation/useTranslation';
import {DownloadButton} from '../downloads';
import {Chip, ChipRow} from '../generic/Chip';
import {DateRangeFilter} from '../generic/filters/DateRangeFilter';
import {ListRow} from '../generic/ListRow';
import {PagedList} from '../generic/PagedList';
import {dataToShow} from '../generic/query';
import {Text} from '../generic/Text';
import {useGo, useOnReturn} from '../navigation';
import {LedgerTotals} from './LedgerTotals';

function PlainEntryRow({entry}: {entry: LedgerEntry}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const go = useGo();
  const {subject, subjectId: id, reference} = entry;
  const screen = subject === 'booking' ? 'CentreBooking' : 'CentreGearOrder';
  return (
    <ListRow
      title={t(`ledger.${subject}`, {reference})}
      subtitle={t(`ledger.${entry.method}.${entry.kind}`)}
      detail={format.dayAndClock(entry.at)}
      figure={format.money(entry.amount, entry.currency)}
      note={entry.test && t('ledger.test')}
      noteTone="warning"
      onPress={id ? () => go.to(screen, {id}) : undefined}
    />
  );
}

const EntryRow = memo(PlainEntryRow);

export function CentreMoneyScreen(): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const [range, setRange] = useState<Required<LedgerRange>>();
  const query = useLedgerInfiniteQuery(range ?? {});
  useOnReturn(query.refetch);
  // Totals of the last range must not stand under the next one's dates.
  const current = {...query, data: query.currentData};
  const first = dataToShow(current)?.pages[0];
  const shown = range ?? (first && {from: first.from, to: first.to});

  function monthBefore(day: string): void {
    const to = addDays(`${day.slice(0, 7)}-01`, -1);
    setRange({from: `${to.slice(0, 7)}-01`, to});
  }

  return (
    <PagedList
      query={current}
      title={t('ledger.title')}
      header={
        <>
          <ChipRow>
            <DateRangeFilter
              label={t('ledger.dates')}
              value={shown}
              onChange={setRange}
              maxDays={MAX_LEDGER_DAYS}
            />
            {shown && (
              <Chip
                label={t('ledger.monthBefore')}
                onPress={() => monthBefore(shown.from)}
              />
            )}
          </ChipRow>
          {shown && (
            <Text tone="muted">
              {t('ledger.period', {
                from: format.fullDay(shown.from),
                to: format.fullDay(shown.to),
              })}
            </Text>
          )}
          {first?.totals && first.items.length > 0 && (
            <>
              <LedgerTotals totals={first.totals} currency={first.currency} />
              <DownloadButton
                label={t('ledger.export')}
                url="/centre/ledger.csv"
                params={shown}
                fileName={`ledger-${first.from}-to-${first.to}.csv`}
                type="text/csv"
              />
            </>
          )}
        </>
      }
      keyOf={entry => String(entry.position)}
      renderItem={entry => <EntryRow entry={entry} />}
      empty={{message: t('ledger.empty')}}
    />
  );
}
