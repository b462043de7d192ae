import type { SubScene } from '@tabimikan/core';
import { expect, test } from 'vitest';
import { applyPractice, EMPTY_PROGRESS } from '../../state/progress/progress.rules';
import { getSuggestions } from './suggestion.rules';

const SUB_SCENES = [
  { id: 'customs', isEssential: false },
  { id: 'taxi', isEssential: true },
  { id: 'bus', isEssential: false },
  { id: 'checkout', isEssential: true },
  { id: 'ramen', isEssential: false },
] as SubScene[];

const ALL_SCORES = { customs: 90, taxi: 80, bus: 40, checkout: 100, ramen: 70 };

interface Scenario {
  scoreById?: Record<string, number>;
  lastId?: string;
  activeId?: string;
}

function listSuggestions({ scoreById = {}, lastId, activeId }: Scenario) {
  const progress = Object.entries(scoreById).reduce(
    (state, [subSceneId, score]) =>
      applyPractice(state, { sessionId: subSceneId, subSceneId, score, endedAt: '' }),
    EMPTY_PROGRESS,
  );
  return getSuggestions(
    SUB_SCENES,
    { ...progress, lastSubSceneId: lastId ?? null },
    activeId ?? null,
  ).map(({ kind, subScene }) => `${kind} ${subScene.id}`);
}

test.each<[string, Scenario, string[]]>([
  ['the first essential sub-scene on a fresh install', {}, ['first taxi']],
  ['the last sub-scene alone until it is practised', { lastId: 'bus' }, ['last bus']],
  [
    'an active session before the last visit',
    { lastId: 'bus', activeId: 'ramen' },
    ['active ramen'],
  ],
  [
    'the following essential sub-scene beside a practised one',
    { scoreById: { bus: 80 }, lastId: 'bus' },
    ['last bus', 'essential checkout'],
  ],
  [
    'an earlier essential sub-scene when none follows',
    { scoreById: { checkout: 80 }, lastId: 'checkout' },
    ['last checkout', 'essential taxi'],
  ],
  [
    'another sub-scene when every essential one is practised',
    { scoreById: { taxi: 80, checkout: 80 }, lastId: 'taxi' },
    ['last taxi', 'unpracticed bus'],
  ],
  [
    'the lowest score when everything is practised',
    { scoreById: ALL_SCORES, lastId: 'taxi' },
    ['last taxi', 'lowest-score bus'],
  ],
  [
    'one row when the last sub-scene has the lowest score',
    { scoreById: ALL_SCORES, lastId: 'bus' },
    ['lowest-score bus'],
  ],
  [
    'the next essential sub-scene when the stored ids were removed',
    { scoreById: { taxi: 80, removed: 50 }, lastId: 'removed', activeId: 'removed' },
    ['essential checkout'],
  ],
])('suggests %s', (_description, scenario, expectedSuggestions) => {
  expect(listSuggestions(scenario)).toEqual(expectedSuggestions);
});
