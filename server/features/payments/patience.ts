/** A diver's request ends after 15 s, so the gateway gets less. */
export const GATEWAY_PATIENCE_MS = 10_000;

/** Gives `undefined` after `ms`. The work carries on, and must not reject. */
export async function within<Result>(
  ms: number,
  work: Promise<Result>,
): Promise<Result | undefined> {
  let timer: NodeJS.Timeout | undefined;
  const late = new Promise<undefined>(resolve => {
    timer = setTimeout(() => resolve(undefined), ms);
  });
  return Promise.race([work, late]).finally(() => clearTimeout(timer));
}
