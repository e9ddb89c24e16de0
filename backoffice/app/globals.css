@import 'tailwindcss';
@import '@fontsource-variable/inter';

@theme {
  --font-sans: 'Inter Variable', system-ui, sans-serif;
  --color-*: initial;
  --color-page: #f7f2eb;
  --color-card: #ffffff;
  --color-hairline: #ede4d8;
  --color-edge: #9e8972;
  --color-ink: #1a1a1a;
  --color-quiet: #786352;
  --color-accent: #ff6d00;
  --color-on-accent: #1a1a1a;
  --color-accent-text: #ac4900;
  --color-accent-tint: #fff1e6;
  --color-good: #2b752f;
  --color-good-tint: #e4f0d8;
  --color-bad: #c52828;
  --color-bad-tint: #fbe6e3;
  --color-warn: #7f5600;
  --color-warn-tint: #fcefc7;
  --color-travel: #0054fe;
  --color-travel-tint: #f0f7ff;
  --color-route: #0054fe;
  --color-rock: #e9b98c;
  --color-rock-cap: #8a5a3c;
  --color-lilac: #e8e4f8;
  --color-sky: #d7eaf8;
  --color-sage: #e4f0d8;
  --color-rose: #f5e0ec;
  --color-peach: #ffe8d6;
  --shadow-raised: 0 10px 30px rgb(26 26 26 / 0.08);
}

@layer base {
  :root {
    color-scheme: light dark;
    scroll-padding-block: 8rem;
  }

  @media (prefers-color-scheme: dark) {
    :root {
      --color-page: #17130f;
      --color-card: #231d17;
      --color-hairline: #3a3128;
      --color-edge: #857463;
      --color-ink: #f5eee5;
      --color-quiet: #bba795;
      --color-accent: #ff8a33;
      --color-accent-text: #ff9f57;
      --color-accent-tint: #3a2412;
      --color-good: #7fcb85;
      --color-good-tint: #25321e;
      --color-bad: #ff8f85;
      --color-bad-tint: #3f1d1a;
      --color-warn: #f2c14e;
      --color-warn-tint: #382c10;
      --color-travel: #8ab4ff;
      --color-travel-tint: #18263b;
      --color-lilac: #2c2842;
      --color-sky: #1c2f3e;
      --color-sage: #25321e;
      --color-rose: #3a2431;
      --color-peach: #402817;
      --color-rock: #231710;
      --color-rock-cap: #6b452e;
    }
  }

  body {
    @apply bg-page text-sm wrap-break-word text-ink antialiased;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2 outline-accent-text;
  }

  button:enabled,
  summary {
    @apply cursor-pointer;
  }

  fieldset {
    @apply min-w-0;
  }
}

@layer components {
  .page-width {
    @apply mx-auto w-full max-w-[1180px] px-5;
  }

  .panel {
    @apply rounded-2xl border border-hairline bg-card;
  }

  .control {
    @apply block min-h-11 w-full min-w-0 rounded-xl border border-edge bg-card px-3.5 py-2.5 text-[15px] -outline-offset-1 aria-invalid:border-bad aria-invalid:ring-1 aria-invalid:ring-bad;
  }

  select.control {
    @apply appearance-none truncate bg-size-[18px] bg-position-[right_12px_center] bg-no-repeat pe-9;
    background-image: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='%239e8972' stroke-width='2.5' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='m6 9 6 6 6-6'/%3E%3C/svg%3E");
  }

  .with-side-column {
    @apply grid grid-cols-1 items-start gap-5 lg:grid-cols-[minmax(0,1fr)_340px];
  }

  .shows-inner-focus {
    @apply has-focus-visible:outline-2 has-focus-visible:outline-offset-2 has-focus-visible:outline-accent-text;
  }
}
