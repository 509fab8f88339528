import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

const LOCK_FILE_PATH = path.resolve(import.meta.dirname, '../../package-lock.json');

/** The deployed package has no lock file, so it names the exact versions that the tests use. */
async function readLockedDependencies() {
  const { packages } = JSON.parse(await readFile(LOCK_FILE_PATH, 'utf8')) as {
    packages: Record<string, { version: string }>;
  };
  const entries = Object.keys(manifest.dependencies).map((name) => {
    const locked = packages[`functions/node_modules/${name}`] ?? packages[`node_modules/${name}`];
    if (!locked) throw new Error(`${name} is missing from package-lock.json. Run npm install.`);
    return [name, locked.version] as const;
  });
  return Object.fromEntries(entries);
}

/** Returns the files of a deployable package: `domain/` is inlined and dependencies are external. */
export async function bundleFunctions(
  entryPath: string,
  outputDirectory: string,
): Promise<{ path: string; text: string }[]> {
  const { outputFiles } = await build({
    entryPoints: { index: entryPath },
    absWorkingDir: path.resolve(import.meta.dirname, '..'),
    outdir: outputDirectory,
    bundle: true,
    // Without it, the dependencies of a dynamically imported module load at every cold start.
    splitting: true,
    platform: 'node',
    format: 'esm',
    // `@glazeday/domain` is a devDependency, because no registry has it.
    external: Object.keys(manifest.dependencies),
    sourcemap: true,
    write: false,
  });
  const deployedManifest = {
    name: 'glazeday-functions',
    private: true,
    type: 'module',
    main: 'index.js',
    engines: { node: '22' },
    dependencies: await readLockedDependencies(),
  };
  const manifestFile = {
    path: path.join(outputDirectory, 'package.json'),
    text: JSON.stringify(deployedManifest, null, 2),
  };
  return [manifestFile, ...outputFiles];
}
