import { bundledContent } from '@tabimikan/content';
import { CallableError, contentSchema, type SubScene } from '@tabimikan/core';

export const SUB_SCENES = contentSchema.parse(bundledContent).subScenes;

export function getSubScene(subSceneId: string): SubScene {
  const subScene = SUB_SCENES.find(({ id }) => id === subSceneId);
  if (subScene === undefined) throw new CallableError('unknown-sub-scene', 'Unknown subSceneId');
  return subScene;
}

/** `variationIndex` wraps around `variationsEn`. Null selects the base scene. */
export function getVariation(subScene: SubScene, variationIndex: number | null): string | null {
  if (variationIndex === null) return null;
  return subScene.variationsEn[variationIndex % subScene.variationsEn.length] ?? null;
}
