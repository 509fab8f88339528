import { renderConsole } from './render-console';
import { initializeBackend } from './services/backend';
import { parseBackendConfig } from './services/backend-config';

initializeBackend(parseBackendConfig(import.meta.env));
renderConsole();
