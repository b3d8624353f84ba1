import {fromByteArray, toByteArray} from 'base64-js';
import {accountPrefix, localStore} from '../localStore';
import type {DeviceLock} from './deviceLock.types';

const ES256 = -7;
const RS256 = -257;
const FLAGS_BYTE = 32;
const USER_VERIFIED = 0b100;

/**
 * A browser reports a deleted passkey just as it does a cancelled prompt. So
 * after this many in a row the password is offered, and a new passkey made.
 */
const MAX_REFUSALS = 2;
let refusals = 0;

const challenge = (): BufferSource =>
  crypto.getRandomValues(new Uint8Array(32));

async function enrol(
  {id, email}: {id: string; email: string},
  storageKey: string,
): Promise<ArrayBuffer> {
  const {rawId, response} = (await navigator.credentials.create({
    publicKey: {
      challenge: challenge(),
      rp: {name: location.hostname},
      user: {id: new TextEncoder().encode(id), name: email, displayName: email},
      pubKeyCredParams: [ES256, RS256].map(alg => ({type: 'public-key', alg})),
      authenticatorSelection: {
        authenticatorAttachment: 'platform',
        residentKey: 'discouraged',
        userVerification: 'required',
      },
    },
  })) as PublicKeyCredential;
  await localStore.write(storageKey, fromByteArray(new Uint8Array(rawId)));
  return (response as AuthenticatorAttestationResponse).getAuthenticatorData();
}

async function verify(credentialId: string): Promise<ArrayBuffer> {
  const id = new Uint8Array(toByteArray(credentialId));
  const {response} = (await navigator.credentials.get({
    publicKey: {
      challenge: challenge(),
      allowCredentials: [{type: 'public-key', id, transports: ['internal']}],
      userVerification: 'required',
    },
  })) as PublicKeyCredential;
  return (response as AuthenticatorAssertionResponse).authenticatorData;
}

/** A tab is visible before it has the focus, and can't prompt without it. */
async function untilFocused(): Promise<void> {
  if (!document.hasFocus()) {
    await new Promise(resolve =>
      addEventListener('focus', resolve, {once: true}),
    );
  }
}

export const deviceLock: DeviceLock = {
  async ask(account) {
    const storageKey = `${accountPrefix(account.id)}wallet-passkey`;
    try {
      if (
        !(await window.PublicKeyCredential?.isUserVerifyingPlatformAuthenticatorAvailable())
      ) {
        return 'absent';
      }
      if (refusals >= MAX_REFUSALS) {
        refusals = 0;
        await localStore.remove(storageKey);
        return 'failed';
      }
      const credentialId = await localStore.read<string>(storageKey);
      await untilFocused();
      const proof = await (credentialId
        ? verify(credentialId)
        : enrol(account, storageKey));
      refusals = 0;
      const flags = new DataView(proof).getUint8(FLAGS_BYTE);
      // eslint-disable-next-line no-bitwise -- WebAuthn packs its flags in a byte.
      return flags & USER_VERIFIED ? 'unlocked' : 'failed';
    } catch (error) {
      if ((error as Error).name !== 'NotAllowedError') {
        return 'failed';
      }
      refusals += 1;
      return 'cancelled';
    }
  },
};
