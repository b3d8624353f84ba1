import {localDate} from '@dive/domain/models/common';
import type {GearOrder} from '@dive/domain/models/gearOrder';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../generic/Button';
import {ErrorNotice} from '../../generic/ErrorNotice';
import {DateInput} from '../../generic/form/DateField';
import {Sheet} from '../../generic/Sheet';
import {useOrderChanges} from './useOrderChanges';

export function MoveSheet({
  order,
  onClose,
}: {
  order: GearOrder;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const changes = useOrderChanges(order);
  const [typed, setTyped] = useState<string | null>(order.day);
  const day = localDate.safeParse(typed).data;
  const {today} = order.shop;

  async function move(): Promise<void> {
    if (day && (await changes.moveTo(day))) {
      onClose();
    }
  }

  return (
    <Sheet visible title={t('gear.move.action')} onClose={onClose}>
      <DateInput
        label={t('gear.move.newDay')}
        hint={t('gear.move.hint')}
        min={today}
        value={typed}
        onChange={setTyped}
      />
      <ErrorNotice error={changes.error} />
      <Button
        label={t('gear.move.confirm')}
        disabled={!day || day < today || day === order.day}
        onPress={move}
      />
    </Sheet>
  );
}
