import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { Button } from './Button';
import { useQuestion } from './confirm';
import { Text } from './Text';

export function QuestionDialog(): ReactNode {
  const question = useQuestion((state) => state.current);
  if (!question) return null;
  const { title, message, options, cancelLabel = 'Cancel', answer } = question;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(null)}
    >
      <ScrollView
        className="bg-black/70"
        contentContainerClassName="grow items-center justify-center px-6 py-16"
      >
        <View className="w-full max-w-100 gap-2 rounded-[28px] border border-border bg-overlay p-6">
          <Text variant="heading">{title}</Text>
          {message !== undefined && <Text tone="muted">{message}</Text>}
          <View className="gap-2 pt-4">
            {options.map(({ value, label, variant }) => (
              <Button key={value} label={label} variant={variant} onPress={() => answer(value)} />
            ))}
            <Button label={cancelLabel} variant="secondary" onPress={() => answer(null)} />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}
