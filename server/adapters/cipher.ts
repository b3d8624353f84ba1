import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';

/** `owner` binds sealed bytes to their row, so they open nowhere else. */
export interface Cipher {
  seal(plain: Buffer, owner: string): Buffer;
  open(sealed: Buffer, owner: string): Buffer;
}

const ALGORITHM = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

export function createCipher(key: Buffer): Cipher {
  return {
    seal(plain, owner) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv(ALGORITHM, key, iv);
      cipher.setAAD(Buffer.from(owner));
      const body = [cipher.update(plain), cipher.final()];
      return Buffer.concat([iv, cipher.getAuthTag(), ...body]);
    },
    open(sealed, owner) {
      const bodyStart = IV_BYTES + TAG_BYTES;
      const iv = sealed.subarray(0, IV_BYTES);
      const decipher = createDecipheriv(ALGORITHM, key, iv);
      decipher.setAAD(Buffer.from(owner));
      decipher.setAuthTag(sealed.subarray(IV_BYTES, bodyStart));
      const body = decipher.update(sealed.subarray(bodyStart));
      return Buffer.concat([body, decipher.final()]);
    },
  };
}
