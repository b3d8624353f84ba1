/** After `absent` and `failed`, the account's password is asked for. */
export type UnlockOutcome = 'unlocked' | 'cancelled' | 'absent' | 'failed';

export interface DeviceLock {
  ask(
    account: {id: string; email: string},
    words: {title: string; cancel: string},
  ): Promise<UnlockOutcome>;
}
