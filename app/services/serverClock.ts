/** The Date header has whole seconds and takes time to arrive. */
const NOISE_MS = 2000;

let offsetMs = 0;

export function noteServerTime(dateHeader: string): void {
  const measured = Date.parse(dateHeader) - Date.now();
  if (Math.abs(measured - offsetMs) > NOISE_MS) {
    offsetMs = measured;
  }
}

/** Now, in epoch milliseconds, by the server's clock rather than the phone's. */
export function serverNow(): number {
  return Date.now() + offsetMs;
}
