import { AppIcon, AppText, FadeInView, SPACING } from '@tabimikan/ui';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { RadioButtonIcon } from 'phosphor-react-native/src/icons/RadioButton';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const ICONS = {
  met: { icon: CheckCircleIcon, color: 'successText', weight: 'fill' },
  current: { icon: RadioButtonIcon, color: 'brand', weight: 'fill' },
  upcoming: { icon: CircleIcon, color: 'textTertiary', weight: 'regular' },
} as const;

/** The checklist stays on screen, so larger text would leave no space for the messages. */
export const MAX_CHECKLIST_FONT_SCALE = 1.6;

export interface TaskRowProps {
  prompt: string;
  status: keyof typeof ICONS;
}

export function TaskRow({ prompt, status }: TaskRowProps): ReactElement {
  const isCurrent = status === 'current';
  return (
    <View style={styles.row}>
      <FadeInView key={status}>
        <AppIcon {...ICONS[status]} size={20} />
      </FadeInView>
      <AppText
        weight={isCurrent ? 'bold' : 'regular'}
        color={isCurrent ? 'textPrimary' : 'textTertiary'}
        maxFontSizeMultiplier={MAX_CHECKLIST_FONT_SCALE}
        style={styles.prompt}
      >
        {prompt}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  prompt: { flex: 1 },
});
