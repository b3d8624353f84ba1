import {readdirSync} from 'node:fs';
import {messageKind} from '@dive/domain/models/inbox';
import {DECLINE_REASONS} from '@dive/domain/models/payment';
import {REFUSAL_STATUS} from '@dive/domain/models/refusal';
import {describe, expect, test} from 'vitest';
import {LANGUAGES} from '../../app/translation/resources';
import {en} from '../../app/translation/resources/en';
import type {Texts} from '../../app/translation/resources/mergeTexts';
import {keyUseTest, productNodes, validationKeys} from './sources';
import {flatten, withoutPluralForm} from './texts';

const english = new Map(flatten(en));
const englishKeys = new Set([...english.keys()].map(withoutPluralForm));

const placeholders = (text = '') =>
  (text.match(/{{.*?}}|<\/?\w+>/g) ?? []).sort().join();

async function areaKeys(language: string) {
  const areas = readdirSync(`app/translation/resources/${language}`)
    .filter(file => file !== 'index.ts')
    .map(async file => {
      const area: Record<string, Texts> = await import(
        /* @vite-ignore */ `${process.cwd()}/app/translation/resources/${language}/${file}`
      );
      return Object.values(area).flatMap(texts => flatten(texts));
    });
  return (await Promise.all(areas)).flat().map(([key]) => key);
}

describe.each(Object.entries(LANGUAGES))('%s', (language, {load}) => {
  test('has the keys of English, and no others', async () => {
    const keys = new Set(await areaKeys(language));
    expect({
      missing: [...english.keys()].filter(key => !keys.has(key)),
      extra: [...keys].filter(key => !english.has(key)),
    }).toEqual({missing: [], extra: []});
  });

  test('defines each key in one file, and loads every file', async () => {
    const keys = await areaKeys(language);
    const loaded = new Map(flatten(await load()));
    expect(keys.filter((key, at) => keys.indexOf(key) !== at)).toEqual([]);
    expect(keys.filter(key => !loaded.get(key))).toEqual([]);
  });

  test('keeps every placeholder', async () => {
    const differing = flatten(await load()).filter(
      ([key, text]) =>
        english.has(key) &&
        placeholders(text) !== placeholders(english.get(key)),
    );
    expect(differing).toEqual([]);
  });

  test('has every plural form that its rules need', async () => {
    const texts = new Map(flatten(await load()));
    const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
    const needed = [...english.keys()]
      .filter(key => key !== withoutPluralForm(key))
      .flatMap(key =>
        pluralCategories.map(form => `${withoutPluralForm(key)}_${form}`),
      );
    expect(needed.filter(key => !texts.has(key))).toEqual([]);
  });
});

describe('the code and the texts', () => {
  const nodes = productNodes();

  test.each([
    ['refusals', Object.keys(REFUSAL_STATUS)],
    ['messages', messageKind.options],
    ['checkout.declines', DECLINE_REASONS],
    ['validation', validationKeys(nodes)],
  ])('every code under %s has a text', (group, codes) => {
    expect(codes.length).toBeGreaterThan(0);
    expect(codes.filter(code => !englishKeys.has(`${group}.${code}`))).toEqual(
      [],
    );
  });

  test('every text is used', () => {
    const isUsed = keyUseTest(nodes);
    expect([...englishKeys].filter(key => !isUsed(key))).toEqual([]);
  });
});
