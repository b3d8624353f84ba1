import type {ReactElement} from 'react';

export function AccountReminders(): ReactElement | null {
  return null;
}
