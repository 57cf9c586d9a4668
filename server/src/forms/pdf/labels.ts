import { MAX_LABEL_LENGTH } from '@hypno/contract/forms/limits';

const UNLABELLED = 'Unlabelled field';

/** What Acrobat writes when it finds no words beside a field, and tooltips that give only a date's pattern. */
const SAYS_NOTHING = /^(undefined(_\d+)?|[dmy]{1,4}([-./ ][dmy]{1,4}){1,2})?$/i;

export function oneLine(text: string): string {
  return text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, MAX_LABEL_LENGTH)
    .toWellFormed();
}

/** "form[0].page1[0].firstName_2[0]" becomes "First name 2". */
function tidyName(name: string): string {
  const parts = name.split('.').map((part) => part.replace(/\[\d+\]$/, ''));
  // In a name written as a sentence, a full stop is punctuation and not a step in a hierarchy.
  const own = /\. /.test(name) ? name : (parts.findLast((part) => /\p{L}/u.test(part)) ?? '');
  const words = oneLine(
    own
      .replaceAll('_', ' ')
      .replace(
        /(\p{Ll})(\p{Lu})(?=\p{Ll})/gu,
        (_, last: string, first: string) => `${last} ${first.toLowerCase()}`,
      )
      .replace(/(\p{L}{2})(\d+)$/u, '$1 $2'),
  );
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function fieldLabel(name: string, tooltip: string | undefined): string {
  const given = oneLine(tooltip ?? '');
  if (!SAYS_NOTHING.test(given)) return given;
  return (SAYS_NOTHING.test(name) ? '' : tidyName(name)) || UNLABELLED;
}
