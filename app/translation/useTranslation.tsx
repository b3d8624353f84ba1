import type {TFunction} from 'i18next';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
} from 'react';
import {useTranslation as useLibraryTranslation} from 'react-i18next';
import {i18n} from '.';

type Translation = {t: TFunction; i18n: typeof i18n};

const TranslationContext = createContext<Translation>({t: i18n.t, i18n});

/** The library's hook copies the i18next instance for each caller, so it is called once. */
export function TranslationProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <TranslationContext value={useLibraryTranslation()}>
      {children}
    </TranslationContext>
  );
}

export function useTranslation(): Translation {
  return useContext(TranslationContext);
}
