import type {Manifest} from '@dive/domain/models/bookingConsole';
import type {ReactElement, ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {Button} from '../generic/Button';
import {FormError} from '../generic/form/FormError';
import type {ZodForm} from '../generic/form/useZodForm';
import {Sheet} from '../generic/Sheet';

export interface SessionSheetProps {
  manifest: Manifest;
  onClose: () => void;
}

interface Props<Input extends FieldValues, Output> {
  title: string;
  form: ZodForm<Input, Output>;
  action: string;
  danger?: boolean;
  onSave: (values: Output) => Promise<void>;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet<Input extends FieldValues, Output>({
  title,
  form,
  action,
  danger,
  onSave,
  onClose,
  children,
}: Props<Input, Output>): ReactElement {
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <>
          <FormError form={form} />
          <Button
            kind={danger ? 'danger' : 'primary'}
            label={action}
            onPress={form.submit(onSave)}
          />
        </>
      }>
      {children}
    </Sheet>
  );
}
