/** Only a web page has a language to declare. */
export const setPageLanguage: (language: string) => void = () => {};
