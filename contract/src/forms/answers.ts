import type { FormAnswer, FormAnswers, Signature } from './submissions';
import type { FormField } from './templates';

/** On the signature grid. Anything shorter is a finger resting on the pad. */
const SHORTEST_STROKE = 12;

const DATE_PARTS = {
  day: { least: 1, most: 31, error: 'Enter a day from 1 to 31.' },
  month: { least: 1, most: 12, error: 'Enter a month from 1 to 12.' },
  year: { least: 1000, most: 9999, error: 'Enter a year with four digits.' },
};

const WHEN_MISSING: Record<FormField['type'], string> = {
  text: 'This answer is needed.',
  date: 'This date is needed.',
  checkbox: 'This needs to be ticked.',
  choice: 'Choose an answer.',
  signature: 'Sign here, or type your name.',
};

/** Keys come from PDFs, and can be any word, "constructor" too. */
export function answerTo(field: FormField, answers: FormAnswers): FormAnswer | undefined {
  return Object.hasOwn(answers, field.key) ? answers[field.key] : undefined;
}

export function isSignature(answer: FormAnswer | undefined): answer is Signature {
  return typeof answer === 'object' && !Array.isArray(answer);
}

export function offersOptions(field: FormField): boolean {
  return field.type === 'choice' || (field.type === 'checkbox' && Boolean(field.options?.length));
}

export function isBlank(answer: FormAnswer): boolean {
  if (typeof answer === 'string') return /^[\s\u200B-\u200F\u2060]*$/.test(answer);
  if (typeof answer === 'boolean') return !answer;
  if (Array.isArray(answer)) return answer.length === 0;
  if ('typedName' in answer) return isBlank(answer.typedName);
  return !answer.strokes.some(
    ([start, ...rest]) =>
      start && rest.some(({ x, y }) => Math.hypot(x - start.x, y - start.y) >= SHORTEST_STROKE),
  );
}

function isRealDate(text: string): boolean {
  const noon = new Date(`${text}T12:00:00Z`);
  // Date turns 30 February into a day in March, so the day must survive the round trip.
  return (
    /^[1-9]\d{3}-\d\d-\d\d$/.test(text) &&
    !Number.isNaN(noon.getTime()) &&
    noon.toISOString().startsWith(text)
  );
}

function dateError({ datePart }: FormField, answer: FormAnswer): string | null {
  const text = typeof answer === 'string' ? answer.trim() : '';
  if (!datePart) return isRealDate(text) ? null : 'That is not a real date.';
  const { least, most, error } = DATE_PARTS[datePart];
  return /^\d+$/.test(text) && Number(text) >= least && Number(text) <= most ? null : error;
}

function answerError(field: FormField, answer: FormAnswer | undefined): string | null {
  if (answer === undefined || isBlank(answer)) {
    return field.required ? WHEN_MISSING[offersOptions(field) ? 'choice' : field.type] : null;
  }
  if (offersOptions(field)) {
    const chosen: FormAnswer[] = field.multiple && Array.isArray(answer) ? answer : [answer];
    const listed = chosen.every((option) => typeof option === 'string' && field.options?.includes(option));
    return listed ? null : 'Choose from the answers that are listed.';
  }
  if (field.type === 'date') return dateError(field, answer);
  if (field.type === 'signature') return isSignature(answer) ? null : WHEN_MISSING.signature;
  if (field.type === 'checkbox') return answer === true ? null : 'Tick the box or leave it empty.';
  return typeof answer === 'string' ? null : 'Answer this in words.';
}

/** What keeps these answers from being submitted, in the form's order. */
export function answerErrors(fields: FormField[], answers: FormAnswers): Map<FormField, string> {
  return new Map(
    fields.flatMap((field) => {
      const error = answerError(field, answerTo(field, answers));
      return error ? [[field, error] as const] : [];
    }),
  );
}

/** What a submission keeps: nothing blank, and nothing that the form did not ask. */
export function givenAnswers(fields: FormField[], answers: FormAnswers): FormAnswers {
  return Object.fromEntries(
    fields.flatMap((field) => {
      const answer = answerTo(field, answers);
      if (answer === undefined || isBlank(answer)) return [];
      return [[field.key, field.type === 'date' && typeof answer === 'string' ? answer.trim() : answer]];
    }),
  );
}

export function answerInWords(answer: FormAnswer): string {
  if (typeof answer === 'string') return answer;
  if (typeof answer === 'boolean') return answer ? 'Yes' : 'No';
  return Array.isArray(answer) ? answer.join(', ') : 'Signed';
}
