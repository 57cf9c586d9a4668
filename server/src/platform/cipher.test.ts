import { expect, test } from 'vitest';
import { createCipher } from './cipher';

const text = 'Ruhig, 静か 🌙';

test('text comes back exactly, and is sealed differently each time', () => {
  const cipher = createCipher(['one']);
  expect(cipher.decrypt(cipher.encrypt(text))).toBe(text);
  expect(cipher.decrypt(cipher.encrypt(''))).toBe('');
  expect(cipher.encrypt(text)).not.toBe(cipher.encrypt(text));
});

test('after a change of key the old one still opens its values, and cannot open new ones', () => {
  const [before, after] = [createCipher(['one']), createCipher(['two', 'one'])];
  expect(after.decrypt(before.encrypt(text))).toBe(text);
  expect(() => before.decrypt(after.encrypt(text))).toThrow(/SECRET_KEY/);
});

test('a changed value is refused', () => {
  const cipher = createCipher(['one']);
  const sealed = cipher.encryptBytes(Buffer.from(text));
  sealed[20] ^= 1;
  expect(() => cipher.decryptBytes(sealed)).toThrow(/authenticate/);
});
