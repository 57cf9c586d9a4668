import { isSignature, offersOptions } from '@hypno/contract/forms/answers';
import type { FormAnswer } from '@hypno/contract/forms/submissions';
import type { FormField } from '@hypno/contract/forms/templates';
import { LONG_TEXT_CHARACTERS } from '@hypno/contract/limits';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChoiceChip } from '@/ui/Chip';
import { DateField } from '@/ui/DateField';
import { Field, FieldFrame, type FieldLabels } from '@/ui/Field';
import { CheckRow, ListGroup } from '@/ui/List';
import { SignatureField } from './SignatureField';

interface AnswerFieldProps {
  field: FormField;
  answer: FormAnswer | undefined;
  error: string | undefined;
  /** Shown under a signature. */
  signingAs: string;
  onChange: (answer: FormAnswer) => void;
}

const datePartHints = { day: 'Day, from 1 to 31', month: 'Month, from 1 to 12', year: 'Year, such as 1990' };

function Options({
  field,
  answer,
  onChange,
  ...labels
}: FieldLabels & Pick<AnswerFieldProps, 'field' | 'answer' | 'onChange'>): ReactNode {
  // A draft can outlive a choice that the practice has since removed.
  const chosen = (field.options ?? []).filter((option) => [answer].flat().includes(option));
  const toggle = (option: string): void => {
    const others = chosen.filter((other) => other !== option);
    if (field.multiple) onChange(chosen.includes(option) ? others : [...others, option]);
    else onChange(chosen.includes(option) && !field.required ? '' : option);
  };
  return (
    <FieldFrame {...labels} hint={field.multiple ? 'Choose all that apply.' : undefined}>
      <View role={field.multiple ? 'group' : 'radiogroup'} aria-label={labels.label} className="flex-row flex-wrap gap-2">
        {field.options?.map((option) => (
          <ChoiceChip key={option} label={option} multiple={field.multiple} selected={chosen.includes(option)} onPress={() => toggle(option)} className="min-w-20 rounded-3xl py-2" />
        ))}
      </View>
    </FieldFrame>
  );
}

export function AnswerField({ field, answer, error, signingAs, onChange }: AnswerFieldProps): ReactNode {
  const labels = { label: field.required ? `${field.label} *` : field.label, error };
  const text = typeof answer === 'string' ? answer : '';

  if (offersOptions(field)) return <Options {...labels} field={field} answer={answer} onChange={onChange} />;
  if (field.type === 'signature') {
    return (
      <SignatureField
        {...labels}
        hint={signingAs}
        signature={isSignature(answer) ? answer : undefined}
        onChange={onChange}
      />
    );
  }
  if (field.type === 'checkbox') {
    return (
      <FieldFrame {...labels} hideLabel>
        <ListGroup>
          <CheckRow title={labels.label} value={answer === true} onChange={onChange} />
        </ListGroup>
      </FieldFrame>
    );
  }
  if (field.type === 'date') {
    if (!field.datePart) return <DateField {...labels} value={text} onChange={onChange} />;
    return (
      <Field
        {...labels}
        hint={datePartHints[field.datePart]}
        inputMode="numeric"
        value={text}
        onChangeText={onChange}
      />
    );
  }
  return (
    <Field
      {...labels}
      multiline
      maxLength={LONG_TEXT_CHARACTERS}
      value={text}
      onChangeText={onChange}
      className="min-h-13 web:field-sizing-content"
    />
  );
}
