import type {MedicalReader} from '@dive/domain/models/wallet';
import type {ReactElement} from 'react';
import {useFormat} from '../../../services/format/useFormat';
import {useTranslation} from '../../../translation/useTranslation';
import {Stack} from '../../generic/Layout';
import {ListRow} from '../../generic/ListRow';
import {Section} from '../../generic/Section';
import {Text} from '../../generic/Text';

export function Readers({readers}: {readers: MedicalReader[]}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Section title={t('wallet.readers.title')}>
      {readers.length === 0 ? (
        <Text tone="muted">{t('wallet.readers.none')}</Text>
      ) : (
        <Stack gap="none">
          {readers.map((reader, index) => (
            <ListRow
              key={index}
              title={reader.centreName}
              subtitle={reader.readerName ?? t('wallet.readers.formerStaff')}
              detail={t('wallet.readers.reads', {
                count: reader.reads,
                reference: reader.bookingReference,
              })}
              note={format.localDayAndClock(reader.lastReadAt)}
            />
          ))}
        </Stack>
      )}
    </Section>
  );
}
