import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { GrowthCelebration } from '../../components/GrowthCelebration';
import { TabLayout } from '../../components/TabLayout';
import type { TabScreenProps } from '../../platform/routes';
import { useGrowthCelebration } from '../../state/progress/useGrowthCelebration';
import { AccessCard } from './components/AccessCard';
import { ContinueCard } from './components/ContinueCard';
import { HomeHeader } from './components/HomeHeader';
import { MASCOT_BOTTOM, MascotScene } from './components/MascotScene';
import { Shortcuts } from './components/Shortcuts';
import { HOME_STRINGS } from './home.strings';
import { useHome } from './useHome';
import { useScrollVisibility } from './useScrollVisibility';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const home = useHome();
  const growth = useGrowthCelebration();
  const isFocused = useIsFocused();
  const mascotVisibility = useScrollVisibility(MASCOT_BOTTOM);

  return (
    <>
      <TabLayout
        testID="home-scroll-view"
        scrollEventThrottle={16}
        onScroll={mascotVisibility.onScroll}
      >
        <HomeHeader
          dayPeriod={home.dayPeriod}
          onSearch={() => navigation.navigate('Phrasebook', { shouldFocusSearch: true })}
        />
        <MascotScene
          points={home.points}
          isPaused={!isFocused || !mascotVisibility.isVisible || growth.stage !== null}
          onLayout={mascotVisibility.onLayout}
        />
        <ContinueCard
          suggestions={home.suggestions}
          onOpen={(subSceneId) => navigation.navigate('SubScene', { subSceneId })}
        />
        <AccessCard
          access={home.access}
          onUnlock={() => navigation.navigate('Paywall', { subSceneId: null })}
        />
        <Shortcuts
          correctionCounts={home.correctionCounts}
          bookmarkCount={home.bookmarkCount}
          onOpenCorrections={() => navigation.navigate('Corrections')}
          onOpenPhrasebook={() => navigation.navigate('Phrasebook', { shouldFocusSearch: false })}
          onOpenEmergency={() => navigation.navigate('Emergency')}
        />
      </TabLayout>
      <GrowthCelebration {...growth} actionLabel={HOME_STRINGS.growthAction} />
    </>
  );
}
