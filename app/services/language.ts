import {getLocales} from 'react-native-localize';
import {i18n} from '../translation';
import {type Language, LANGUAGES} from '../translation/resources';
import {localStore} from './localStore';
import {setPageLanguage} from './pageLanguage';

const SETTING = 'device/language';

const isLanguage = (code: unknown): code is Language =>
  typeof code === 'string' && Object.keys(LANGUAGES).includes(code);

/** Null follows the device. */
export async function readLanguageSetting(): Promise<Language | null> {
  const setting = await localStore.read(SETTING);
  return isLanguage(setting) ? setting : null;
}

async function showIn(setting: Language | null): Promise<void> {
  const locales = getLocales();
  const preferred = locales.map(locale => locale.languageCode);
  const language = setting ?? preferred.find(isLanguage) ?? 'en';
  const texts = await LANGUAGES[language].load();
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', texts);
  }
  // The texts come from the language alone; formats follow the region too.
  // The library calls Latin America "UN", which Intl would format as Spain.
  const region = locales[0]?.countryCode?.replace('UN', '419') ?? '';
  await i18n.changeLanguage(
    /^([A-Z]{2}|419)$/.test(region) ? `${language}-${region}` : language,
  );
  setPageLanguage(language);
}

export async function chooseLanguage(setting: Language | null): Promise<void> {
  await showIn(setting);
  await localStore.write(SETTING, setting);
}

/** Stays in English if the language can't be fetched. */
export async function restoreLanguage(): Promise<void> {
  try {
    await showIn(await readLanguageSetting());
  } catch (error) {
    console.warn('The language could not be loaded', error);
  }
}
