import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  levelSchema,
  subSceneSchema,
  travelTipsSchema,
  type Level,
  type SubScene,
} from '@tabimikan/core';
import type { z } from 'zod';
import { attachFile, type ContentIssue } from './content-issue';

const LEVEL_FILE_NAME = 'level.json';

/** `data` is null when the file is unreadable or violates its schema; `issues` then says why. */
export interface SourceFile<Data> {
  file: string;
  data: Data | null;
  issues: ContentIssue[];
}

export interface LevelSource {
  directoryName: string;
  level: SourceFile<Level>;
  subScenes: SourceFile<SubScene>[];
}

export interface ContentSources {
  levels: LevelSource[];
  travelTips: SourceFile<string[]>;
}

function readSourceFile<Data>(
  sourceDirectory: string,
  file: string,
  schema: z.ZodType<Data>,
): SourceFile<Data> {
  let json: unknown;
  try {
    // TextDecoder drops a BOM, and `fatal` rejects any encoding other than UTF-8.
    const decoder = new TextDecoder('utf-8', { fatal: true });
    json = JSON.parse(decoder.decode(readFileSync(join(sourceDirectory, file))).normalize('NFC'));
  } catch (error) {
    const message = `Cannot read the file as UTF-8 JSON (${String(error).replace(/\s+/g, ' ')})`;
    return { file, data: null, issues: [{ file, path: [], message }] };
  }
  const result = schema.safeParse(json);
  return result.success
    ? { file, data: result.data, issues: [] }
    : { file, data: null, issues: attachFile(file, result.error.issues) };
}

/** Skips hidden entries such as .DS_Store. */
function listEntryNames(directory: string, isDirectory: boolean): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => !entry.name.startsWith('.') && entry.isDirectory() === isDirectory)
    .map((entry) => entry.name)
    .sort();
}

function readLevel(sourceDirectory: string, directoryName: string): LevelSource {
  const levelDirectory = `levels/${directoryName}`;
  return {
    directoryName,
    level: readSourceFile(sourceDirectory, `${levelDirectory}/${LEVEL_FILE_NAME}`, levelSchema),
    subScenes: listEntryNames(join(sourceDirectory, levelDirectory), false)
      .filter((name) => name !== LEVEL_FILE_NAME)
      .map((name) => readSourceFile(sourceDirectory, `${levelDirectory}/${name}`, subSceneSchema)),
  };
}

/** Reads every source file, in file name order. */
export function readSources(sourceDirectory: string): ContentSources {
  return {
    levels: listEntryNames(join(sourceDirectory, 'levels'), true).map((directoryName) =>
      readLevel(sourceDirectory, directoryName),
    ),
    travelTips: readSourceFile(sourceDirectory, 'travel-tips.json', travelTipsSchema),
  };
}
