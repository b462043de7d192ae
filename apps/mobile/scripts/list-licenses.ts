import { existsSync, readdirSync, readFileSync, realpathSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { z } from 'zod';

/** Dependencies that the app does not ship: build tools, types and unused Firebase products. */
const EXCLUDED_NAME_PATTERNS = [
  /^@(expo|types)\//,
  /^(@babel\/(?!runtime$)|babel-|metro-(?!runtime$))/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@firebase\/(?!(app|auth|component|functions|logger|util)$)/,
  /^(commander|expo-modules-autolinking|react-devtools-core|tinyglobby|ws|xml2js|yargs)$/,
];
const FONT_PACKAGES = {
  'Noto Sans SC': '@expo-google-fonts/noto-sans-sc',
  Nunito: '@expo-google-fonts/nunito',
  'Zen Maru Gothic': '@expo-google-fonts/zen-maru-gothic',
};
/** For a package without a licence file, the package whose file has the standard text. */
const STANDARD_TEXT_PACKAGES: Record<string, string> = {
  'Apache-2.0': 'typescript',
  ISC: 'semver',
  MIT: 'react',
};
const COPYRIGHT_LINE_PATTERN = /^ *Copyright (\(c\)|©|\d{4}).*$/gim;

const manifestSchema = z.object({
  license: z.string().optional(),
  author: z.union([z.string(), z.object({ name: z.string() })]).optional(),
  dependencies: z.record(z.string(), z.string()).default({}),
});

export interface License {
  name: string;
  licenseId: string;
  copyright: string;
  /** Without the copyright lines, so that packages can share it. */
  body: string;
}

function readManifest(directory: string): z.infer<typeof manifestSchema> {
  const json = readFileSync(path.join(directory, 'package.json'), 'utf8');
  return manifestSchema.parse(JSON.parse(json));
}

/** `require.resolve` fails for a package whose `exports` omits package.json. */
function resolvePackage(name: string, parentDirectory: string): string {
  const directory = createRequire(path.join(parentDirectory, 'package.json'))
    .resolve.paths(`${name}/package.json`)
    ?.map((modulesDirectory) => path.join(modulesDirectory, name))
    .find(existsSync);
  if (directory === undefined) throw new Error(`Cannot resolve ${name} from ${parentDirectory}`);
  return realpathSync(directory);
}

function findLicenseFile(directory: string): string | null {
  const fileName = readdirSync(directory).find((name) => /^(mit-)?licen[cs]e/i.test(name));
  return fileName === undefined ? null : path.join(directory, fileName);
}

function parseLicenseFile(filePath: string): Pick<License, 'copyright' | 'body'> {
  const text = readFileSync(filePath, 'utf8').replaceAll('\r', '');
  const paragraphs = text
    .replace(COPYRIGHT_LINE_PATTERN, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/-{4,}|\s+/g, ' ').trim())
    .filter((paragraph) => !/^(\(?(the )?MIT License\)?( \(MIT\))?)?$/i.test(paragraph));
  const copyrightLines = text.match(COPYRIGHT_LINE_PATTERN) ?? [];
  return {
    copyright: copyrightLines.map((line) => line.trim()).join('\n'),
    body: paragraphs.join('\n\n'),
  };
}

function readPackageLicense(name: string, directory: string): License {
  const { license: licenseId, author } = readManifest(directory);
  if (licenseId === undefined) throw new Error(`${name} has no license field`);
  const licenseFile = findLicenseFile(directory);
  if (licenseFile !== null) return { name, licenseId, ...parseLicenseFile(licenseFile) };

  const sourceName = STANDARD_TEXT_PACKAGES[licenseId];
  const standardFile = sourceName && findLicenseFile(resolvePackage(sourceName, directory));
  if (!standardFile) throw new Error(`${name} has no licence file for ${licenseId}`);
  const authorName = (typeof author === 'object' ? author.name : author)?.replace(/ [<(].*/, '');
  const copyright = authorName === undefined ? '' : `Copyright (c) ${authorName}`;
  return { name, licenseId, copyright, body: parseLicenseFile(standardFile).body };
}

function findShippedPackages(appDirectory: string): Map<string, string> {
  const namesByDirectory = new Map([[appDirectory, '@tabimikan/mobile']]);
  // A Map's iterator also visits the entries that the loop adds.
  for (const directory of namesByDirectory.keys()) {
    for (const name of Object.keys(readManifest(directory).dependencies)) {
      if (EXCLUDED_NAME_PATTERNS.some((pattern) => pattern.test(name))) continue;
      namesByDirectory.set(resolvePackage(name, directory), name);
    }
  }
  return new Map([...namesByDirectory].map(([directory, name]) => [name, directory]));
}

/** Lists the fonts, then the app's direct and transitive dependencies by name. */
export function listLicenses(appDirectory: string): License[] {
  const fontLicenses = Object.entries(FONT_PACKAGES).map(([name, packageName]) => ({
    name,
    licenseId: 'OFL-1.1',
    ...parseLicenseFile(path.join(resolvePackage(packageName, appDirectory), 'LICENSE_FONT')),
  }));
  const packageLicenses = [...findShippedPackages(appDirectory)]
    .filter(([name]) => !name.startsWith('@tabimikan/'))
    .map(([name, directory]) => readPackageLicense(name, directory))
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  return [...fontLicenses, ...packageLicenses];
}
