import {en} from './en';
import type {Texts} from './mergeTexts';

interface LanguageEntry {
  /** The language's name for itself. */
  name: string;
  load: () => Promise<Texts>;
}

/** English is the fallback, so it is bundled. Load any other with `import()`. */
export const LANGUAGES = {
  en: {name: 'English', load: async () => en},
  de: {name: 'Deutsch', load: async () => (await import('./de')).de},
} satisfies Record<string, LanguageEntry>;

export type Language = keyof typeof LANGUAGES;
