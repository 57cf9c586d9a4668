import type { FormField } from '@hypno/contract/forms/templates';

export const fieldTypeNames: Record<FormField['type'], string> = {
  text: 'Text',
  date: 'Date',
  checkbox: 'Tick box',
  choice: 'Choice',
  signature: 'Signature',
};

/** Puts the field last on its page, since clients fill a form in page by page. */
export function placeField(fields: FormField[], field: FormField): FormField[] {
  const others = fields.filter(({ key }) => key !== field.key);
  return others.toSpliced(others.findLastIndex(({ page }) => page <= field.page) + 1, 0, field);
}

export function replaceField(fields: FormField[], changed: FormField): FormField[] {
  const index = fields.findIndex(({ key }) => key === changed.key);
  return fields[index]?.page === changed.page ? fields.with(index, changed) : placeField(fields, changed);
}

/** Swaps a field with the one before or after it on the same page. */
export function moveField(fields: FormField[], field: FormField, step: -1 | 1): FormField[] {
  const onPage = fields.filter(({ page }) => page === field.page);
  const neighbour = onPage[onPage.indexOf(field) + step];
  if (!neighbour) return fields;
  return fields.with(fields.indexOf(field), neighbour).with(fields.indexOf(neighbour), field);
}

/** Drops what only the old type used. */
export function withType(field: FormField, type: FormField['type']): FormField {
  const { options, multiple, datePart, ...common } = field;
  return type === 'choice' ? { ...common, type, options } : { ...common, type };
}

/** How many fields a client could not tell from another on the same page. */
export function countLookalikes(fields: FormField[]): number {
  const names = fields.map(({ page, label }) => `${page} ${label}`);
  return names.filter((name) => names.indexOf(name) !== names.lastIndexOf(name)).length;
}

export function linesOf(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}
