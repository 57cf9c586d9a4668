import type { Signature } from '@hypno/contract/forms/submissions';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/ui/Button';
import { Field, FieldFrame, type FieldLabels } from '@/ui/Field';
import { SignaturePad } from './SignaturePad';

interface SignatureFieldProps extends FieldLabels {
  signature: Signature | undefined;
  onChange: (signature: Signature) => void;
}

export function SignatureField({
  signature = { strokes: [] },
  onChange,
  ...labels
}: SignatureFieldProps): ReactNode {
  const clear = (): void => onChange({ strokes: [] });
  if ('typedName' in signature) {
    return (
      <View className="gap-1">
        <Field
          {...labels}
          placeholder="Type your full name"
          autoComplete="name"
          maxLength={200}
          value={signature.typedName}
          onChangeText={(typedName) => onChange({ typedName })}
          className="italic"
        />
        <Button small variant="ghost" label="Draw it instead" className="self-start px-1" onPress={clear} />
      </View>
    );
  }
  const { strokes } = signature;
  return (
    <View className="gap-1">
      <FieldFrame {...labels}>
        <SignaturePad
          label={labels.label}
          strokes={strokes}
          invalid={Boolean(labels.error)}
          onStroke={(stroke) => onChange({ strokes: [...strokes, stroke] })}
        />
      </FieldFrame>
      <View className="flex-row flex-wrap justify-between">
        <Button
          small
          variant="ghost"
          label="Type my name instead"
          className="px-1"
          onPress={() => onChange({ typedName: '' })}
        />
        {strokes.length > 0 && (
          <Button
            small
            variant="ghost"
            label="Clear"
            accessibilityLabel="Clear the signature"
            className="px-1"
            onPress={clear}
          />
        )}
      </View>
    </View>
  );
}
