export interface Texts {
  [key: string]: string | Texts;
}

type Merged<Parts extends Texts[]> = Parts extends [
  infer First,
  ...infer Rest extends Texts[],
]
  ? First & Merged<Rest>
  : unknown;

function mergePair(base: Texts, addition: Texts): Texts {
  const merged = {...base};
  for (const [key, value] of Object.entries(addition)) {
    const existing = merged[key];
    merged[key] =
      typeof existing === 'object' && typeof value === 'object'
        ? mergePair(existing, value)
        : value;
  }
  return merged;
}

/** Joins the areas' files, which share groups such as `refusals`. */
export function mergeTexts<Parts extends Texts[]>(
  ...parts: Parts
): Merged<Parts> {
  return parts.reduce(mergePair, {}) as Merged<Parts>;
}
