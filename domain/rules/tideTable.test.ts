import {expect, test} from 'vitest';
import {readTideTable, writeTideTable} from './tideTable';

const constituents = [
  {name: 'M2', amplitude: 1.557, phase: 10.6},
  {name: 'SA', amplitude: 0.07, phase: 274.5},
];

test.each([
  writeTideTable(constituents),
  'M2,1.557,10.6\r\nSa,0.07,274.5\r\n',
  'M2, 1.557, 10.6\n\n  sa, .07, 274.5',
  'Name\tAmplitude\tPhase\nM2\t1,557\t10,6\nSA\t0,07\t274,5',
  'M2;1,557;10,6\nSA;0,07;274,5',
])('%j is read as the clean table', pasted => {
  expect(readTideTable(pasted)).toEqual({ok: true, constituents});
});

test.each([
  ['X9 1 2', 'name'],
  ['S2 1', 'figures'],
  ['S2 1 2 30', 'figures'],
  ['m2 1 2', 'repeated'],
])('%j is refused with its line', (second, problem) => {
  expect(readTideTable(`M2 1 2\n${second}`)).toEqual({
    ok: false,
    problem,
    line: 2,
  });
});
