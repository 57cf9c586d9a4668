import type { ReactNode } from 'react';
import { Text as PlainText, type TextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

const textStyle = tv({
  variants: {
    variant: {
      title: 'text-3xl font-bold',
      heading: 'text-lg font-semibold',
      label: 'text-base font-semibold',
      body: 'text-base',
      detail: 'text-sm',
      small: 'text-xs',
      caption: 'text-xs font-semibold uppercase tracking-wide',
    },
    tone: {
      foreground: 'text-foreground',
      muted: 'text-muted',
      accent: 'text-accent',
      info: 'text-info',
      success: 'text-success',
      warning: 'text-warning',
      danger: 'text-danger',
    },
    /** For text in a fixed bar, which grows by a third at most so as to leave room for the content. */
    compact: { true: '' },
  },
  compoundVariants: [
    { compact: true, variant: 'title', class: 'web:text-[min(1.75rem,36px)]' },
    { compact: true, variant: 'heading', class: 'web:text-[min(1.25rem,26px)]' },
    { compact: true, variant: 'detail', class: 'web:text-[min(0.9375rem,20px)]' },
    { compact: true, variant: 'small', class: 'web:text-[min(0.8125rem,17px)]' },
  ],
});

const quietVariants = ['detail', 'small', 'caption'];

export function Text({
  variant = 'body',
  tone = quietVariants.includes(variant) ? 'muted' : 'foreground',
  compact,
  className,
  ...props
}: TextProps & VariantProps<typeof textStyle>): ReactNode {
  return (
    <PlainText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      maxFontSizeMultiplier={compact ? 1.3 : 2}
      className={textStyle({ variant, tone, compact, className })}
      {...props}
    />
  );
}
