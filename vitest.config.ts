import { fileURLToPath } from 'node:url';
import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

const TEST_TIMEOUT_MS = 120_000;
const POLL_TIMEOUT_MS = 30_000;

function defineTestProject(name: string): TestProjectInlineConfiguration {
  return { extends: true, test: { name, include: [`test/${name}/**/*.test.ts`] } };
}

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  test: {
    testTimeout: TEST_TIMEOUT_MS,
    hookTimeout: TEST_TIMEOUT_MS,
    expect: { poll: { timeout: POLL_TIMEOUT_MS } },
    setupFiles: ['test/support/seed-property-tests.ts'],
    projects: ['unit', 'functions', 'rules', 'conformance'].map(defineTestProject),
  },
});
