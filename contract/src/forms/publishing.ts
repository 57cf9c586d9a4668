import type { FormField, FormTemplate } from './templates';

export function fieldProblem(field: FormField, pageCount: number | null): string | null {
  const options = field.options ?? [];
  if (!field.label.trim()) return 'needs a label';
  if (field.type === 'choice' && options.length === 0) return 'needs something to choose from';
  if (options.some((option) => !option.trim())) return 'has an empty choice';
  if (new Set(options).size < options.length) return 'has the same choice twice';
  if (pageCount !== null && field.page > pageCount)
    return `is on page ${field.page}, which the PDF does not have`;
  return null;
}

/** Why a draft cannot be shown to clients yet, if it cannot. */
export function publishingProblem(draft: Pick<FormTemplate, 'fields' | 'pageCount'>): string | null {
  if (draft.fields.length === 0) return 'Add at least one field before publishing.';
  for (const [index, field] of draft.fields.entries()) {
    const problem = fieldProblem(field, draft.pageCount);
    if (problem) return `Field ${index + 1} ${problem}.`;
  }
  return null;
}
