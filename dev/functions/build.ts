import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { bundleFunctions } from '../../functions/scripts/bundle';
import type { Ports } from '../environment/addresses';
import { getRuntimePath } from '../environment/paths';

/** Leaves an unchanged bundle untouched, because every write makes the emulator reload. */
export async function buildDevFunctions(ports: Ports): Promise<{ hasChanged: boolean }> {
  const outputDirectory = getRuntimePath(ports, 'functions');
  await mkdir(outputDirectory, { recursive: true });

  let hasChanged = false;
  const files = await bundleFunctions(path.join(import.meta.dirname, 'index.ts'), outputDirectory);
  for (const file of files) {
    if (existsSync(file.path) && (await readFile(file.path, 'utf8')) === file.text) continue;
    await writeFile(file.path, file.text);
    hasChanged = true;
  }
  return { hasChanged };
}
