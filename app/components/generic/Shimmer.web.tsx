import type {ReactElement} from 'react';

/** The shimmer needs a native mask, so a browser shows the shapes at rest. */
export function Shimmer({children}: {children: ReactElement}): ReactElement {
  return children;
}
