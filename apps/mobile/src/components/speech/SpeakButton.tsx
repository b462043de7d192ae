import { AppText, createStyles, IconButton, RADIUS } from '@tabimikan/ui';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { SpokenLine } from '../../platform/speech/speech-controller';
import { SPEECH_STRINGS } from './speech.strings';
import { useSpeakButton } from './useSpeakButton';

interface SpeakButtonProps {
  line: SpokenLine;
  /** `tint` is a round button for cards; `plain` is a bare icon for chat bubbles. */
  variant?: 'tint' | 'plain';
  style?: StyleProp<ViewStyle>;
}

/** After a tap it shows a badge, which tells that the next tap replays slowly. */
export function SpeakButton({ line, variant = 'tint', style }: SpeakButtonProps): ReactElement {
  const styles = useStyles();
  const { isPlaying, nextAction, onPress } = useSpeakButton(line);

  return (
    <View style={[styles.container, style]}>
      <IconButton
        icon={nextAction === 'stop' ? StopIcon : SpeakerHighIcon}
        iconWeight="fill"
        iconColor={isPlaying ? 'onBrand' : 'brandText'}
        label={SPEECH_STRINGS[nextAction]}
        accessibilityHint={nextAction === 'speak' ? SPEECH_STRINGS.speakHint : undefined}
        variant={isPlaying ? 'brand' : variant}
        size="small"
        onPress={onPress}
      />
      {nextAction === 'speakSlowly' && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="label" weight="bold" color="surface" allowFontScaling={false}>
            {SPEECH_STRINGS.slowBadge}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    alignItems: 'center',
    backgroundColor: colors.brandText,
    borderRadius: RADIUS.full,
    height: 20,
    justifyContent: 'center',
    pointerEvents: 'none',
    position: 'absolute',
    transform: [{ translateX: 14 }, { translateY: -14 }],
    width: 20,
  },
}));
