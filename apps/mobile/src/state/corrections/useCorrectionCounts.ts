import { useStore } from 'zustand';
import { useClockValue } from '../../platform/services.context';
import { getLocalDate } from '../allowance/allowance.rules';
import { useRuntime } from '../runtime.context';
import { countCards, type CorrectionCounts } from './summary.rules';

/** Reads no card. Updates at local midnight. */
export function useCorrectionCounts(): CorrectionCounts {
  return countCards(useStore(useRuntime().corrections), useClockValue(getLocalDate));
}
