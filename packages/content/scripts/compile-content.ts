import { createHash } from 'node:crypto';
import type { Content } from '@tabimikan/core';
import { attachFile, formatIssue, type ContentIssue, type FieldIssue } from './content-issue';
import type { FontsByScript } from './fonts';
import { checkLayout } from './layout.rules';
import { readSources, type ContentSources, type SourceFile } from './read-sources';
import { checkSubScene } from './sub-scene.rules';
import { checkText } from './text.rules';

const VERSION_LENGTH = 16;

type Compilation = { kind: 'valid'; content: Content } | { kind: 'invalid'; errors: string[] };

function checkFile<Data>(
  { file, data, issues }: SourceFile<Data>,
  checkData: (data: Data) => FieldIssue[],
): ContentIssue[] {
  return data === null ? issues : attachFile(file, checkData(data));
}

function checkSources(sources: ContentSources, fonts: FontsByScript): ContentIssue[] {
  return [
    ...checkLayout(sources.levels),
    ...sources.levels.flatMap(({ level, subScenes }) => [
      ...checkFile(level, (data) => checkText(data, fonts)),
      ...subScenes.flatMap((subScene) =>
        checkFile(subScene, (data) => [...checkSubScene(data), ...checkText(data, fonts)]),
      ),
    ]),
    ...checkFile(sources.travelTips, (data) => checkText(data, fonts, 'travelTipsZh')),
  ];
}

/** The version hashes the parsed data, so the formatting of a source file does not affect it. */
function mergeSources({ levels, travelTips }: ContentSources): Content {
  const body = {
    levels: levels.flatMap(({ level }) => level.data ?? []),
    subScenes: levels.flatMap(({ subScenes }) => subScenes.flatMap(({ data }) => data ?? [])),
    travelTipsZh: travelTips.data ?? [],
  };
  const hash = createHash('sha256').update(JSON.stringify(body)).digest('hex');
  return { version: hash.slice(0, VERSION_LENGTH), ...body };
}

/** Merges the files under `sourceDirectory`, or returns every error in them. */
export function compileContent(sourceDirectory: string, fonts: FontsByScript): Compilation {
  const sources = readSources(sourceDirectory);
  const issues = checkSources(sources, fonts);
  return issues.length === 0
    ? { kind: 'valid', content: mergeSources(sources) }
    : { kind: 'invalid', errors: issues.map(formatIssue) };
}
