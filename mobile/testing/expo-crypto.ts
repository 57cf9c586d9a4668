import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { Platform } from 'react-native';

export { randomUUID } from 'node:crypto';

const [NONCE_BYTES, TAG_BYTES] = [12, 16];

export class AESEncryptionKey {
  constructor(readonly secret: Buffer) {}
  static generate = async () => new AESEncryptionKey(randomBytes(32));
  static import = async (text: string, encoding: BufferEncoding) =>
    new AESEncryptionKey(Buffer.from(text, encoding));
  encoded = async (encoding: BufferEncoding) => this.secret.toString(encoding);
}

export class AESSealedData {
  constructor(readonly bytes: Buffer) {}
  static fromCombined(combined: string | Uint8Array) {
    if (typeof combined !== 'string') return new AESSealedData(Buffer.from(combined));
    if (Platform.OS === 'android') throw new Error('The Kotlin function takes a ByteArray.');
    return new AESSealedData(Buffer.from(combined, 'base64'));
  }
  combined = async (encoding: BufferEncoding) => this.bytes.toString(encoding);
}

export async function aesEncryptAsync(plain: Uint8Array, { secret }: AESEncryptionKey) {
  const nonce = randomBytes(NONCE_BYTES);
  const aes = createCipheriv('aes-256-gcm', secret, nonce);
  return new AESSealedData(Buffer.concat([nonce, aes.update(plain), aes.final(), aes.getAuthTag()]));
}

export async function aesDecryptAsync({ bytes }: AESSealedData, { secret }: AESEncryptionKey) {
  const aes = createDecipheriv('aes-256-gcm', secret, bytes.subarray(0, NONCE_BYTES));
  aes.setAuthTag(bytes.subarray(-TAG_BYTES));
  return Uint8Array.from(Buffer.concat([aes.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), aes.final()]));
}
