import {createHash} from 'node:crypto';

/** The same id on every start, so that a sample is inserted once. */
export function sampleId(...name: (string | number)[]): string {
  const hex = createHash('sha256').update(name.join('/')).digest('hex');
  return hex.replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );
}
