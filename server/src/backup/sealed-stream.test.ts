import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { BLOCK_BYTES, seal, unseal } from './sealed-stream';

const KEY = 'the key that seals';
const sealed = (content: Buffer) => buffer(seal(Readable.from([content]), [KEY]));
const opened = (file: Buffer, keys = [KEY]) =>
  buffer(unseal(Readable.from([file.subarray(0, 7), file.subarray(7)]), keys));

test.each([0, 1, BLOCK_BYTES - 1, BLOCK_BYTES, BLOCK_BYTES + 1, 2 * BLOCK_BYTES])(
  '%i bytes come back',
  async (size) => {
    const content = randomBytes(size);
    expect((await opened(await sealed(content))).equals(content)).toBe(true);
  },
);

test('an earlier key still opens it, and a wrong one is named', async () => {
  const file = await sealed(Buffer.from('slept well'));
  expect(file.includes('slept well')).toBe(false);
  expect(String(await opened(file, ['a newer key', KEY]))).toBe('slept well');
  await expect(opened(file, ['another key'])).rejects.toThrow('SECRET_KEY is not the key');
});

test('a changed, shortened, lengthened or reordered file is refused', async () => {
  const file = await sealed(randomBytes(3 * BLOCK_BYTES));
  const block = BLOCK_BYTES + 16;
  const header = file.length - 3 * block;
  const part = (index: number) => file.subarray(header + index * block, header + (index + 1) * block);
  const changed = Buffer.from(file);
  changed[header + block + 5]! ^= 1;

  for (const damaged of [
    changed,
    file.subarray(0, header - 1),
    file.subarray(0, header),
    file.subarray(0, header + 2 * block),
    file.subarray(0, -1),
    Buffer.concat([file, Buffer.of(0)]),
    Buffer.concat([file.subarray(0, header), part(1), part(0), part(2)]),
  ]) {
    await expect(opened(damaged)).rejects.toThrow('damaged or incomplete');
  }
});

test('another kind of file, and a later format, each say so', async () => {
  await expect(opened(Buffer.from('name,email\n'))).rejects.toThrow('not a Hypnotherapy Practice backup');
  const file = await sealed(Buffer.of(1));
  file['HYPNO-BACKUP'.length] = 2;
  await expect(opened(file)).rejects.toThrow('format 2, from a later release');
});
