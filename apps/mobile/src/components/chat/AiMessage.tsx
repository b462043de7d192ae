import type { JapaneseLine, Portrait } from '@tabimikan/core';
import {
  AppIcon,
  AppText,
  Divider,
  IconButton,
  JapaneseText,
  PressableSurface,
  RADIUS,
  SPACING,
} from '@tabimikan/ui';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SpeakButton } from '../speech/SpeakButton';
import { AiBubble } from './AiBubble';
import { CHAT_STRINGS } from './chat.strings';

interface AiMessageProps {
  line: JapaneseLine;
  portrait: Portrait | null;
  showRomaji: boolean;
  /** Hides the text until it is tapped. */
  isListeningMode?: boolean;
  onReport?: () => void;
}

/** A line of the AI role, with playback and a toggle for its Chinese translation. */
export function AiMessage({
  line,
  portrait,
  showRomaji,
  isListeningMode = false,
  onReport,
}: AiMessageProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  const [isTranslated, setIsTranslated] = useState(false);

  return (
    <AiBubble portrait={portrait}>
      {isListeningMode && !isRevealed ? (
        <PressableSurface color="muted" onPress={() => setIsRevealed(true)} style={styles.cover}>
          <AppIcon icon={EyeIcon} size={18} color="textSecondary" />
          <AppText color="textSecondary" style={styles.coverLabel}>
            {CHAT_STRINGS.revealText}
          </AppText>
        </PressableSurface>
      ) : (
        <JapaneseText ja={line.ja} kana={line.kana} showRomaji={showRomaji} reserveFuriganaHeight />
      )}
      {isTranslated && (
        <>
          <Divider style={styles.divider} />
          <AppText color="textSecondary">{line.zh}</AppText>
        </>
      )}
      <View style={styles.actions}>
        <SpeakButton line={line} variant="plain" />
        <IconButton
          icon={TranslateIcon}
          label={isTranslated ? CHAT_STRINGS.hideTranslation : CHAT_STRINGS.showTranslation}
          variant="plain"
          size="small"
          iconColor={isTranslated ? 'brandText' : 'textTertiary'}
          iconWeight={isTranslated ? 'fill' : 'regular'}
          onPress={() => setIsTranslated(!isTranslated)}
        />
        {onReport && (
          <IconButton
            icon={DotsThreeIcon}
            iconWeight="bold"
            label={CHAT_STRINGS.report}
            variant="plain"
            size="small"
            onPress={onReport}
          />
        )}
      </View>
    </AiBubble>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  coverLabel: { flexShrink: 1 },
  divider: { marginVertical: SPACING.sm },
  actions: { flexDirection: 'row', marginLeft: -SPACING.md },
});
