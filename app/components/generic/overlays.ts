import {createContext, useContext} from 'react';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export interface OverlayControls {
  confirm: (question: Question) => Promise<boolean>;
  answer: (confirmed: boolean) => void;
  toast: (message: string) => void;
  /** Returns the way to remove the host again. */
  addHost: (id: string) => () => void;
}

export interface OverlayState {
  question?: Question;
  message?: string;
  /** The topmost open sheet; none means the app's root. */
  host?: string;
}

export const OverlayControlsContext = createContext<OverlayControls | null>(
  null,
);
export const OverlayStateContext = createContext<OverlayState>({});

export function useOverlayControls(): OverlayControls {
  const controls = useContext(OverlayControlsContext);
  if (!controls) {
    throw new Error('Sheets, dialogs and toasts need an OverlayProvider');
  }
  return controls;
}
