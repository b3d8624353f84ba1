const randomHex = (): string => Math.floor(Math.random() * 16).toString(16);

/**
 * A version 7 UUID: unique, but not secret. Hermes has no `crypto`, so the
 * time guards against two devices drawing the same random numbers.
 */
export function randomId(): string {
  const time = Date.now().toString(16).padStart(12, '0');
  const rest = '7xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, randomHex);
  return `${time.slice(0, 8)}-${time.slice(8)}-${rest}`;
}
