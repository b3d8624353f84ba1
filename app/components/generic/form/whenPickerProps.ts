import type {Editable} from './useField';

/** A `YYYY-MM-DD` day or an `HH:mm` time; only days have limits. */
export interface WhenPickerProps extends Editable<string> {
  mode: 'date' | 'time';
  min?: string;
  max?: string;
  clearable?: boolean;
}
