import type {Texts} from '../../app/translation/resources/mergeTexts';

/** Each text under its dotted key. */
export function flatten(texts: Texts, prefix = ''): [string, string][] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );
}

export function withoutPluralForm(key: string): string {
  return key.replace(/_(zero|one|many|other)$/, '');
}
