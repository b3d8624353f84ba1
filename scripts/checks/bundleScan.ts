// Searches a release bundle, libraries included, for what a phone can't or mustn't do.
import {SourceMap, type SourceMapPayload} from 'node:module';

const MISSING_ON_HERMES =
  /\.toSorted\(|(?:Object|Map)\.groupBy|Array\.fromAsync|(?<![\w.])structuredClone\(|\bTextDecoder\b|(?<![\w.])Buffer\.|\bcrypto\b|Intl\.(?:DisplayNames|DurationFormat|ListFormat|Locale|RelativeTimeFormat|Segmenter|supportedValuesOf)|\.format(?:ToParts|Range)|\b(?:dateStyle|timeStyle|notation|signDisplay|unitDisplay):|new URL\(|URL\.(?:canParse|parse)\b|new URLSearchParams/g;

const ADDRESS = /(?<=["'`](?:http|ws)s?:\/\/)[a-z\d-]+(?:\.[a-z\d-]+)+/g;

/** By library, or by file for our own code. */
type Findings = Record<string, string[]>;

function find(pattern: RegExp, code: string, map: SourceMapPayload): Findings {
  const sources = new SourceMap(map);
  const found: Findings = {};
  code.split('\n').forEach((line, number) => {
    if (/^\s*(\/\/|\/?\*)/.test(line)) return;
    for (const {0: text, index} of line.matchAll(pattern)) {
      const entry = sources.findEntry(number, index);
      const file = 'originalSource' in entry ? entry.originalSource : '';
      const owner =
        /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(file)?.[1] ??
        file.replace(/.*\/(app|domain)\//, '$1/');
      found[owner] = [...new Set([...(found[owner] ?? []), text])].sort();
    }
  });
  return found;
}

/** React Native's URL and URLSearchParams count too: they are only partly there. */
export const findMissingFeatures = (
  code: string,
  map: SourceMapPayload,
): Findings => find(MISSING_ON_HERMES, code, map);

export const findHosts = (code: string, map: SourceMapPayload): Findings =>
  find(ADDRESS, code, map);
