import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_PATTERN = /\.(m?js|hbc)$/;
/** Vite generates this chunk from no source file, and writes no map for it. */
const BUNDLER_RUNTIME_PATTERN = /^assets\/rolldown-runtime-[\w-]{8}\.js$/;
const FORBIDDEN_SOURCE_PATTERN = /^(dev|test)\/|@glazeday\/dev-|^(?!node_modules\/).*\.test\.tsx?$/;

export interface BuildOutput {
  directory: string;
  /** Must be among the sources, which proves that their paths were resolved correctly. */
  entry: string;
}

/** Metro's paths start with a slash at the repository root; others are relative to the map. */
function toRepositoryPath(root: string, mapPath: string, source: string) {
  if (source.startsWith('/') && !source.startsWith(`${root}/`)) return source.slice(1);
  const absolutePath = path.resolve(path.dirname(mapPath), source);
  return path.relative(root, absolutePath).replaceAll(path.sep, '/');
}

function readSources(root: string, bundlePath: string): string[] {
  const mapPath = path.join(root, `${bundlePath}.map`);
  if (!existsSync(mapPath)) return [];
  const { sources = [] } = JSON.parse(readFileSync(mapPath, 'utf8') || '{}');
  return sources.map((source) => toRepositoryPath(root, mapPath, source));
}

function listBundles(root: string, directory: string) {
  if (!existsSync(path.join(root, directory))) return [];
  return readdirSync(path.join(root, directory), { recursive: true, encoding: 'utf8' })
    .filter((fileName) => BUNDLE_PATTERN.test(fileName) && !BUNDLER_RUNTIME_PATTERN.test(fileName))
    .map((fileName) => `${directory}/${fileName}`);
}

export function checkBuildOutput(root: string, { directory, entry }: BuildOutput) {
  const errors: string[] = [];
  const sources = new Set<string>();
  for (const bundlePath of listBundles(root, directory)) {
    const bundleSources = readSources(root, bundlePath);
    if (bundleSources.length === 0) errors.push(`${bundlePath}: source map is missing or empty`);
    for (const source of bundleSources) {
      sources.add(source);
      if (FORBIDDEN_SOURCE_PATTERN.test(source)) errors.push(`${bundlePath}: contains ${source}`);
    }
  }
  if (!sources.has(entry)) errors.push(`${directory}: no source map lists ${entry}`);
  return { errors, sourceCount: sources.size };
}
