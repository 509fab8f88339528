import tailwindcss from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
import { parseBackendConfig } from './src/services/backend-config.ts';

/** Fails the build on a missing or invalid setting, which would otherwise ship as a blank page. */
function validateSettings(): Plugin {
  return {
    name: 'validate-settings',
    configResolved(config) {
      parseBackendConfig(config.env);
    },
  };
}

export default defineConfig({
  plugins: [validateSettings(), react(), tailwindcss()],
  build: { sourcemap: true },
});
