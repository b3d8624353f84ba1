import {type FieldValues, get} from 'react-hook-form';
import type {z} from 'zod';
import {type Problem, problemOf, UNKEYED} from './problems';

export type Checked<Output> =
  {ok: true; values: Output} | {ok: false; problems: Map<string, Problem>};

const BLANKS: readonly unknown[] = [null, undefined, ''];

function withValue(
  parent: unknown,
  [step, ...rest]: readonly PropertyKey[],
  value: unknown,
): unknown {
  if (step === undefined) {
    return value;
  }
  const copy = Object.assign(Array.isArray(parent) ? [] : {}, parent);
  Reflect.set(copy, step, withValue(Reflect.get(copy, step), rest, value));
  return copy;
}

/**
 * An empty field is passed on as whichever blank its schema takes, so that one
 * schema serves the API and the form. If it takes none, the field is required.
 */
export function checkValues<Schema extends z.ZodType>(
  schema: Schema,
  entered: FieldValues,
): Checked<z.output<Schema>> {
  const refusesBlank = (issue: z.core.$ZodIssue): boolean =>
    issue.code !== 'custom' &&
    issue.message !== 'required' &&
    issue.path.length > 0 &&
    BLANKS.includes(get(entered, issue.path.join('.')));
  const parse = (input: unknown): z.ZodSafeParseResult<z.output<Schema>> =>
    schema.safeParse(input, {error: () => UNKEYED});

  let input: unknown = entered;
  let result = parse(input);
  for (const blank of BLANKS) {
    const refused = result.error?.issues.filter(refusesBlank) ?? [];
    if (refused.length > 0) {
      input = refused.reduce(
        (values, issue) => withValue(values, issue.path, blank),
        input,
      );
      result = parse(input);
    }
  }
  if (result.success) {
    return {ok: true, values: result.data};
  }

  const problems = new Map<string, Problem>();
  for (const issue of result.error.issues) {
    const path = issue.path.join('.');
    if (!problems.has(path)) {
      problems.set(
        path,
        refusesBlank(issue) ? {key: 'required'} : problemOf(issue),
      );
    }
  }
  return {ok: false, problems};
}
