import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../text/AppText';
import { SPACING } from '../tokens/layout';
import { AppIcon, type IconComponent } from './AppIcon';
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';
import { Spinner } from './Spinner';

export interface ListRowProps extends Pick<
  PressableSurfaceProps,
  'role' | 'aria-label' | 'aria-checked' | 'testID'
> {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  trailing?: ReactNode;
  tone?: 'default' | 'danger';
  onPress?: () => void;
  /** Defaults to true for a pressable row with the default tone. */
  hasChevron?: boolean;
  isLoading?: boolean;
}

/** A row for a `<Card hasPadding={false}>`. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  tone = 'default',
  onPress,
  hasChevron = onPress !== undefined && tone === 'default',
  isLoading = false,
  ...rowProps
}: ListRowProps): ReactElement {
  const isDanger = tone === 'danger';
  const content = (
    <>
      {icon && <AppIcon icon={icon} color={isDanger ? 'dangerText' : 'textSecondary'} />}
      {leading}
      <View style={styles.labels}>
        <AppText color={isDanger ? 'dangerText' : 'textPrimary'}>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textTertiary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {isLoading && <Spinner />}
      {!isLoading && hasChevron && (
        <AppIcon icon={CaretRightIcon} size={16} color="textTertiary" weight="bold" />
      )}
    </>
  );

  return onPress ? (
    <PressableSurface
      {...rowProps}
      onPress={() => onPress()}
      disabled={isLoading}
      aria-busy={isLoading}
      pressedColor="surfacePressed"
      style={styles.row}
    >
      {content}
    </PressableSurface>
  ) : (
    <View {...rowProps} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: 54,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.md,
  },
  labels: { flex: 1, gap: SPACING.xxs },
});
