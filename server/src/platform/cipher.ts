import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const ID_BYTES = 6;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const BODY_START = ID_BYTES + NONCE_BYTES;

/** AES-256-GCM. A value is its key's id, a nonce, the ciphertext and the tag; as text, in base64url. */
export interface Cipher {
  /** The current key's id comes first. */
  keyIds: string[];
  encrypt(text: string): string;
  decrypt(sealed: string): string;
  encryptBytes(bytes: Uint8Array): Buffer;
  decryptBytes(sealed: Buffer): Buffer;
  /** A keyed digest, for secrets too short to survive a plain hash. */
  digest(text: string): string;
}

function derive(secret: string, purpose: string, bytes: number): Buffer {
  return Buffer.from(hkdfSync('sha256', secret, 'hypnotherapy-practice', purpose, bytes));
}

export function createCipher(secrets: string[]): Cipher {
  const keys = secrets.map((secret) => ({
    id: derive(secret, 'id', ID_BYTES),
    encryption: derive(secret, 'encryption', 32),
    digest: derive(secret, 'digest', 32),
  }));
  const [current] = keys;
  if (!current) throw new Error('A cipher needs a key.');

  const encryptBytes = (bytes: Uint8Array): Buffer => {
    const nonce = randomBytes(NONCE_BYTES);
    const aes = createCipheriv('aes-256-gcm', current.encryption, nonce);
    return Buffer.concat([current.id, nonce, aes.update(bytes), aes.final(), aes.getAuthTag()]);
  };

  const decryptBytes = (sealed: Buffer): Buffer => {
    const key = keys.find(({ id }) => id.equals(sealed.subarray(0, ID_BYTES)));
    if (!key) throw new Error('This value was encrypted with a key that SECRET_KEY does not hold.');
    const nonce = sealed.subarray(ID_BYTES, BODY_START);
    const aes = createDecipheriv('aes-256-gcm', key.encryption, nonce, { authTagLength: TAG_BYTES });
    aes.setAuthTag(sealed.subarray(-TAG_BYTES));
    return Buffer.concat([aes.update(sealed.subarray(BODY_START, -TAG_BYTES)), aes.final()]);
  };

  return {
    keyIds: keys.map(({ id }) => id.toString('hex')),
    encryptBytes,
    decryptBytes,
    encrypt: (text) => encryptBytes(Buffer.from(text)).toString('base64url'),
    decrypt: (sealed) => decryptBytes(Buffer.from(sealed, 'base64url')).toString(),
    digest: (text) => createHmac('sha256', current.digest).update(text).digest('hex'),
  };
}
