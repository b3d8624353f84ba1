import {readTime} from '@dive/domain/rules/typedTime';
import {type ReactElement, useState} from 'react';
import {useFormat} from '../../../services/format/useFormat';
import {TextBox} from './TextField';
import type {Editable, Typed} from './useField';

/** Unreadable text is reported as it stands, which every schema refuses. */
export function TimeBox({
  value,
  onChange,
  onBlur,
  label,
  hint,
  error,
  inputRef,
  onEnter,
}: Editable<string> & Typed): ReactElement {
  const format = useFormat();
  const [typed, setTyped] = useState<string>();
  return (
    <TextBox
      {...{label, hint, error, inputRef, onEnter}}
      maxLength={16}
      value={typed ?? format.time(readTime(value ?? '')) ?? value}
      onChange={text => {
        setTyped(text);
        onChange(readTime(text) ?? (text.trim() || null));
      }}
      onBlur={() => {
        setTyped(undefined);
        onBlur?.();
      }}
    />
  );
}
