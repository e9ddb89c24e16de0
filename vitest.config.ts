import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 180_000,
    projects: [
      // In mobile/test, .test.tsx files render the app under jest-expo; .test.ts files need no React Native.
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{backend,backoffice,content,dev,mobile,packages/*}/test/**/*.test.ts'],
        },
      },
      // After the others, since bundling takes every core.
      { extends: true, test: { name: 'phones', include: ['test/*.test.ts'], sequence: { groupOrder: 1 } } },
    ],
  },
});
