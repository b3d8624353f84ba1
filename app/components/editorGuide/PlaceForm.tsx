import {type ReactElement, type ReactNode, useState} from 'react';
import {type FieldValues, FormProvider} from 'react-hook-form';
import {isApiError} from '../../services/apiError';
import {useTranslation} from '../../translation/useTranslation';
import {ActionBar} from '../generic/ActionBar';
import {Button} from '../generic/Button';
import {Facts} from '../generic/Facts';
import {FormError} from '../generic/form/FormError';
import {useLeaveGuard} from '../generic/form/useLeaveGuard';
import type {ZodForm} from '../generic/form/useZodForm';
import {Panel} from '../generic/Layout';
import {Notice} from '../generic/Notice';
import {Page} from '../generic/Page';
import {useTranslateKey} from '../generic/useErrorText';
import {useToast} from '../generic/useToast';
import {useGo} from '../navigation';
import {mergeEdits} from './mergeEdits';

export interface Edition<Values> {
  values: Values;
  version: number;
}

interface Props<Values extends FieldValues> {
  title: string;
  form: ZodForm<Values>;
  /** What the form was opened with; none for a new entry. */
  opened?: Edition<Values>;
  save: (values: Values & {version?: number}) => Promise<unknown>;
  fetchLatest: () => Promise<Edition<Values>>;
  children: ReactNode;
}

function Clashes({
  fields,
  theirs,
}: {
  fields: string[];
  theirs: FieldValues;
}): ReactElement {
  const {t} = useTranslation();
  const translate = useTranslateKey();
  const shown = (value: unknown): string =>
    typeof value === 'object' || typeof value === 'boolean' || value === ''
      ? t('guideEditor.changedToo')
      : String(value);
  return (
    <Panel>
      <Notice tone="warning">{t('guideEditor.clashes')}</Notice>
      <Facts
        items={fields.map(field => ({
          label: translate(`placeFields.${field}`, field),
          value: shown(theirs[field]),
        }))}
      />
    </Panel>
  );
}

/** Saves on top of the version that was read, and merges if there is a newer one. */
export function PlaceForm<Values extends FieldValues>({
  title,
  form,
  opened,
  save,
  fetchLatest,
  children,
}: Props<Values>): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const toast = useToast();
  const [base, setBase] = useState(opened);
  const [clashes, setClashes] = useState<string[]>();
  useLeaveGuard(form);

  const submit = form.submit(async values => {
    try {
      await save({...values, version: base?.version});
    } catch (error) {
      if (!base || !isApiError(error) || error.code !== 'STALE') {
        throw error;
      }
      const latest = await fetchLatest();
      const outcome = mergeEdits(base.values, form.getValues(), latest.values);
      form.reset(outcome.merged, {keepDefaultValues: true});
      setBase(latest);
      setClashes(outcome.clashes);
      return false;
    }
    toast(t('common.saved'));
    go.back();
    return true;
  });

  return (
    <Page
      title={title}
      footer={
        <ActionBar>
          {clashes && (
            <Notice tone="danger">
              {t(clashes.length ? 'guideEditor.clashed' : 'guideEditor.merged')}
            </Notice>
          )}
          <FormError form={form} />
          <Button label={t('common.save')} onPress={submit} />
        </ActionBar>
      }>
      {base && clashes && clashes.length > 0 && (
        <Clashes fields={clashes} theirs={base.values} />
      )}
      <FormProvider {...form}>{children}</FormProvider>
    </Page>
  );
}
