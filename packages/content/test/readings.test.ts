import { contentSchema } from '@tabimikan/core';
import { describe, expect, it } from 'vitest';
import { listReadings } from '../scripts/sub-scene.rules';
import { bundledContent } from '../src';
import { findDisagreements } from './analyzer';
import exceptions from './reading-exceptions.json';

const disagreements = contentSchema
  .parse(bundledContent)
  .subScenes.flatMap((subScene) =>
    listReadings(subScene).flatMap(({ ja, kana }) =>
      findDisagreements(ja, kana).map((span) => ({ subSceneId: subScene.id, ja, span })),
    ),
  );
const reviewedSpans = Object.values(exceptions).flat();

describe('findDisagreements', () => {
  it('returns nothing for a reading that IPADIC shares', () => {
    expect(findDisagreements('カードで払います。', 'カード で はらいます。')).toEqual([]);
  });

  it('returns the span of an incorrect reading', () => {
    expect(findDisagreements('現金で払います。', 'げんかね で はらいます。')).toEqual([
      '現金[げんかね]',
    ]);
  });
});

describe('the authored readings', () => {
  it('agree with IPADIC, except for the spans in reading-exceptions.json', () => {
    expect(disagreements.filter(({ span }) => !reviewedSpans.includes(span))).toEqual([]);
  });

  it('use every span in reading-exceptions.json', () => {
    const spans = new Set(disagreements.map(({ span }) => span));
    expect(reviewedSpans.filter((span) => !spans.has(span))).toEqual([]);
  });
});
