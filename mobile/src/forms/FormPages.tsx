import { answerErrors, answerTo } from '@hypno/contract/forms/answers';
import type { FormToFill } from '@hypno/contract/forms/submissions';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useOnline } from '@/api/connection';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { PAGE_MARGIN } from '@/ui/theme';
import { AnswerField } from './AnswerField';
import { DocumentPage } from './DocumentPage';
import type { Draft } from './drafts';
import { formSteps } from './steps';
import { useSubmit } from './use-submit';

interface FormPagesProps {
  form: FormToFill;
  clientProfileId: string;
  draft: Draft;
  /** A new version was published while the form was open. */
  changed: boolean;
}

/** Pages can be turned freely, so that the whole document can be read before anything is answered. */
export function FormPages({ form, clientProfileId, draft, changed }: FormPagesProps): ReactNode {
  const [page, setPage] = useState(1);
  /** Each refused press of Submit lays the page out afresh, which brings its first error into view. */
  const [refusals, setRefusals] = useState(0);
  const seeking = useRef<string>(undefined);
  const scroller = useRef<ScrollView>(null);
  const online = useOnline();
  const { submit, busy } = useSubmit(form, clientProfileId, draft);

  const steps = formSteps(form);
  const fields = steps[page - 1]?.fields ?? [];
  const isLast = page === steps.length;
  const errors = answerErrors(form.fields, draft.answers);
  const signingAs = `Signing as ${form.signerName}${form.signsAsGuardian ? `, guardian of ${form.clientName}` : ''}`;

  const checkAndSubmit = (): void => {
    const step = steps.find((each) => each.fields.some((field) => errors.has(field)));
    if (!step) return submit();
    seeking.current = step.fields.find((field) => errors.has(field))?.key;
    setPage(step.page);
    setRefusals(refusals + 1);
  };

  const showIfSought = (key: string, top: number): void => {
    if (seeking.current !== key) return;
    seeking.current = undefined;
    scroller.current?.scrollTo({ y: top - PAGE_MARGIN, animated: false });
  };

  const footer = (
    <>
      {refusals > 0 && errors.size > 0 && (
        <Text variant="detail" tone="danger" className="text-center">
          {errors.size === 1 ? 'One answer needs' : `${errors.size} answers need`} another look.
        </Text>
      )}
      {isLast && !online && (
        <Text variant="detail" className="text-center">
          Your answers are saved on this device. Submitting needs a connection.
        </Text>
      )}
      <View className="flex-row gap-2">
        {page > 1 && <Button label="Previous" variant="secondary" onPress={() => setPage(page - 1)} />}
        {isLast ? (
          <Button label="Submit" className="flex-1" busy={busy} disabled={!online} onPress={checkAndSubmit} />
        ) : (
          <Button label="Next page" className="flex-1" onPress={() => setPage(page + 1)} />
        )}
      </View>
    </>
  );
  const subtitle = [
    form.signsAsGuardian && `For ${form.clientName}`,
    steps.length > 1 && `Page ${page} of ${steps.length}`,
  ];

  return (
    <Screen
      title={form.title}
      subtitle={subtitle.filter(Boolean).join(' · ') || undefined}
      scroll={false}
      footer={footer}
    >
      <ScrollView
        key={`${page}/${refusals}`}
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-5 px-4 pb-4 pt-2"
      >
        {changed && page === 1 && (
          <Notice
            tone="warning"
            message="The practice has just changed this form. Your answers are kept: please read it again."
          />
        )}
        {draft.refusal && <Notice tone="warning" title="Saved on this device only" message={draft.refusal} />}
        {page === 1 && form.introduction !== '' && <Text selectable>{form.introduction}</Text>}
        {form.sourcePdfKey && <DocumentPage pdfKey={form.sourcePdfKey} page={page} />}
        <Text variant="small" className="px-1">
          {fields.length === 0
            ? 'There is nothing to fill in on this page.'
            : `Your answers save as you go.${fields.some(({ required }) => required) ? ' Those marked * are needed.' : ''}`}
        </Text>
        {fields.map((field) => (
          <View key={field.key} onLayout={({ nativeEvent }) => showIfSought(field.key, nativeEvent.layout.y)}>
            <AnswerField
              field={field}
              answer={answerTo(field, draft.answers)}
              error={refusals > 0 ? errors.get(field) : undefined}
              signingAs={signingAs}
              onChange={(answer) => draft.change({ ...draft.answers, [field.key]: answer })}
            />
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}
