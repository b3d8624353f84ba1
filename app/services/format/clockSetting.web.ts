import type * as Native from './clockSetting';

/** CLDR's 12-hour regions with many speakers of English or Spanish. */
const TWELVE_HOURS =
  /^(en$|(en|es)-(419|AE|AR|AU|BO|BS|CA|CL|CO|CR|CU|DO|EC|FJ|GH|GT|HK|HN|IN|JM|MX|MY|NI|NZ|PA|PE|PG|PH|PK|PR|PY|SG|SV|TT|US|UY|VE)\b)/;

/** A browser tells only its locale. Asking Intl would slow the launch. */
export const uses12Hours: typeof Native.uses12Hours = () =>
  TWELVE_HOURS.test(navigator.language);
