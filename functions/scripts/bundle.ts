import path from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

/** Returns the files of a deployable package: `domain/` is inlined and dependencies are external. */
export async function bundleFunctions(
  entryPath: string,
  outputDirectory: string,
): Promise<{ path: string; text: string }[]> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    absWorkingDir: path.resolve(import.meta.dirname, '..'),
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    format: 'esm',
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
    dependencies: manifest.dependencies,
  };
  const manifestFile = {
    path: path.join(outputDirectory, 'package.json'),
    text: JSON.stringify(deployedManifest, null, 2),
  };
  return [manifestFile, ...outputFiles];
}
