/**
 * The rule that keeps both texts when a note or a reflection is edited in two places.
 *
 * A version counts the saves that a text contains from each opening of an editor. Comparing two
 * versions tells a later edit from a replay and from a rival, in whatever order they arrive.
 */
export type TextVersion = Record<string, number>;

export interface VersionedText {
  body: string;
  version: TextVersion;
}

export type EditOutcome<Stored> =
  /** A stored text already contains this edit. */
  | { kind: 'replay'; stored: Stored }
  /** The edit was written on top of this text, and takes its place. */
  | { kind: 'replace'; stored: Stored }
  /** The edit was written without sight of the stored texts, if there are any, and goes beside them. */
  | { kind: 'add' };

/** The version of the next save. `editorId` is random, and new each time an editor opens. */
export function nextVersion(version: TextVersion, editorId: string): TextVersion {
  return { ...version, [editorId]: (version[editorId] ?? 0) + 1 };
}

export function includesVersion(later: TextVersion, earlier: TextVersion): boolean {
  return Object.entries(earlier).every(([editorId, saves]) => (later[editorId] ?? 0) >= saves);
}

/** The version of a text that was put together from all of these. */
export function combineVersions(versions: TextVersion[]): TextVersion {
  const combined: TextVersion = {};
  for (const [editorId, saves] of versions.flatMap((version) => Object.entries(version))) {
    combined[editorId] = Math.max(combined[editorId] ?? 0, saves);
  }
  return combined;
}

/** Decides where an edit goes. `texts` is the original followed by any copies kept from earlier clashes. */
export function placeEdit<Stored extends VersionedText>(
  texts: Stored[],
  edit: VersionedText,
): EditOutcome<Stored> {
  const containing = texts.find((text) => includesVersion(text.version, edit.version));
  if (containing) return { kind: 'replay', stored: containing };
  const continued = texts.find((text) => includesVersion(edit.version, text.version));
  return continued ? { kind: 'replace', stored: continued } : { kind: 'add' };
}
