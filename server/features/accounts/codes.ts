import {digest} from '../../adapters/secrets';

/** A code is the same in any case, with or without its dashes and spaces. */
export function codeDigest(code: string): string {
  return digest(
    code
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[^A-Z\d]/g, ''),
  );
}
