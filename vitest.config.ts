import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // In mobile/test, .test.tsx files render the app under jest-expo; .test.ts files need no React Native.
    include: ['{backend,backoffice,content,dev,mobile,packages/*}/test/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 180_000,
  },
});
