import { expect, it } from 'vitest';
import { entryInEditor, journalEntries, type ReflectionWrite } from './entries';

const at = '2027-01-06T10:00:00.000Z';
const saved = {
  id: 'old',
  body: 'Saved',
  version: { phone: 2 },
  shared: true,
  copyOfId: null,
  createdAt: '2027-01-05T10:00:00.000Z',
};
const queued = (write: object, refusal: string | null = null) => ({
  key: 'key',
  refusal,
  payload: { id: 'old', clientProfileId: 'sam', ...write } as ReflectionWrite,
});

it('shows a reflection written offline first, private and waiting', () => {
  const written = queued({
    action: 'edit',
    id: 'new',
    body: 'Offline',
    version: { phone: 1 },
    writtenAt: at,
  });
  expect(journalEntries([saved], [written])).toMatchObject([
    { body: 'Offline', shared: false, waiting: true },
    saved,
  ]);
});

it('does not let an older unsent edit hide a newer saved text', () => {
  const older = queued({ action: 'edit', body: 'Sav', version: { phone: 1 }, writtenAt: at });
  expect(journalEntries([saved], [older])).toMatchObject([{ body: 'Saved' }]);
});

it('says that an unsharing has not acted yet, and does not show a refused sharing as done', () => {
  expect(journalEntries([saved], [queued({ action: 'share', shared: false })])).toMatchObject([
    { shared: false, stillVisible: true },
  ]);
  expect(
    journalEntries([{ ...saved, shared: false }], [queued({ action: 'share', shared: true }, 'No.')]),
  ).toMatchObject([{ shared: false, refused: { reason: 'No.' } }]);
});

it('leaves out what is deleted', () => {
  expect(journalEntries([saved], [queued({ action: 'delete' })])).toEqual([]);
});

it('moves only the editor whose text became a copy', () => {
  const copy = { ...saved, id: 'copy', copyOfId: 'old', version: { phone: 1, tablet: 1 } };
  expect(entryInEditor([copy, saved], 'old', 'tablet')).toBe(copy);
  expect(entryInEditor([copy, saved], 'old', 'phone')).toBe(saved);
});
