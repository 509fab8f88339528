import { existsSync } from 'node:fs';
import { defineConfig } from 'vitest/config';

const SETTINGS_PATH = 'functions/.env';

if (existsSync(SETTINGS_PATH)) process.loadEnvFile(SETTINGS_PATH);

// Separate from `npm test`, because it writes to the company's real storage.
export default defineConfig({
  test: {
    include: ['test/media-store/*.contract.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
