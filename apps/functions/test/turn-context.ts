import type { TurnContext } from '../src/model/model';
import { getSubScene } from '../src/practice/sub-scenes';

/** Its tasks are bag, point-card, payment and receipt. */
export const CHECKOUT = getSubScene('convenience-store-checkout');

export function createTurnContext(overrides: Partial<TurnContext> = {}): TurnContext {
  return {
    subScene: CHECKOUT,
    variationEn: null,
    earlierTurns: [],
    text: 'いりません。',
    ...overrides,
  };
}
