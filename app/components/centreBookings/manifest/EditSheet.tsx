import {
  type Session,
  sessionChange,
  type SessionsChanged,
} from '@dive/domain/models/session';
import {clockOf} from '@dive/domain/rules/wallTime';
import {MINUTE_MS} from '@dive/domain/rules/time';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {
  useChangeSessionsMutation,
  useRemoveSessionsMutation,
} from '../../../store/centreBookings';
import {useTranslation} from '../../../translation/useTranslation';
import {Button} from '../../generic/Button';
import {ErrorNotice} from '../../generic/ErrorNotice';
import {NumberField} from '../../generic/form/NumberField';
import {useZodForm} from '../../generic/form/useZodForm';
import {Segmented} from '../../generic/Segmented';
import {Text} from '../../generic/Text';
import {useConfirm} from '../../generic/useConfirm';
import {FormSheet, type SessionSheetProps} from '../FormSheet';
import {TimeFields} from '../sessions/TimeFields';

const SCOPES = ['one', 'following'] as const;

export interface EditOutcome extends SessionsChanged {
  removed: boolean;
}

function valuesOf(session: Session): {
  startTime: string;
  durationMin: number;
  capacity: number;
} {
  const {startAt, endAt} = session.meetings[0] ?? session;
  return {
    startTime: clockOf(startAt),
    durationMin: Math.ceil(
      (Date.parse(endAt) - Date.parse(startAt)) / MINUTE_MS,
    ),
    capacity: session.capacity,
  };
}

export function EditSheet({
  manifest: {session},
  onClose,
  onDone,
}: SessionSheetProps & {onDone: (outcome: EditOutcome) => void}): ReactElement {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [change] = useChangeSessionsMutation();
  const [remove, {error}] = useRemoveSessionsMutation();
  const form = useZodForm(sessionChange.required(), {
    scope: 'one',
    ...valuesOf(session),
  });
  const {control} = form;
  const scope = useWatch({control, name: 'scope'}) ?? 'one';
  const {id} = session;

  async function askToRemove(): Promise<void> {
    const agreed = await confirm({
      title: t(`sessionEditor.remove.${scope}`),
      message: t('sessionEditor.removeEffect'),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    const result = agreed && (await remove({id, scope})).data;
    if (result) {
      onDone({...result, removed: true});
    }
  }

  return (
    <FormSheet
      title={t('sessionEditor.title')}
      form={form}
      action={t('common.save')}
      onClose={onClose}
      onSave={async values => {
        // Later sessions keep their own values in whatever was not touched.
        const before: Record<string, unknown> = valuesOf(session);
        const touched = Object.entries(values).filter(
          ([name, value]) => value !== before[name],
        );
        const result = await change({
          ...Object.fromEntries(touched),
          id,
          scope,
        }).unwrap();
        onDone({...result, removed: false});
      }}>
      {session.scheduleId && (
        <Segmented
          label={t('sessionEditor.scope')}
          options={SCOPES.map(value => ({
            value,
            label: t(`sessionEditor.scopes.${value}`),
          }))}
          value={scope}
          onChange={value => form.setValue('scope', value)}
        />
      )}
      <TimeFields control={control} start="startTime" length="durationMin" />
      <NumberField
        integer
        control={control}
        name="capacity"
        label={t('schedule.seats')}
      />
      <Text variant="small" tone="muted">
        {t('sessionEditor.bookedHint')}
      </Text>
      <Button
        kind="link"
        icon="trash"
        label={t(`sessionEditor.remove.${scope}`)}
        onPress={askToRemove}
      />
      <ErrorNotice error={error} />
    </FormSheet>
  );
}
