import {centreProfile, type OwnCentre} from '@dive/domain/models/centre';
import {type ReactElement, useEffect} from 'react';
import {useChangeCentreMutation, useOwnCentreQuery} from '../../store/centres';
import {useTranslation} from '../../translation/useTranslation';
import {Button} from '../generic/Button';
import {Facts} from '../generic/Facts';
import {FormError} from '../generic/form/FormError';
import {TextField} from '../generic/form/TextField';
import {useLeaveGuard} from '../generic/form/useLeaveGuard';
import {useZodForm} from '../generic/form/useZodForm';
import {QueryPage} from '../generic/QueryPage';
import {useToast} from '../generic/useToast';
import {useGo} from '../navigation';
import {CentreFields} from './CentreFields';

function ProfileForm({centre}: {centre: OwnCentre}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const toast = useToast();
  const [change] = useChangeCentreMutation();
  const form = useZodForm(centreProfile, centre);
  const {dirtyFields, isDirty} = form.formState;
  useLeaveGuard(form);
  useEffect(() => {
    if (!isDirty) {
      form.reset(centre);
    }
  }, [centre, form, isDirty]);
  const save = form.submit(async values => {
    // Only what was edited, so that a colleague's change to the rest survives.
    const edited = Object.entries(values).filter(
      ([name]) => name in dirtyFields,
    );
    await change(Object.fromEntries(edited)).unwrap();
    toast(t('common.saved'));
    go.backTo('CentreConsole');
  });
  return (
    <>
      <Facts
        items={[
          {label: t('application.destination'), value: centre.destinationName},
        ]}
      />
      <CentreFields
        control={form.control}
        fixedCurrency={centre.currencyFixed ? centre.currency : undefined}
      />
      <TextField
        control={form.control}
        name="terms"
        kind="multiline"
        label={t('centreProfile.terms')}
        hint={t('centreProfile.termsHint')}
      />
      <FormError form={form} />
      <Button label={t('common.save')} onPress={save} />
    </>
  );
}

export function CentreProfileScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <QueryPage query={useOwnCentreQuery()} title={t('centreProfile.title')}>
      {centre => <ProfileForm centre={centre} />}
    </QueryPage>
  );
}
