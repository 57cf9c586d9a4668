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
  },
});

const quietVariants = ['detail', 'small', 'caption'];

export function Text({
  variant = 'body',
  tone = quietVariants.includes(variant) ? 'muted' : 'foreground',
  className,
  ...props
}: TextProps & VariantProps<typeof textStyle>): ReactNode {
  return (
    <PlainText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      maxFontSizeMultiplier={2}
      className={textStyle({ variant, tone, className })}
      {...props}
    />
  );
}
