import type {Editable, Typed} from './useField';

/** A `YYYY-MM-DD` day or an `HH:mm` time; only days have limits. */
export interface WhenPickerProps
  extends Editable<string>, Pick<Typed, 'onEnter'> {
  mode: 'date' | 'time';
  min?: string;
  max?: string;
  clearable?: boolean;
}
