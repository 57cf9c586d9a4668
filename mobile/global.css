@import 'tailwindcss';
@import 'uniwind';
@import 'heroui-native/styles';

@theme {
  /* Spacing is fixed and only text is in rem, so that larger text does not widen the margins too. */
  --spacing: 4px;
  --text-xs: 0.8125rem;
  --text-sm: 0.9375rem;
  --text-base: 1.0625rem;
  --text-lg: 1.25rem;
  --text-xl: 1.375rem;
  --text-3xl: 1.75rem;
  --color-pressed: #334155;
  --color-info: #7dd3fc;
  --radius-card: 20px;
  --container-column: 640px;
  --field-radius: 12px;
  --field-border-width: 1px;
}

/* The kit reads these in JavaScript, where a browser hands it its own color-mix() unresolved. */
@theme static {
  --color-accent-hover: #aaa4fa;
  --color-default-hover: #334155;
  --color-danger-hover: #fa8f8f;
  --color-danger-soft-hover: #f8717133;
}

/* The app is always dark. src/ui/theme.ts repeats these colours for props that take no class. */
@layer theme {
  :root {
    @variant dark {
      --background: #111318;
      --foreground: #e0e0e6;
      --muted: #9a9ca8;
      --surface: #1a1d24;
      --surface-foreground: #e0e0e6;
      --surface-secondary: #1e2028;
      --surface-tertiary: #262a35;
      --overlay: #1e2028;
      --default: #2b303d;
      --default-foreground: #e0e0e6;
      --border: #2b303d;
      --separator: #2b303d;
      --accent: #968ff8;
      --accent-foreground: #0c0a20;
      --success: #4ade80;
      --warning: #fbbf24;
      --danger: #f87171;
      --danger-foreground: #0c0a20;
      --field-background: #1a1d24;
      --field-foreground: #e0e0e6;
      --field-border: #646a7d;
      --field-shadow: 0 0 0 0 transparent;
      --surface-shadow: 0 0 0 0 transparent;
    }
  }
}
