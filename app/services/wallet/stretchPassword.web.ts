const ROUNDS = 600_000;

export async function stretchPassword(
  password: string,
  salt: string,
): Promise<Uint8Array> {
  const encoder = new TextEncoder();
  const key = await crypto.subtle.importKey(
    'raw',
    encoder.encode(password),
    'PBKDF2',
    false,
    ['deriveBits'],
  );
  const bits = await crypto.subtle.deriveBits(
    {
      name: 'PBKDF2',
      hash: 'SHA-256',
      salt: encoder.encode(salt),
      iterations: ROUNDS,
    },
    key,
    256,
  );
  return new Uint8Array(bits);
}
