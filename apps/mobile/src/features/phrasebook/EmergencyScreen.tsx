import { Screen, ScreenHeader } from '@tabimikan/ui';
import { useMemo, useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../platform/routes';
import { useRuntime } from '../../state/runtime.context';
import { CategoryTabs } from './components/CategoryTabs';
import { EmergencyCalls } from './components/EmergencyCalls';
import { PhraseList } from './components/PhraseList';
import { EMERGENCY_STRINGS } from './phrasebook.strings';
import { isLearnerPhrase, listPhrases } from './phrases.rules';

const MOST_URGENT_SUB_SCENE_ID = 'emergency-calling-119';

export function EmergencyScreen({ navigation }: ScreenProps<'Emergency'>): ReactElement {
  const { catalog } = useRuntime();
  const [subSceneId, setSubSceneId] = useState(MOST_URGENT_SUB_SCENE_ID);
  const subScene = catalog.getSubScene(subSceneId);
  const phrases = useMemo(() => listPhrases(subScene).filter(isLearnerPhrase), [subScene]);
  const tabs = [
    { id: MOST_URGENT_SUB_SCENE_ID, label: EMERGENCY_STRINGS.urgentTab },
    ...catalog
      .getSubScenes(subScene.levelId)
      .filter(({ id }) => id !== MOST_URGENT_SUB_SCENE_ID)
      .map(({ id, titleZh }) => ({ id, label: titleZh })),
  ];

  return (
    <Screen>
      <ScreenHeader title={EMERGENCY_STRINGS.title} onBack={navigation.goBack} />
      <PhraseList
        sections={[{ title: EMERGENCY_STRINGS.phrasesTitle, data: phrases }]}
        header={
          <>
            <EmergencyCalls />
            <CategoryTabs tabs={tabs} selectedId={subSceneId} onSelect={setSubSceneId} />
          </>
        }
      />
    </Screen>
  );
}
