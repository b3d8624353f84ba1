import {en} from './en';
import type {Texts} from './mergeTexts';
import {withManyForms} from './withManyForms';

interface LanguageEntry {
  /** The language's name for itself. */
  name: string;
  load: () => Promise<Texts>;
}

/** English is the fallback, so it is bundled. Load any other with `import()`. */
export const LANGUAGES = {
  en: {name: 'English', load: async () => en},
  de: {name: 'Deutsch', load: async () => (await import('./de')).de},
  fr: {
    name: 'Français',
    load: async () => withManyForms((await import('./fr')).fr),
  },
  it: {
    name: 'Italiano',
    load: async () => withManyForms((await import('./it')).it),
  },
  nl: {name: 'Nederlands', load: async () => (await import('./nl')).nl},
  es: {
    name: 'Español',
    load: async () => withManyForms((await import('./es')).es),
  },
} satisfies Record<string, LanguageEntry>;

export type Language = keyof typeof LANGUAGES;
