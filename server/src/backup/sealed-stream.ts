// A backup file is a header, then blocks sealed with AES-256-GCM. A block's nonce holds its position and
// whether it is the last, so blocks cannot be changed, reordered or cut off unnoticed.
import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { SetupError } from '../platform/refusal';

const FORMAT_VERSION = 1;

const MAGIC = Buffer.from('HYPNO-BACKUP');
const SALT_BYTES = 32;
const KEY_CHECK_BYTES = 16;
const SALT_AT = MAGIC.length + 1;
const HEADER_BYTES = SALT_AT + SALT_BYTES + KEY_CHECK_BYTES;
const TAG_BYTES = 16;
export const BLOCK_BYTES = 256 * 1024;

const DAMAGED = 'This backup is damaged or incomplete. Use another copy of it, or an earlier backup.';

function deriveKeys(secretKey: string, salt: Buffer): { key: Buffer; keyCheck: Buffer } {
  const derived = Buffer.from(hkdfSync('sha256', secretKey, salt, 'backup', 32 + KEY_CHECK_BYTES));
  return { key: derived.subarray(0, 32), keyCheck: derived.subarray(32) };
}

function nonce(position: number, last: boolean): Buffer {
  const bytes = Buffer.alloc(12);
  bytes.writeUInt32BE(position);
  bytes.writeUInt8(Number(last), 11);
  return bytes;
}

/** Cuts a stream into one piece of `firstSize` bytes, pieces of `size`, and a last that may be shorter. */
async function* pieces(
  source: AsyncIterable<Buffer>,
  size: number,
  firstSize = size,
): AsyncGenerator<{ bytes: Buffer; last: boolean }> {
  let held = Buffer.alloc(0);
  let wanted = firstSize;
  for await (const chunk of source) {
    held = Buffer.concat([held, chunk]);
    while (held.length > wanted) {
      yield { bytes: held.subarray(0, wanted), last: false };
      held = held.subarray(wanted);
      wanted = size;
    }
  }
  yield { bytes: held, last: true };
}

export async function* seal(source: AsyncIterable<Buffer>, secretKeys: string[]): AsyncGenerator<Buffer> {
  const salt = randomBytes(SALT_BYTES);
  const { key, keyCheck } = deriveKeys(String(secretKeys[0]), salt);
  yield Buffer.concat([MAGIC, Buffer.of(FORMAT_VERSION), salt, keyCheck]);

  let position = 0;
  for await (const { bytes, last } of pieces(source, BLOCK_BYTES)) {
    const cipher = createCipheriv('aes-256-gcm', key, nonce(position++, last));
    yield Buffer.concat([cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
  }
}

export async function* unseal(source: AsyncIterable<Buffer>, secretKeys: string[]): AsyncGenerator<Buffer> {
  let key: Buffer | undefined;
  let position = 0;
  for await (const { bytes, last } of pieces(source, BLOCK_BYTES + TAG_BYTES, HEADER_BYTES)) {
    if (key) {
      yield openBlock(bytes, key, nonce(position++, last));
    } else {
      key = readHeader(bytes, secretKeys);
      if (last) throw new SetupError(DAMAGED);
    }
  }
}

function readHeader(header: Buffer, secretKeys: string[]): Buffer {
  if (!header.subarray(0, MAGIC.length).equals(MAGIC)) {
    throw new SetupError('This file is not a Hypnotherapy Practice backup.');
  }
  if (header.length < HEADER_BYTES) throw new SetupError(DAMAGED);
  const version = header.readUInt8(MAGIC.length);
  if (version > FORMAT_VERSION) {
    throw new SetupError(`This backup has format ${version}, from a later release. Upgrade, then restore it.`);
  }
  const salt = header.subarray(SALT_AT, SALT_AT + SALT_BYTES);
  const fitting = secretKeys
    .map((secretKey) => deriveKeys(secretKey, salt))
    .find(({ keyCheck }) => keyCheck.equals(header.subarray(-KEY_CHECK_BYTES)));
  if (!fitting) throw new SetupError('SECRET_KEY is not the key that this backup was made with.');
  return fitting.key;
}

function openBlock(block: Buffer, key: Buffer, blockNonce: Buffer): Buffer {
  try {
    const decipher = createDecipheriv('aes-256-gcm', key, blockNonce, { authTagLength: TAG_BYTES });
    decipher.setAuthTag(block.subarray(-TAG_BYTES));
    return Buffer.concat([decipher.update(block.subarray(0, -TAG_BYTES)), decipher.final()]);
  } catch {
    throw new SetupError(DAMAGED);
  }
}
