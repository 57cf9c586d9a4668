import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { RatingScale } from './RatingScale';

export function BeforeRating({ value, onChange }: { value: number | null; onChange: (rating: number | null) => void }): ReactNode {
  const [open, setOpen] = useState(false);
  const answer = (rating: number | null): void => {
    onChange(rating);
    setOpen(false);
  };
  return (
    <>
      <Button
        small
        variant="ghost"
        label={value === null ? 'How calm do you feel right now?' : `Calm right now: ${value} out of 10`}
        className="self-center"
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title="How calm do you feel?">
        <RatingScale value={value} onChange={answer} />
        <Button variant="ghost" label="Leave it blank" onPress={() => answer(null)} />
      </Sheet>
    </>
  );
}
