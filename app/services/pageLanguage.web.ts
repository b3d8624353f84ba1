import type * as Native from './pageLanguage';

export const setPageLanguage: typeof Native.setPageLanguage = language => {
  document.documentElement.lang = language;
};
