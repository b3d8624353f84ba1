import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {type InForm, useField} from './useField';
import {WhenPicker} from './WhenPicker';
import type {WhenPickerProps} from './whenPickerProps';

type Props = Omit<WhenPickerProps, 'mode' | 'min' | 'max'>;

export function TimeInput(props: Props): ReactElement {
  return <WhenPicker {...props} mode="time" />;
}

export function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: InForm<Props, Values, Output>): ReactElement {
  const field = useField<string, Values, Output>(control, name);
  return <TimeInput {...props} {...field} />;
}
