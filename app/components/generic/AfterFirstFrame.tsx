import {type ReactNode, useDeferredValue} from 'react';

/** Renders its children in the background, so that they hold up no frame or tap. */
export function AfterFirstFrame({
  placeholder = null,
  children,
}: {
  placeholder?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return useDeferredValue(true, false) ? children : placeholder;
}
