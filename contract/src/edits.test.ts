import fc from 'fast-check';
import { expect, it } from 'vitest';
import { combineVersions, nextVersion, placeEdit, type VersionedText } from './edits';

const save = (from: VersionedText, editorId: string, body: string) => ({
  body,
  version: nextVersion(from.version, editorId),
});

function receive(edits: VersionedText[]) {
  return edits.reduce<VersionedText[]>((texts, edit) => {
    const outcome = placeEdit(texts, edit);
    if (outcome.kind === 'add') return [...texts, edit];
    return texts.map((text) => (outcome.kind === 'replace' && text === outcome.stored ? edit : text));
  }, []);
}

const first = save({ body: '', version: {} }, 'phone', 'Slept well');
const onPhone = save(first, 'phone', 'Slept well, woke early');
const onTablet = save(first, 'tablet', 'Slept well for once');
const onTabletAgain = save(onTablet, 'tablet', 'Slept well for once!');

it('replaces a text with an edit made on top of it, on any device', () => {
  expect(receive([first, onTablet, onTabletAgain])).toEqual([onTabletAgain]);
});

it('keeps each device’s last text, in whatever order and however often the saves arrive', () => {
  const saves = [first, onPhone, onTablet, onTabletAgain];
  fc.assert(
    fc.property(fc.shuffledSubarray([...saves, ...saves], { minLength: 8 }), (arrivals) => {
      expect(new Set(receive(arrivals))).toEqual(new Set([onPhone, onTabletAgain]));
    }),
    { seed: 1 },
  );
});

it('lets a text combined from both stand for either', () => {
  const both = { body: 'both', version: combineVersions([onPhone.version, onTabletAgain.version]) };
  expect(receive([both, onPhone, onTabletAgain])).toEqual([both]);
});
