import { FREE_SESSIONS_PER_DAY } from '@tabimikan/core';
import { AppIcon, AppText, Card, SPACING, useIsNarrowLayout } from '@tabimikan/ui';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { InfinityIcon } from 'phosphor-react-native/src/icons/Infinity';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PracticeAccess } from '../../../state/allowance/usePracticeAccess';
import { HOME_STRINGS } from '../home.strings';

const STRINGS = HOME_STRINGS.access;
const ICON_SIZE = 28;
const MIN_WIDTH_FOR_TICKETS = 310;
/** The locked card also holds a caret. */
const MIN_WIDTH_FOR_USED_TICKETS = 340;

interface AccessCardProps {
  access: PracticeAccess;
  onUnlock: () => void;
}

export function AccessCard({ access, onUnlock }: AccessCardProps): ReactElement {
  switch (access.kind) {
    case 'unlimited':
      return (
        <Card accessible style={styles.card}>
          <Labels title={STRINGS.unlimitedTitle} detail={STRINGS.unlimitedDetail} />
          <AppIcon icon={InfinityIcon} size={ICON_SIZE} color="brandText" weight="bold" />
        </Card>
      );
    case 'free':
      return (
        <Card accessible style={styles.card}>
          <Labels
            title={STRINGS.formatFreeTitle(access.sessionCount)}
            detail={STRINGS.freeDetail}
          />
          <Tickets remainingCount={access.sessionCount} />
        </Card>
      );
    case 'locked':
      return (
        <Card onPress={onUnlock} style={styles.card}>
          <Labels title={STRINGS.lockedTitle} detail={STRINGS.lockedDetail} />
          <Tickets remainingCount={0} />
          <AppIcon icon={CaretRightIcon} size={16} color="textTertiary" weight="bold" />
        </Card>
      );
  }
}

function Labels({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <View style={styles.labels}>
      <AppText weight="bold">{title}</AppText>
      <AppText variant="label" color="textTertiary">
        {detail}
      </AppText>
    </View>
  );
}

function Tickets({ remainingCount }: { remainingCount: number }): ReactElement | null {
  const isNarrow = useIsNarrowLayout(
    remainingCount > 0 ? MIN_WIDTH_FOR_TICKETS : MIN_WIDTH_FOR_USED_TICKETS,
  );
  if (isNarrow) return null;
  return (
    <View style={styles.tickets}>
      {Array.from({ length: FREE_SESSIONS_PER_DAY }, (_, index) => (
        <AppIcon
          key={index}
          icon={TicketIcon}
          size={ICON_SIZE}
          color={index < remainingCount ? 'brand' : 'border'}
          weight="fill"
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs, paddingVertical: 14 },
  labels: { flex: 1 },
  tickets: { flexDirection: 'row', gap: SPACING.xxs },
});
