import {pbkdf2Async} from '@noble/hashes/pbkdf2.js';
import {sha256} from '@noble/hashes/sha2.js';

/** Few, because Hermes interprets them. The keystore's key guards the result. */
const ROUNDS = 10_000;

export function stretchPassword(
  password: string,
  salt: string,
): Promise<Uint8Array> {
  return pbkdf2Async(sha256, password, salt, {c: ROUNDS});
}
