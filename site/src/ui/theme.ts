import {
  colorsTuple,
  createTheme,
  type CSSVariablesResolver,
  defaultVariantColorsResolver,
  type VariantColorsResolver,
} from '@mantine/core';

const colors = {
  page: '#111318',
  card: '#1a1d24',
  raised: '#1e2028',
  pressed: '#334155',
  hairline: '#2b303d',
  text: '#e0e0e6',
  quiet: '#9a9ca8',
  onAccent: '#0c0a20',
};
const tones = { accent: '#968ff8', info: '#7dd3fc', good: '#4ade80', caution: '#fbbf24', danger: '#f87171' };
export type Tone = keyof typeof tones | 'quiet';

/** Each tone is one colour, with no shades: soft variants are that colour on a wash of itself. */
const variantColorResolver: VariantColorsResolver = (input) => {
  const tone = `var(--mantine-color-${input.color ?? 'accent'}-filled)`;
  const wash = (percent: number): string => `color-mix(in srgb, ${tone} ${percent}%, transparent)`;
  const standard = defaultVariantColorsResolver(input);
  if (input.variant === 'filled') {
    return { ...standard, color: colors.onAccent, hover: `color-mix(in srgb, ${tone} 85%, white)` };
  }
  if (input.variant === 'light') return { ...standard, color: tone, background: wash(12), hover: wash(18) };
  if (input.variant === 'subtle') return { ...standard, color: tone, hover: wash(12) };
  return standard;
};

const size = 'md';
const input = { size, radius: 'md' };

export const theme = createTheme({
  primaryColor: 'accent',
  autoContrast: true,
  black: colors.onAccent,
  respectReducedMotion: true,
  cursorType: 'pointer',
  variantColorResolver,
  colors: {
    ...Object.fromEntries(Object.entries(tones).map(([name, value]) => [name, colorsTuple(value)])),
    quiet: colorsTuple(colors.quiet),
    dark: [
      colors.text,
      colors.text,
      colors.quiet,
      colors.quiet,
      colors.pressed,
      colors.hairline,
      colors.raised,
      colors.page,
      colors.page,
      colors.page,
    ],
  },
  radius: { xs: '6px', sm: '8px', md: '12px', lg: '20px', xl: '28px' },
  defaultRadius: 'md',
  headings: { fontWeight: '700', sizes: { h1: { fontSize: '1.75rem' }, h2: { fontSize: '1.125rem' } } },
  components: {
    Button: { defaultProps: { size, radius: 'xl', h: 44 } },
    ActionIcon: { defaultProps: { size: 44, radius: 'xl', variant: 'subtle', color: 'quiet' } },
    Badge: { defaultProps: { variant: 'light', size: 'lg', tt: 'none', fw: 500, lts: 0 } },
    Alert: { defaultProps: { radius: 'lg' } },
    NavLink: { defaultProps: { color: 'accent', variant: 'light' } },
    Paper: { defaultProps: { radius: 'lg' } },
    Modal: {
      defaultProps: {
        radius: 'xl',
        padding: 'lg',
        centered: true,
        closeButtonProps: { 'aria-label': 'Close', size: 44 },
      },
    },
    Menu: { defaultProps: { position: 'bottom-end', withInitialFocusPlaceholder: false } },
    TextInput: { defaultProps: input },
    NumberInput: {
      defaultProps: { ...input, hideControls: true, allowDecimal: false, clampBehavior: 'none' },
    },
    Textarea: { defaultProps: { ...input, autosize: true, minRows: 3 } },
    NativeSelect: { defaultProps: input },
    Autocomplete: { defaultProps: input },
    Checkbox: { defaultProps: { size, radius: 'xs' } },
    Radio: { defaultProps: { size } },
    RadioGroup: { defaultProps: { size } },
    CheckboxGroup: { defaultProps: { size } },
    Switch: { defaultProps: { size, withThumbIndicator: false } },
  },
});

export const cssVariables: CSSVariablesResolver = () => ({
  variables: { '--card': colors.card, '--hairline': colors.hairline },
  light: {},
  dark: { '--mantine-color-error': tones.danger },
});
