import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testMatch: '*.benchmark.ts',
  // A second browser would compete for the processor.
  workers: 1,
  timeout: 600_000,
});
