const TYPED_TIME =
  /^(\d\d?)(?:[:.hu]?([0-5]\d)(?::[0-5]\d)?)?(?:([ap])\.?(?:m\.?)?|(h|uhr|uur|u))?$/;

/** `HH:mm` for "2:30 pm", "2pm", "14.30", "14h30" or "1430". An hour alone could be half typed. */
export function readTime(typed: string): string | undefined {
  const compact = typed.toLowerCase().replace(/\s/g, '');
  const [, hours, minutes, half, unit] = TYPED_TIME.exec(compact) ?? [];
  const hour = Number(hours);
  const exists = half ? hour >= 1 && hour <= 12 : hour <= 23;
  if (!exists || !(minutes ?? half ?? unit)) {
    return undefined;
  }
  const ofDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return `${String(ofDay).padStart(2, '0')}:${minutes ?? '00'}`;
}
