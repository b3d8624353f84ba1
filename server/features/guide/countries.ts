import countries from 'i18n-iso-countries';

const LANGUAGES = ['en', 'de', 'fr', 'it', 'nl', 'es'];

export function countryNames(code: string): string[] {
  const names = LANGUAGES.flatMap(
    language => countries.getName(code, language, {select: 'all'}) ?? [],
  );
  return [...new Set(names)];
}
