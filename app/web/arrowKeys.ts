const STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};
const MEMBER = '[role=radio], [role=tab]';
const GROUP = '[role=radiogroup], [role=tablist]';

/** React Native has no arrow keys, which browsers' radios and tabs answer to. */
export function moveWithinGroup(event: KeyboardEvent): void {
  const step = STEPS[event.key];
  const from = event.target;
  if (
    !step ||
    event.altKey ||
    event.metaKey ||
    !(from instanceof HTMLElement && from.matches(MEMBER))
  ) {
    return;
  }
  event.preventDefault();
  const group = from.closest(GROUP);
  const members = [...(group?.querySelectorAll<HTMLElement>(MEMBER) ?? [])];
  const next = members.at((members.indexOf(from) + step) % members.length);
  next?.focus();
  // Choosing a tab, or an option in a sheet, leads away: that waits for a press.
  if (next?.role === 'radio' && !next.closest('[role=dialog]')) {
    next.click();
  }
}
