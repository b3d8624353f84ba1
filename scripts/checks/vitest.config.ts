import {defineConfig} from 'vitest/config';

// These checks run real tools: a bundler, a compiler, an install from the registry.
const tenMinutes = 600_000;

export default defineConfig({
  test: {
    dir: import.meta.dirname,
    include: ['*.check.ts'],
    reporters: 'verbose',
    testTimeout: tenMinutes,
    hookTimeout: tenMinutes,
  },
});
