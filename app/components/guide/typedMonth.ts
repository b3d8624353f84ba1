import {foldText} from '@dive/domain/rules/text';

/**
 * Reads "Where can I see mantas in May?" as "mantas" and month 5.
 * `fillers` are the words of such a question that name nothing.
 */
export function typedMonth(
  text: string,
  monthNames: string[],
  fillers: string,
): {q: string | undefined; month: number} | undefined {
  const words = foldText(text).split(' ');
  const names = monthNames.map(foldText);
  const named = names.find(name => words.includes(name));
  if (named === undefined) {
    return undefined;
  }
  const dropped = [named, ...foldText(fillers).split(' ')];
  const sought = words.filter(word => !dropped.includes(word)).join(' ');
  return {q: sought || undefined, month: names.indexOf(named) + 1};
}
