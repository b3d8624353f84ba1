import {useEffect} from 'react';
import {Platform} from 'react-native';

// As in a web form, Enter in a field presses its form's button, unless that is
// absent or disabled. A form is known by its `control`.
const formOfHandler = new WeakMap<object, object>();
const buttonOfForm = new WeakMap<object, () => void>();

export function markAsSubmit<Handler extends object>(
  control: object,
  handler: Handler,
): Handler {
  formOfHandler.set(handler, control);
  return handler;
}

export function usePressOnEnter(
  handler: object,
  press: (() => void) | undefined,
): void {
  const control = formOfHandler.get(handler);
  useEffect(() => {
    if (!control || !press) {
      return undefined;
    }
    buttonOfForm.set(control, press);
    return () => {
      buttonOfForm.delete(control);
    };
  }, [control, press]);
}

/** A phone's return key only puts the keyboard away. */
export function submitOnEnter(control: object): (() => void) | undefined {
  return Platform.OS === 'web'
    ? () => buttonOfForm.get(control)?.()
    : undefined;
}
