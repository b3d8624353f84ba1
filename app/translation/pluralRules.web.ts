// Browsers have Intl.PluralRules, so the polyfill stays out of their bundle.
export {};
