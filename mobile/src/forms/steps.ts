import type { FormField, FormVersion } from '@hypno/contract/forms/templates';

export interface FormStep {
  page: number;
  fields: FormField[];
}

/** A form from a PDF has a step for every page, even one that is only there to be read. Any other has one step. */
export function formSteps({ fields, pageCount }: Pick<FormVersion, 'fields' | 'pageCount'>): FormStep[] {
  if (pageCount === null) return [{ page: 1, fields }];
  return Array.from({ length: pageCount }, (_, index) => ({
    page: index + 1,
    fields: fields.filter(({ page }) => page === index + 1),
  }));
}
