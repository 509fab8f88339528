// Usage: node run-module.js FILE [ARGUMENT...]
// tsx would load phone/ as CommonJS, and with it a second copy of Firebase. Vite loads it as ESM.
import path from 'node:path';
import { createServer } from 'vite';

const [modulePath] = process.argv.splice(2, 1);
const server = await createServer({
  configFile: false,
  logLevel: 'error',
  optimizeDeps: { noDiscovery: true },
  server: { middlewareMode: true, ws: false, hmr: false, watch: null },
});
try {
  await server.environments.ssr.runner.import(path.resolve(modulePath));
} finally {
  await server.close();
}
