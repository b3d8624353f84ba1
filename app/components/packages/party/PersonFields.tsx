import {SIZED_CATEGORIES} from '@dive/domain/models/gearSizes';
import type {ReactElement} from 'react';
import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {today} from '../../../services/format/dates';
import {DateField} from '../../generic/form/DateField';
import {TextField} from '../../generic/form/TextField';
import {Columns} from '../../generic/Layout';
import {Section} from '../../generic/Section';

/** What is asked about the booker and their companions alike. */
export function PersonFields<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <DateField
        control={control}
        name={'birthDate' as FieldPath<Values>}
        label={t('party.birthDate')}
        hint={t('party.birthDateHint')}
        max={today()}
        clearable
      />
      <Section title={t('party.sizes')} hint={t('party.sizesHint')}>
        <Columns min={100}>
          {SIZED_CATEGORIES.map(category => (
            <TextField
              key={category}
              control={control}
              name={`gearSizes.${category}` as FieldPath<Values>}
              label={t(`party.sizeOf.${category}`)}
              kind="code"
            />
          ))}
        </Columns>
      </Section>
    </>
  );
}
