import { copyFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { bundleFunctions, EXTERNAL_DEPENDENCIES } from './bundle-functions';

/** The Firebase CLI reads `.env` and `.env.<project id>` from the deployed directory. */
const SETTINGS_FILE_PATTERN = /^\.env(\.(?!example$).+)?$/;

const DEPLOYED_PACKAGE = {
  name: 'tabimikan-functions',
  private: true,
  main: 'index.js',
  engines: { node: '22' },
  dependencies: EXTERNAL_DEPENDENCIES,
};

async function buildDeployment(): Promise<void> {
  rmSync('dist', { recursive: true, force: true });
  const metafile = await bundleFunctions();
  writeFileSync('dist/metafile.json', JSON.stringify(metafile));
  writeFileSync('dist/package.json', JSON.stringify(DEPLOYED_PACKAGE, null, 2));
  for (const fileName of readdirSync('.').filter((name) => SETTINGS_FILE_PATTERN.test(name))) {
    copyFileSync(fileName, `dist/${fileName}`);
  }
}

void buildDeployment();
