type Values = Record<string, unknown>;

const isBlank = (value: unknown): boolean =>
  (value ?? '') === '' || value === false;

/** Forms and replies spell "nothing" in several ways, and order keys freely. */
function canonical(value: unknown): string {
  if (isBlank(value)) {
    return '';
  }
  return typeof value === 'object'
    ? `{${Object.entries(value as Values)
        .filter(([, inner]) => !isBlank(inner))
        .map(([key, inner]) => `${key}:${canonical(inner)}`)
        .sort()
        .join()}}`
    : JSON.stringify(value);
}

/**
 * Keeps what this editor changed and takes the rest from the newer version.
 * `clashes` are the fields that both changed, each in their own way.
 */
export function mergeEdits<Entry extends Values>(
  started: Entry,
  mine: Entry,
  theirs: Entry,
): {merged: Entry; clashes: string[]} {
  const differ = (a: Entry, b: Entry, key: string): boolean =>
    canonical(a[key]) !== canonical(b[key]);
  const edited = Object.keys(mine).filter(key => differ(started, mine, key));
  return {
    merged: {
      ...theirs,
      ...Object.fromEntries(edited.map(key => [key, mine[key]])),
    },
    clashes: edited.filter(
      key => differ(started, theirs, key) && differ(mine, theirs, key),
    ),
  };
}
