import { useState } from 'react';
import { useServices } from '../../platform/services.context';
import { useRuntime } from '../../state/runtime.context';
import { drawTravelTip } from './travel-tip.repository';

export interface EggDiscovery {
  tipZh: string;
  isFirstTime: boolean;
}

interface EasterEgg {
  /** Null while the dialog is closed. */
  discovery: EggDiscovery | null;
  onOpen: () => void;
  onClose: () => void;
}

export function useEasterEgg(): EasterEgg {
  const { storage } = useServices();
  const { catalog, progress } = useRuntime();
  const [discovery, setDiscovery] = useState<EggDiscovery | null>(null);

  return {
    discovery,
    onOpen() {
      if (discovery !== null) return;
      setDiscovery({
        tipZh: drawTravelTip(storage, catalog.travelTipsZh),
        isFirstTime: !progress.getState().eggFound,
      });
      progress.recordEasterEgg();
    },
    onClose: () => setDiscovery(null),
  };
}
