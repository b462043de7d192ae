import { AppText, ListRow } from '@tabimikan/ui';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactElement } from 'react';
import { MascotBanner } from '../../components/MascotBanner';
import { TabLayout } from '../../components/TabLayout';
import type { TabScreenProps } from '../../platform/routes';
import { useRestorePurchases } from '../../state/entitlement/useRestorePurchases';
import { PracticeSettings } from './components/PracticeSettings';
import { ProgressTotals } from './components/ProgressTotals';
import { ResetProgressRow } from './components/ResetProgressRow';
import { RowGroup } from './components/RowGroup';
import { PROFILE_STRINGS } from './profile.strings';
import { useSubscriptionSummary } from './useSubscriptionSummary';

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>): ReactElement {
  const { isRestoring, restorePurchases } = useRestorePurchases();
  const subscription = useSubscriptionSummary(() =>
    navigation.navigate('Paywall', { subSceneId: null }),
  );

  return (
    <TabLayout>
      <AppText role="heading" variant="display">
        {PROFILE_STRINGS.title}
      </AppText>
      <MascotBanner pose="travel" {...subscription} />
      <ProgressTotals />
      <PracticeSettings />
      <RowGroup>
        <ListRow
          title={PROFILE_STRINGS.history}
          icon={ClockCounterClockwiseIcon}
          onPress={() => navigation.navigate('History')}
        />
        <ListRow
          title={PROFILE_STRINGS.restore}
          icon={ArrowsClockwiseIcon}
          isLoading={isRestoring}
          onPress={restorePurchases}
        />
        <ListRow
          title={PROFILE_STRINGS.privacy}
          icon={ShieldCheckIcon}
          onPress={() => navigation.navigate('PrivacySettings')}
        />
        <ListRow
          title={PROFILE_STRINGS.about}
          icon={InfoIcon}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
      <RowGroup>
        <ResetProgressRow />
      </RowGroup>
    </TabLayout>
  );
}
