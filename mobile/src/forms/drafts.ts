import type { FormAnswers, FormDraft, FormToFill } from '@hypno/contract/forms/submissions';
import { useState } from 'react';
import { serverNow } from '@/api/clock';
import { defineWrite } from '@/api/pending-writes';
import { queryClient } from '@/api/query-client';
import { useAutosave } from '@/api/use-autosave';

/** The profile, and the form that is being filled in for it. */
export interface FormPath {
  id: string;
  templateId: string;
}

function cacheDraft(path: FormPath, draft: FormDraft): void {
  queryClient.setQueriesData<FormToFill>(
    { queryKey: ['get', '/clients/{id}/forms/{templateId}', { params: { path } }] },
    (form) => form && { ...form, draft: laterDraft(draft, form.draft) },
  );
}

function laterDraft(draft: FormDraft, other: FormDraft | null): FormDraft {
  return other && other.savedAt > draft.savedAt ? other : draft;
}

const draftWrites = defineWrite<{ path: FormPath; draft: FormDraft }>(
  'form draft',
  async ({ path, draft }, { client, inOpenPractice }) => {
    await client.PUT('/clients/{id}/forms/{templateId}/draft', { params: { path }, body: draft });
    if (inOpenPractice) cacheDraft(path, draft);
  },
);

export interface Draft {
  answers: FormAnswers;
  change(answers: FormAnswers): void;
  /** Why the server would not keep it. It is still on this device. */
  refusal: string | null;
  /** Once the form is submitted. */
  forget(): void;
}

/** Shows the latest saved answers, from this device or another, until the first change is made here. */
export function useFormDraft(path: FormPath, saved: FormDraft | null): Draft {
  const key = `${path.id}/${path.templateId}`;
  const unsent = draftWrites.usePending().find((write) => write.key === key);
  const [typed, setTyped] = useState<FormAnswers>();
  const autosave = useAutosave();
  const answers = typed ?? (unsent ? laterDraft(unsent.payload.draft, saved) : saved)?.answers ?? {};

  return {
    answers,
    refusal: unsent?.refusal ?? null,
    change(changed) {
      setTyped(changed);
      const draft = { answers: changed, savedAt: serverNow() };
      autosave.soon(() => draftWrites.enqueue({ path, draft }, { key }));
    },
    forget() {
      autosave.cancel();
      void draftWrites.discard(key);
      cacheDraft(path, { answers: {}, savedAt: serverNow() });
    },
  };
}
