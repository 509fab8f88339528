import { copyFile, mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { bundleFunctions } from './bundle';

const workspaceDirectory = path.resolve(import.meta.dirname, '..');
const outputDirectory = path.join(workspaceDirectory, 'dist');

const files = await bundleFunctions(path.join(workspaceDirectory, 'src/index.ts'), outputDirectory);
await rm(outputDirectory, { recursive: true, force: true });
await mkdir(outputDirectory);
for (const file of files) await writeFile(file.path, file.text);

// The Firebase CLI reads .env and .env.<project id> from the directory that it deploys.
for (const fileName of await readdir(workspaceDirectory)) {
  if (!fileName.startsWith('.env') || fileName === '.env.example') continue;
  await copyFile(path.join(workspaceDirectory, fileName), path.join(outputDirectory, fileName));
}
