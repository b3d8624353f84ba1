import {type ReactElement, useState} from 'react';
import {type Option, type OptionValue, toggleValue} from '../option';
import {OptionSheet, type OptionSource} from '../OptionSheet';
import {FilterChip} from './FilterChip';

interface Props<Value, Held, Changed> extends OptionSource<Value> {
  label: string;
  value: Held;
  onChange: (value: NoInfer<Changed>) => void;
}

export function ChoiceFilter<Value extends OptionValue>({
  label,
  value,
  onChange,
  selectedLabel = label,
  ...source
}: Props<Value, Value | undefined, Value | undefined> & {
  /** Names a starting value that `options` may not hold. */
  selectedLabel?: string;
}): ReactElement {
  const [picked, setPicked] = useState<Option<Value>>();
  const chosen = [...source.options, picked].find(
    option => option?.value === value,
  );
  return (
    <FilterChip
      label={label}
      summary={
        value === undefined ? undefined : (chosen?.label ?? selectedLabel)
      }
      onClear={() => onChange(undefined)}>
      {close => (
        <OptionSheet
          {...source}
          title={label}
          chosen={[value]}
          onPick={option => {
            setPicked(option);
            onChange(option.value);
          }}
          onClose={close}
        />
      )}
    </FilterChip>
  );
}

export function MultiChoiceFilter<Value extends OptionValue>({
  label,
  value,
  onChange,
  ...source
}: Props<Value, readonly Value[], Value[]>): ReactElement {
  const first = source.options.find(option => option.value === value[0]);
  const others = value.length > 1 ? ` +${value.length - 1}` : '';
  return (
    <FilterChip
      label={label}
      summary={value.length > 0 ? (first?.label ?? label) + others : undefined}
      onClear={() => onChange([])}>
      {close => (
        <OptionSheet
          {...source}
          many
          title={label}
          chosen={value}
          onPick={option => onChange(toggleValue(value, option.value))}
          onClose={close}
        />
      )}
    </FilterChip>
  );
}
