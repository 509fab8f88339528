import path from 'node:path';
import type { Ports } from './addresses';

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../..');

/** Each base port has its own directory, so the tests can run beside `npm run dev`. */
export function getRuntimePath(ports: Ports, ...segments: string[]): string {
  return path.join(REPOSITORY_ROOT, 'tmp', String(ports.hub), ...segments);
}
