import { basename } from 'node:path';
import type { Level, SubScene } from '@tabimikan/core';
import { attachFile, type ContentIssue, type FieldIssue } from './content-issue';
import type { LevelSource, SourceFile } from './read-sources';

function formatOrder(order: number): string {
  return String(order).padStart(2, '0');
}

function checkDuplicates(
  sources: readonly SourceFile<Level | SubScene>[],
  field: 'id' | 'order',
): ContentIssue[] {
  return sources.flatMap(({ file, data }) => {
    if (data === null) return [];
    const first = sources.find((source) => source.data?.[field] === data[field]);
    if (first === undefined || first.file === file) return [];
    const message = `Duplicate ${field} ${JSON.stringify(data[field])}, also in ${first.file}`;
    return [{ file, path: [field], message }];
  });
}

function checkLevelDirectory({ directoryName, level, subScenes }: LevelSource): ContentIssue[] {
  if (level.data === null) return [];
  const issues: FieldIssue[] = [];
  const expectedName = `${formatOrder(level.data.order)}-${level.data.id}`;
  if (directoryName !== expectedName) {
    const message = `The order and id require the directory name "${expectedName}"`;
    issues.push({ path: ['order'], message });
  }
  if (subScenes.length === 0) {
    issues.push({ path: ['id'], message: `Level "${level.data.id}" has no sub-scene` });
  }
  return attachFile(level.file, issues);
}

function checkSubSceneFile(source: SourceFile<SubScene>, level: Level | null): ContentIssue[] {
  if (source.data === null) return [];
  const { order, levelId } = source.data;
  const issues: FieldIssue[] = [];
  if (!new RegExp(`^${formatOrder(order)}-.+\\.json$`).test(basename(source.file))) {
    const message = `Order ${order} requires the file name "${formatOrder(order)}-<name>.json"`;
    issues.push({ path: ['order'], message });
  }
  if (level !== null && levelId !== level.id) {
    const message = `Expected "${level.id}", the Level of this directory, received "${levelId}"`;
    issues.push({ path: ['levelId'], message });
  }
  return attachFile(source.file, issues);
}

/** Checks that ids and orders are unique, and that they agree with the file names. */
export function checkLayout(levels: readonly LevelSource[]): ContentIssue[] {
  const levelFiles = levels.map(({ level }) => level);
  const subSceneFiles = levels.flatMap(({ subScenes }) => subScenes);
  return [
    ...checkDuplicates(levelFiles, 'id'),
    ...checkDuplicates(levelFiles, 'order'),
    ...checkDuplicates(subSceneFiles, 'id'),
    ...levels.flatMap((source) => [
      ...checkLevelDirectory(source),
      ...checkDuplicates(source.subScenes, 'order'),
      ...source.subScenes.flatMap((subScene) => checkSubSceneFile(subScene, source.level.data)),
    ]),
  ];
}
