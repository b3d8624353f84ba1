import {medicalChange, type MedicalRecord} from '@dive/domain/models/wallet';
import {type ReactElement, useState} from 'react';
import {useChangeMedicalMutation} from '../../../store/wallet';
import {useTranslation} from '../../../translation/useTranslation';
import {ActionBar} from '../../generic/ActionBar';
import {Button} from '../../generic/Button';
import {DateField} from '../../generic/form/DateField';
import {FormError} from '../../generic/form/FormError';
import {TextField} from '../../generic/form/TextField';
import {useLeaveGuard} from '../../generic/form/useLeaveGuard';
import {useZodForm} from '../../generic/form/useZodForm';
import {Page} from '../../generic/Page';
import {Text} from '../../generic/Text';
import {useToast} from '../../generic/useToast';
import {useGo} from '../../navigation';
import {WalletGate} from '../lock/WalletGate';
import {NOTE_FIELDS} from './MedicalFacts';

const details = medicalChange.omit({shareWithOperators: true});

function MedicalForm({record}: {record: MedicalRecord}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const toast = useToast();
  const [change] = useChangeMedicalMutation();
  const [before] = useState(record);
  const form = useZodForm(details, before);
  const {control} = form;
  useLeaveGuard(form);
  const save = form.submit(async values => {
    // Only what was edited, so an old copy can't undo another device's change.
    const edits = details
      .keyof()
      .options.map(field => [field, values[field] || null] as const)
      .filter(([field, value]) => value !== (before[field] || null));
    await change(Object.fromEntries(edits)).unwrap();
    toast(t('common.saved'));
    go.backTo('Wallet');
  });
  return (
    <Page
      title={t('wallet.medical.title')}
      footer={
        <ActionBar>
          <FormError form={form} />
          <Button label={t('common.save')} onPress={save} />
        </ActionBar>
      }>
      <Text tone="muted">{t('wallet.medical.intro')}</Text>
      {NOTE_FIELDS.map(name => (
        <TextField
          key={name}
          control={control}
          name={name}
          kind="multiline"
          autoComplete="off"
          label={t(`wallet.medical.${name}`)}
        />
      ))}
      <DateField
        control={control}
        name="fitToDiveUntil"
        clearable
        label={t('wallet.medical.fitToDiveUntil')}
        hint={t('wallet.medical.fitHint')}
      />
      <TextField
        control={control}
        name="emergencyName"
        kind="name"
        autoComplete="off"
        label={t('wallet.medical.emergencyName')}
      />
      <TextField
        control={control}
        name="emergencyPhone"
        kind="phone"
        autoComplete="off"
        label={t('wallet.medical.emergencyPhone')}
        hint={t('wallet.medical.phoneHint')}
      />
    </Page>
  );
}

export function WalletMedicalScreen(): ReactElement {
  return (
    <WalletGate keepsDraft>
      {wallet => <MedicalForm record={wallet.medical} />}
    </WalletGate>
  );
}
