import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChoiceChip } from '@/ui/Chip';
import { Text } from '@/ui/Text';

// Eleven targets do not fit a thumb on one line.
const ROWS = [
  [0, 1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];

export function RatingScale({ value, onChange }: { value: number | null; onChange: (rating: number) => void }): ReactNode {
  return (
    <View role="radiogroup" aria-label="Calm, from 0 to 10" className="items-center gap-2">
      {ROWS.map((row) => (
        <View key={row[0]} className="flex-row gap-1.5">
          {row.map((rating) => (
            <ChoiceChip
              key={rating}
              label={String(rating)}
              selected={rating === value}
              onPress={() => onChange(rating)}
              className={rating === value ? 'px-0' : 'bg-default px-0'}
            />
          ))}
        </View>
      ))}
      <Text variant="small" className="text-center">
        0 is not at all, 10 is completely
      </Text>
    </View>
  );
}
