import { AppIcon, type IconComponent } from '@tabimikan/ui';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import { PushPinIcon } from 'phosphor-react-native/src/icons/PushPin';
import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { EmptyPage } from '../../../components/EmptyPage';
import { LevelIcon } from '../../../components/LevelIcon';
import { useRuntime } from '../../../state/runtime.context';
import { CategoryTabs, type CategoryTab } from './CategoryTabs';
import { PHRASEBOOK_STRINGS } from '../phrasebook.strings';
import { PhraseList } from './PhraseList';
import { listPhrases, type PhraseSection } from '../phrases.rules';

export const PINNED_TAB_ID = 'pinned';
const BOOKMARKS_TAB_ID = 'bookmarks';
const PINNED_SUB_SCENE_ID = 'arrival-not-understanding';

interface PhraseBrowserProps {
  /** The pinned tab, the bookmarks tab or a Level's id. */
  tabId: string;
  onSelectTab(tabId: string): void;
}

export function PhraseBrowser({ tabId, onSelectTab }: PhraseBrowserProps): ReactElement {
  const { bookmarks, catalog } = useRuntime();
  const bookmarkedLines = useStore(bookmarks, ({ lines }) => lines);
  const pinnedSubScene = catalog.getSubScene(PINNED_SUB_SCENE_ID);

  const sections = useMemo((): PhraseSection[] => {
    if (tabId === PINNED_TAB_ID) {
      return [{ title: PHRASEBOOK_STRINGS.pinnedTitle, data: pinnedSubScene.keyPhrases }];
    }
    if (tabId === BOOKMARKS_TAB_ID) {
      return [{ title: PHRASEBOOK_STRINGS.bookmarksTitle, data: bookmarkedLines }];
    }
    return catalog
      .getSubScenes(tabId)
      .map((subScene) => ({ title: subScene.titleZh, data: listPhrases(subScene) }));
  }, [bookmarkedLines, catalog, pinnedSubScene, tabId]);

  function createTab(id: string, label: string, icon: IconComponent): CategoryTab {
    const color = id === tabId ? 'onBrand' : 'brandText';
    return { id, label, icon: <AppIcon icon={icon} size={18} weight="fill" color={color} /> };
  }

  const tabs = [
    createTab(PINNED_TAB_ID, PHRASEBOOK_STRINGS.pinnedTab, PushPinIcon),
    createTab(
      BOOKMARKS_TAB_ID,
      PHRASEBOOK_STRINGS.formatBookmarksTab(bookmarkedLines.length),
      BookmarkSimpleIcon,
    ),
    ...catalog.levels.map((level) => ({
      id: level.id,
      label: level.titleZh,
      icon: <LevelIcon level={level} size={24} />,
    })),
  ];

  return (
    <>
      <CategoryTabs tabs={tabs} selectedId={tabId} onSelect={onSelectTab} />
      {tabId === BOOKMARKS_TAB_ID && bookmarkedLines.length === 0 ? (
        <EmptyPage
          pose="travel"
          title={PHRASEBOOK_STRINGS.noBookmarksTitle}
          body={PHRASEBOOK_STRINGS.noBookmarksBody}
          action={{
            label: PHRASEBOOK_STRINGS.browseLevels,
            onPress: () => onSelectTab(pinnedSubScene.levelId),
          }}
        />
      ) : (
        <PhraseList key={tabId} sections={sections} />
      )}
    </>
  );
}
