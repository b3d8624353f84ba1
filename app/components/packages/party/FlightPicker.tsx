import {readTime} from '@dive/domain/rules/typedTime';
import {type ReactElement, useState} from 'react';
import {useTranslation} from '../../../translation/useTranslation';
import {Button} from '../../generic/Button';
import {DateInput} from '../../generic/form/DateField';
import {TimeInput} from '../../generic/form/TimeField';
import {Columns, Stack} from '../../generic/Layout';
import {Text} from '../../generic/Text';
import type {PartyDraft} from './partyDraft';

const FIRST_GUESS = '12:00';

interface Props {
  flight: PartyDraft['flight'];
  onChange: (flight: PartyDraft['flight']) => void;
}

export function FlightPicker({flight, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  if (!isOpen && !flight) {
    return (
      <Button
        kind="link"
        label={t('party.addFlight')}
        onPress={() => setOpen(true)}
      />
    );
  }
  return (
    <Stack gap="xs">
      <Columns>
        <DateInput
          clearable
          label={t('party.flightDay')}
          value={flight?.day}
          onChange={day => {
            setOpen(true);
            onChange(day ? {day, time: flight?.time ?? FIRST_GUESS} : null);
          }}
        />
        {flight && (
          <TimeInput
            label={t('party.flightTime')}
            value={flight.time}
            onChange={time =>
              time && readTime(time) && onChange({...flight, time})
            }
          />
        )}
      </Columns>
      <Text variant="small" tone="muted">
        {t('party.flightHint')}
      </Text>
    </Stack>
  );
}
