import {tideConstituent, type TideConstituent} from '../models/tide';
import {readNumber} from './numbers';

export type TideTable =
  | {ok: true; constituents: TideConstituent[]}
  | {ok: false; problem: 'name' | 'figures' | 'repeated'; line: number};

function cellsOf(line: string): string[] {
  const spaced = line.split(/,?[\s;]+/);
  return spaced.length > 1 ? spaced : line.split(',');
}

function figure(cell = ''): number {
  const number = readNumber(cell, 'decimals');
  return number.ok ? number.value : NaN;
}

/** Reads lines of name, amplitude and phase, as pasted from a table. */
export function readTideTable(pasted: string): TideTable {
  const constituents: TideConstituent[] = [];
  for (const [index, text] of pasted.split('\n').entries()) {
    const isHeading = constituents.length === 0 && /amplitude/i.test(text);
    if (text.trim() === '' || isHeading) {
      continue;
    }
    const line = index + 1;
    const [name, amplitude, phase, ...extra] = cellsOf(text.trim());
    const row = tideConstituent.safeParse({
      name,
      amplitude: figure(amplitude),
      phase: figure(phase),
    });
    if (!row.success || extra.length > 0) {
      const isUnknown = row.error?.issues[0]?.path[0] === 'name';
      return {ok: false, problem: isUnknown ? 'name' : 'figures', line};
    }
    if (constituents.some(other => other.name === row.data.name)) {
      return {ok: false, problem: 'repeated', line};
    }
    constituents.push(row.data);
  }
  return {ok: true, constituents};
}

export function writeTideTable(constituents: TideConstituent[]): string {
  return constituents
    .map(({name, amplitude, phase}) => `${name} ${amplitude} ${phase}`)
    .join('\n');
}
