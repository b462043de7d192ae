import type { Content, Level, SubScene } from '@tabimikan/core';

export interface Catalog extends Content {
  getLevel(levelId: string): Level;
  getSubScenes(levelId: string): SubScene[];
  getSubScene(subSceneId: string): SubScene;
  /** For stored ids, whose sub-scene a content update may have removed. */
  findSubScene(subSceneId: string): SubScene | null;
  findSubSceneLevel(subSceneId: string): Level | null;
}

export function createCatalog(content: Content): Catalog {
  const subSceneById = new Map(content.subScenes.map((subScene) => [subScene.id, subScene]));
  return {
    ...content,
    getLevel(levelId) {
      const level = content.levels.find(({ id }) => id === levelId);
      if (level === undefined) throw new Error(`Unknown levelId: ${levelId}`);
      return level;
    },
    getSubScenes: (levelId) => content.subScenes.filter((subScene) => subScene.levelId === levelId),
    getSubScene(subSceneId) {
      const subScene = subSceneById.get(subSceneId);
      if (subScene === undefined) throw new Error(`Unknown subSceneId: ${subSceneId}`);
      return subScene;
    },
    findSubScene: (subSceneId) => subSceneById.get(subSceneId) ?? null,
    findSubSceneLevel: (subSceneId) =>
      content.levels.find(({ id }) => id === subSceneById.get(subSceneId)?.levelId) ?? null,
  };
}
