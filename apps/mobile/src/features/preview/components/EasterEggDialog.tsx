import { EASTER_EGG_POINTS } from '@tabimikan/core';
import { Badge, Dialog } from '@tabimikan/ui';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { EasterEggMascot } from '../../../components/mascot/EasterEggMascot';
import { PREVIEW_STRINGS } from '../preview.strings';
import type { EggDiscovery } from '../useEasterEgg';

const STRINGS = PREVIEW_STRINGS.egg;
const MAX_MASCOT_SIZE = 210;
const MASCOT_HEIGHT_FRACTION = 0.27;

interface EasterEggDialogProps {
  /** Null hides the dialog. */
  discovery: EggDiscovery | null;
  onClose: () => void;
}

export function EasterEggDialog({ discovery, onClose }: EasterEggDialogProps): ReactElement {
  const { height } = useWindowDimensions();
  const badgeLabel = discovery?.isFirstTime
    ? STRINGS.formatFirstFind(EASTER_EGG_POINTS)
    : STRINGS.repeatFind;

  return (
    <Dialog
      isOpen={discovery !== null}
      onClose={onClose}
      illustration={
        <EasterEggMascot size={Math.min(MAX_MASCOT_SIZE, height * MASCOT_HEIGHT_FRACTION)} />
      }
      header={<Badge label={badgeLabel} tone="brand" />}
      title={STRINGS.title}
      message={discovery?.tipZh}
      actions={[{ label: STRINGS.close, onPress: onClose }]}
    />
  );
}
