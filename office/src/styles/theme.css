@import '@fontsource/ibm-plex-sans/400.css';
@import '@fontsource/ibm-plex-sans/500.css';
@import '@fontsource/ibm-plex-sans/600.css';
@import 'tailwindcss' source('..');

@theme {
  --font-sans: 'IBM Plex Sans', system-ui, sans-serif;

  --color-*: initial;
  --color-chrome: #0e1a1c;
  --color-chrome-raised: #1d2f32;
  --color-on-chrome: #ffffff;
  --color-on-chrome-muted: #b4c6c8;
  --color-accent: #7fdcd2;
  --color-ground: #edf1f2;
  --color-card: #ffffff;
  --color-line: #d5dddf;
  --color-line-strong: #74868a;
  --color-ink: #101c1e;
  --color-ink-muted: #4c5c60;
  --color-action: #0b6b6b;
  --color-action-pressed: #085252;
  --color-action-tint: #ddf1ef;
  --color-time: #854a00;
  --color-time-tint: #fdf0d5;
  --color-time-bright: #ffc861;
  --color-done: #17692f;
  --color-done-tint: #dff3e3;
  --color-danger: #b81f24;
  --color-danger-tint: #fde7e7;

  --spacing-sidebar: 14.75rem;
  --spacing-top-bar: 3.75rem;
  --spacing-board-name: 8.25rem;
}

@layer base {
  *,
  ::before,
  ::after {
    @apply border-line;
  }

  html {
    @apply scroll-pt-28;
  }

  body {
    @apply bg-ground text-sm wrap-break-word text-ink antialiased;
  }

  /* Keeps dialogs, which render outside the root, above every z-index inside it. */
  #root {
    @apply isolate;
  }

  :focus-visible {
    outline: 2px solid var(--focus-color, var(--color-action));
    outline-offset: 2px;
  }

  button:enabled,
  summary {
    @apply cursor-pointer;
  }
}

@utility surface-chrome {
  --focus-color: var(--color-accent);
  @apply bg-chrome text-on-chrome;
}

@utility surface-card {
  --focus-color: var(--color-action);
  @apply rounded-xl border bg-card text-ink;
}

@utility caps-label {
  @apply text-xs font-semibold tracking-wide text-ink-muted uppercase;
}

@utility text-link {
  @apply rounded-sm font-medium text-action underline decoration-action/40 underline-offset-2 hover:decoration-action;
}
