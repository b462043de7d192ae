import { build, type Metafile } from 'esbuild';
import { dependencies } from '../package.json';

/** The packages that stay outside the bundle: all but the workspace's own. */
export const EXTERNAL_DEPENDENCIES = Object.fromEntries(
  Object.entries(dependencies).filter(([name]) => !name.startsWith('@tabimikan/')),
);

/** Bundles the working directory's src/index.ts to dist/index.js. */
export async function bundleFunctions(): Promise<Metafile> {
  const { metafile } = await build({
    entryPoints: ['src/index.ts'],
    outfile: 'dist/index.js',
    bundle: true,
    charset: 'utf8',
    external: Object.keys(EXTERNAL_DEPENDENCIES),
    format: 'cjs',
    metafile: true,
    platform: 'node',
    target: 'node20',
  });
  return metafile;
}
