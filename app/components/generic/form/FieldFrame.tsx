import {type ReactElement, type ReactNode, useId} from 'react';
import {Platform} from 'react-native';
import {Stack} from '../Layout';
import {Text} from '../Text';
import {OnSkyContext} from '../tone';
import type {Labelled} from './useField';

interface Props extends Labelled {
  /** For a control that shows its label itself. */
  hideLabel?: boolean;
  /** Receives the props that tie the control to its hint or error. */
  children: (described: object) => ReactNode;
}

export function FieldFrame({
  label,
  hint,
  error,
  hideLabel,
  children,
}: Props): ReactElement {
  const noteId = useId();
  const note = error || hint;
  const described =
    Platform.OS === 'web'
      ? {
          'aria-describedby': note ? noteId : undefined,
          'aria-invalid': error ? true : undefined,
        }
      : {accessibilityHint: note};
  return (
    <Stack gap="xs">
      {!hideLabel && (
        <Text variant="label" tone="accent">
          {label}
        </Text>
      )}
      <OnSkyContext value={false}>{children(described)}</OnSkyContext>
      {note ? (
        <Text
          id={noteId}
          variant={error ? 'label' : 'small'}
          tone={error ? 'danger' : 'muted'}
          aria-live="polite">
          {note}
        </Text>
      ) : null}
    </Stack>
  );
}
