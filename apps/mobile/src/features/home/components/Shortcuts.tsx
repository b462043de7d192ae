import {
  AppIcon,
  AppText,
  Card,
  RADIUS,
  SPACING,
  TONES,
  useColors,
  type IconComponent,
  type Tone,
} from '@tabimikan/ui';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { FirstAidKitIcon } from 'phosphor-react-native/src/icons/FirstAidKit';
import { NotebookIcon } from 'phosphor-react-native/src/icons/Notebook';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CorrectionCounts } from '../../../state/corrections/summary.rules';
import { HOME_STRINGS } from '../home.strings';

interface ShortcutsProps {
  correctionCounts: CorrectionCounts;
  bookmarkCount: number;
  onOpenCorrections: () => void;
  onOpenPhrasebook: () => void;
  onOpenEmergency: () => void;
}

export function Shortcuts({
  correctionCounts,
  bookmarkCount,
  onOpenCorrections,
  onOpenPhrasebook,
  onOpenEmergency,
}: ShortcutsProps): ReactElement {
  const { corrections, phrasebook, emergency } = HOME_STRINGS;
  return (
    <>
      <View style={styles.tiles}>
        <Tile
          icon={NotebookIcon}
          tone="info"
          title={corrections.title}
          detail={formatCorrectionCounts(correctionCounts)}
          onPress={onOpenCorrections}
        />
        <Tile
          icon={BookmarkSimpleIcon}
          tone="success"
          title={phrasebook.title}
          detail={
            bookmarkCount > 0 ? phrasebook.formatBookmarkCount(bookmarkCount) : phrasebook.empty
          }
          onPress={onOpenPhrasebook}
        />
      </View>
      <Card onPress={onOpenEmergency} style={styles.emergency}>
        <AppIcon icon={FirstAidKitIcon} color="dangerText" weight="fill" />
        <AppText weight="bold" style={styles.emergencyLabel}>
          {emergency}
        </AppText>
        <AppIcon icon={CaretRightIcon} size={16} color="textTertiary" weight="bold" />
      </Card>
    </>
  );
}

function formatCorrectionCounts({ dueCount, totalCount }: CorrectionCounts): string {
  const { corrections } = HOME_STRINGS;
  if (dueCount > 0) return corrections.formatDueCount(dueCount);
  return totalCount > 0 ? corrections.reviewed : corrections.empty;
}

interface TileProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  detail: string;
  onPress: () => void;
}

function Tile({ icon, tone, title, detail, onPress }: TileProps): ReactElement {
  const colors = useColors();
  const { text, tint } = TONES[tone];
  return (
    <Card onPress={onPress} style={styles.tile}>
      <View style={[styles.tileIcon, { backgroundColor: colors[tint] }]}>
        <AppIcon icon={icon} color={text} weight="fill" />
      </View>
      <View style={styles.tileLabels}>
        <AppText weight="bold">{title}</AppText>
        <AppText variant="label" color="textTertiary">
          {detail}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  tile: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    gap: SPACING.sm,
    // Equal widths side by side; a tile that needs more width wraps onto its own row.
    minWidth: '47%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 14,
  },
  tileIcon: { borderRadius: RADIUS.control, padding: SPACING.sm },
  tileLabels: { flexShrink: 1 },
  emergency: { alignItems: 'center', flexDirection: 'row', gap: 10, paddingVertical: SPACING.md },
  emergencyLabel: { flex: 1 },
});
