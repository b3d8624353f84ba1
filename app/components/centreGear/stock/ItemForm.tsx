import {
  productDraft,
  type StockedProduct,
} from '@dive/domain/models/gearConsole';
import {GEAR_CATEGORIES} from '@dive/domain/models/gearSizes';
import {type ReactElement, type ReactNode, useEffect} from 'react';
import {useSaveGearMutation} from '../../../store/centreGear';
import {useTranslation} from '../../../translation/useTranslation';
import {ActionBar} from '../../generic/ActionBar';
import {Button} from '../../generic/Button';
import {FormError} from '../../generic/form/FormError';
import {SelectField} from '../../generic/form/SelectField';
import {TextField} from '../../generic/form/TextField';
import {useLeaveGuard} from '../../generic/form/useLeaveGuard';
import {useZodForm} from '../../generic/form/useZodForm';
import {Page} from '../../generic/Page';
import {useToast} from '../../generic/useToast';
import {useGo} from '../../navigation';
import {PhotoField} from '../../uploads';
import {useShortGuard} from '../useShortGuard';
import {SizeFields} from './SizeFields';

const BLANK = {name: '', description: '', sizes: [{size: '', stock: 1}]};

export function ItemForm({
  product,
  currency,
  children,
}: {
  product?: StockedProduct;
  currency: string;
  children?: ReactNode;
}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const toast = useToast();
  const guard = useShortGuard();
  const [saveGear] = useSaveGearMutation();
  const form = useZodForm(productDraft, product ?? BLANK);
  const {control} = form;
  const {isDirty, defaultValues} = form.formState;
  useLeaveGuard(form);
  useEffect(() => {
    if (product && !isDirty) {
      form.reset(product);
    }
  }, [form, isDirty, product]);

  const save = form.submit(async values => {
    const opened = defaultValues?.sizes ?? [];
    // Stock that was not edited is not sent, so a sale made meanwhile stands.
    const sizes = values.sizes.map(size => {
      const unedited =
        size.id &&
        opened.some(old => old?.id === size.id && old?.stock === size.stock);
      return unedited ? {...size, stock: undefined} : size;
    });
    const removedIds = opened.flatMap(old =>
      old?.id && !sizes.some(({id}) => id === old.id) ? [old.id] : [],
    );
    const saved = await guard(acceptShort =>
      saveGear({
        ...values,
        id: product?.id,
        sizes,
        removedIds,
        acceptShort,
      }).unwrap(),
    );
    if (saved) {
      toast(t('common.saved'));
      go.backTo('CentreGear');
    }
    return saved !== undefined;
  });

  return (
    <Page
      title={product?.name ?? t('gearStock.add')}
      footer={
        <ActionBar>
          <FormError form={form} />
          <Button label={t('common.save')} onPress={save} />
        </ActionBar>
      }>
      <TextField
        control={control}
        name="name"
        label={t('gearEditor.name')}
        hint={t('gearEditor.nameHint')}
      />
      <SelectField
        control={control}
        name="category"
        label={t('gearStock.category')}
        options={GEAR_CATEGORIES.map(value => ({
          value,
          label: t(`gear.categories.${value}`),
        }))}
      />
      <TextField
        control={control}
        name="description"
        kind="multiline"
        label={t('gearEditor.description')}
      />
      <PhotoField
        control={control}
        name="photoId"
        label={t('gearEditor.photo')}
      />
      <SizeFields
        form={form}
        currency={currency}
        stocked={product?.sizes ?? []}
      />
      {children}
    </Page>
  );
}
