import type {Texts} from './mergeTexts';

/**
 * French, Italian and Spanish have a `many` form for whole millions. It reads
 * like `other` after digits, but i18next would fall back to English without it.
 */
export function withManyForms(texts: Texts): Texts {
  const completed: Texts = {};
  for (const [key, value] of Object.entries(texts)) {
    completed[key] = typeof value === 'string' ? value : withManyForms(value);
    if (key.endsWith('_other')) {
      completed[key.replace(/other$/, 'many')] = value;
    }
  }
  return completed;
}
