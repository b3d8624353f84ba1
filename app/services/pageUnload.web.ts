import type * as Native from './pageUnload';

export const askBeforeUnload: typeof Native.askBeforeUnload = () => {
  const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};
