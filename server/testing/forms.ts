import type { FormField } from '@hypno/contract/forms/templates';
import type { Caller } from './caller';

export const consentFields: FormField[] = [
  { key: 'name', label: 'Full name', type: 'text', required: true, page: 1 },
  { key: 'signature', label: 'Signature', type: 'signature', required: true, page: 1 },
];

export const consentAnswers = { name: 'Sam Okafor', signature: { typedName: 'Sam Okafor' } };

/** By default a consent that each client must sign once. */
export async function publishForm(admin: Caller, draft: Record<string, unknown> = {}) {
  const { id } = await admin.post('/form-templates', { title: 'Consent to hypnotherapy' });
  await admin.patch(`/form-templates/${id}`, { fields: consentFields, ...draft });
  return admin.post(`/form-templates/${id}/publish`, {});
}
